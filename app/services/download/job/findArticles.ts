import * as z from 'zod';

import {containsCoordinate} from '../../../domain/geo/boundingBox';
import type {BoundingBox} from '../../../domain/geo/types';
import {getSearchLanguages} from '../../../domain/language';
import {getPlaceKey} from '../../../domain/place/identity';
import {placeSchema} from '../../../domain/place/placeSchema';
import {
  getCellCircle,
  getSearchCells,
  splitSearchCell,
} from '../../../domain/region/searchCells';
import type {GeoHit} from '../../api/wikipedia/types';
import type {JobContext} from './JobContext';
import {openJobJournal} from './openJobJournal';

const searchedCellSchema = z.object({
  cellKey: z.string(),
  isTruncated: z.boolean(),
  hits: z.array(
    placeSchema.pick({pageId: true, lang: true, lat: true, lon: true}),
  ),
});

type SearchedCell = z.infer<typeof searchedCellSchema>;

interface FoundArticles {
  /** English first. */
  hits: GeoHit[];
  isIncomplete: boolean;
}

/** Finds every geotagged article in the region, splitting each cell whose reply is full. */
export async function findArticles(
  context: JobContext,
): Promise<FoundArticles> {
  const {region, job, wikipedia, requestOptions} = context;
  const journal = await openJobJournal(context, 'cells', searchedCellSchema);
  const savedCells = new Map(
    journal.savedEntries.map(entry => [entry.cellKey, entry]),
  );
  const hitsByKey = new Map<string, GeoHit>();
  let isIncomplete = false;
  let fraction = 0;

  async function searchCell(
    cell: BoundingBox,
    lang: string,
  ): Promise<SearchedCell> {
    const cellKey = `${lang}:${cell.join(',')}`;
    const savedCell = savedCells.get(cellKey);
    if (savedCell !== undefined) {
      return savedCell;
    }
    await context.reportProgress({
      phase: 'places',
      completedCount: hitsByKey.size,
      totalCount: null,
      fraction,
    });
    const {hits, isTruncated} = await wikipedia.searchArea(
      getCellCircle(cell),
      lang,
      'distance',
      requestOptions,
    );
    const searchedCell = {
      cellKey,
      isTruncated,
      hits: hits.filter(hit => containsCoordinate(region.bbox, hit)),
    };
    await journal.append(searchedCell);
    return searchedCell;
  }

  /** `share` is the part of the whole search that `cells` make up together. */
  async function searchCells(
    cells: BoundingBox[],
    lang: string,
    share: number,
  ): Promise<void> {
    for (const cell of cells) {
      const {hits, isTruncated} = await searchCell(cell, lang);
      hits.forEach(hit => hitsByKey.set(getPlaceKey(hit), hit));
      const quarters = isTruncated ? splitSearchCell(cell) : [];
      if (quarters.length > 0) {
        await searchCells(quarters, lang, share / cells.length);
      } else {
        isIncomplete ||= isTruncated;
        fraction += share / cells.length;
      }
    }
  }

  const languages = getSearchLanguages(job.lang);
  for (const lang of languages) {
    await searchCells(getSearchCells(region.bbox), lang, 1 / languages.length);
  }
  return {hits: [...hitsByKey.values()], isIncomplete};
}
