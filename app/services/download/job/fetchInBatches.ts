import * as z from 'zod';

import {groupBy, splitIntoBatches} from '../../../domain/collections';
import type {JobPhase} from '../../../domain/region/types';
import type {JobContext} from './JobContext';
import {openJobJournal} from './openJobJournal';

interface BatchStep<Item, Result> {
  phase: JobPhase;
  items: readonly Item[];
  getKey(item: Item): string;
  batchSize: number;
  resultSchema: z.ZodType<Result>;
  /** `batch` holds items of the wiki `lang` only. */
  fetchBatch(batch: Item[], lang: string): Promise<Result[]>;
}

/**
 * Fetches the items that no earlier run of the job has fetched, saving each
 * batch. Resolves to the results of all runs, in no particular order.
 */
export async function fetchInBatches<Item extends {lang: string}, Result>(
  context: JobContext,
  {phase, items, getKey, batchSize, ...step}: BatchStep<Item, Result>,
): Promise<Result[]> {
  const journal = await openJobJournal(
    context,
    phase,
    z.object({keys: z.array(z.string()), results: z.array(step.resultSchema)}),
  );
  const results = journal.savedEntries.flatMap(entry => entry.results);
  const fetchedKeys = new Set(journal.savedEntries.flatMap(({keys}) => keys));
  const pendingItems = items.filter(item => !fetchedKeys.has(getKey(item)));
  let completedCount = items.length - pendingItems.length;

  for (const [lang, wikiItems] of groupBy(pendingItems, item => item.lang)) {
    for (const batch of splitIntoBatches(wikiItems, batchSize)) {
      await context.reportProgress({
        phase,
        completedCount,
        totalCount: items.length,
      });
      const batchResults = await step.fetchBatch(batch, lang);
      await journal.append({keys: batch.map(getKey), results: batchResults});
      results.push(...batchResults);
      completedCount += batch.length;
    }
  }
  return results;
}
