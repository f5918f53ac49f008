import {extendCensus} from '../../domain/estimate/captureRecapture';
import {
  assignWeight,
  drawSample,
  type Weighted,
} from '../../domain/estimate/sampling';
import {containsCoordinate} from '../../domain/geo/boundingBox';
import {getSearchArea, snapToGrid} from '../../domain/geo/searchArea';
import {getDistanceM} from '../../domain/geo/sphere';
import type {BoundingBox, Circle} from '../../domain/geo/types';
import {getSearchLanguages} from '../../domain/language';
import {getCellCircle, getSearchCells} from '../../domain/region/searchCells';
import type {RequestOptions} from '../api/types';
import {
  type GeoHit,
  MAX_PAGES_PER_REQUEST,
  type WikipediaClient,
} from '../api/wikipedia/types';
import type {AreaSurvey} from './types';

type SearchArea = WikipediaClient['searchArea'];

/** A square region of the maximum area has this many cells. */
const MAX_CELL_COUNT = 16;
const TOP_HIT_COUNT = 2 * MAX_PAGES_PER_REQUEST;
const FINE_GRID_CELL_M = 100;

interface CellSurvey {
  hits: Array<Weighted<GeoHit>>;
  /** Most relevant first. */
  rankedHits: GeoHit[];
}

/** Snapping lets small adjustments share a reply, and hides the user's exact position. */
function getSurveyCircle(cell: BoundingBox): Circle {
  const circle = getCellCircle(cell);
  return (
    getSearchArea(circle) ?? {
      center: snapToGrid(circle.center, FINE_GRID_CELL_M),
      radiusM: circle.radiusM + FINE_GRID_CELL_M,
    }
  );
}

/**
 * A full reply by relevance is a sample of the whole circle, and a reply by
 * distance is complete near its centre, so two requests estimate any count.
 */
async function surveyCell(
  searchArea: SearchArea,
  {item: cell, weight: cellWeight}: Weighted<BoundingBox>,
  lang: string,
  options: RequestOptions,
): Promise<CellSurvey> {
  const circle = getSurveyCircle(cell);
  const sample = await searchArea(circle, lang, 'relevance', options);
  let hits = assignWeight(sample.hits, 1);
  if (sample.isTruncated) {
    const nearest = await searchArea(circle, lang, 'distance', options);
    const {center} = circle;
    const radiusM = Math.max(
      0,
      ...nearest.hits.map(hit => getDistanceM(center, hit)),
    );
    hits = extendCensus(
      {circle: {center, radiusM}, hits: nearest.hits},
      sample.hits,
    );
  }
  return {
    hits: hits
      .filter(({item}) => containsCoordinate(cell, item))
      .map(({item, weight}) => ({item, weight: weight * cellWeight})),
    rankedHits: sample.hits.filter(hit => containsCoordinate(cell, hit)),
  };
}

/** Takes one or two geosearches per cell and wiki, however many articles there are. */
export async function surveyArea(
  searchArea: SearchArea,
  bbox: BoundingBox,
  lang: string,
  options: RequestOptions,
): Promise<AreaSurvey> {
  const cells = drawSample(
    assignWeight(getSearchCells(bbox), 1),
    MAX_CELL_COUNT,
  );
  const surveys: CellSurvey[] = [];
  for (const wikiLang of getSearchLanguages(lang)) {
    for (const cell of cells) {
      surveys.push(await surveyCell(searchArea, cell, wikiLang, options));
    }
  }
  const topHitsPerCell = Math.floor(TOP_HIT_COUNT / surveys.length);
  return {
    bbox,
    lang,
    hits: surveys.flatMap(({hits}) => hits),
    topHits: surveys.flatMap(({rankedHits}) =>
      rankedHits.slice(0, topHitsPerCell),
    ),
  };
}
