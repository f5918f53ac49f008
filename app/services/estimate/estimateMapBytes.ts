import {
  assignWeight,
  drawSample,
  sumWeighted,
  type Weighted,
} from '../../domain/estimate/sampling';
import {drawTileSample} from '../../domain/estimate/tileSample';
import {getTileUrl} from '../../domain/geo/tiles';
import type {RequestOptions} from '../api/types';
import type {Runtime} from '../createRuntime';
import {MAX_PACK_ZOOM} from '../download/job/downloadMap';
import type {MapSource} from '../mapSource/types';
import type {ResourceMeter} from './createResourceMeter';
import type {AreaSurvey} from './types';

const GLYPH_SAMPLE_COUNT = 4;
const GLYPHS_PER_RANGE = 256;

function drawTileUrls(
  {tileTemplate, maxZoom}: MapSource,
  {bbox, hits}: AreaSurvey,
): Array<Weighted<string>> {
  const sample = drawTileSample(
    bbox,
    Math.min(MAX_PACK_ZOOM, maxZoom),
    hits.map(({item}) => item),
  );
  return sample.map(({item, weight}) => ({
    item: getTileUrl(tileTemplate, item),
    weight,
  }));
}

function drawGlyphUrls(
  {glyphsUrl, fontStacks}: MapSource,
  rangeStarts: readonly number[],
): Array<Weighted<string>> {
  const stackNames = new Set([
    fontStacks.regular.join(),
    fontStacks.bold.join(),
  ]);
  const urls = rangeStarts.flatMap(start =>
    [...stackNames].map(stackName =>
      glyphsUrl
        .replace('{fontstack}', encodeURIComponent(stackName))
        .replace('{range}', `${start}-${start + GLYPHS_PER_RANGE - 1}`),
    ),
  );
  return drawSample(assignWeight(urls, 1), GLYPH_SAMPLE_COUNT);
}

/** Estimates the size of the area's tile pack: its tiles and its glyphs. */
export async function estimateMapBytes(
  {mapSource, services}: Pick<Runtime, 'mapSource' | 'services'>,
  measureResource: ResourceMeter,
  survey: AreaSurvey,
  options: RequestOptions,
): Promise<number> {
  const source =
    (await mapSource.loadStoredSource()) ??
    (await mapSource.fetchSource(options.signal));
  const urls = [
    ...drawTileUrls(source, survey),
    ...drawGlyphUrls(source, services.tilePacks.glyphRangeStarts),
  ];
  const sizes = await Promise.all(
    urls.map(async ({item: url, weight}) => ({
      item: await measureResource(url, options),
      weight,
    })),
  );
  return sumWeighted(sizes, sizeBytes => sizeBytes);
}
