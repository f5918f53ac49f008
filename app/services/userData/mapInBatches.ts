import {splitIntoBatches} from '../../domain/collections';

const BATCH_SIZE = 16;

/** Like `Promise.all`, but rejects only after every promise has settled. */
export async function waitForAll<Result>(
  promises: Array<Promise<Result>>,
): Promise<Result[]> {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}

/** Bounds the number of concurrent file operations. Stops at the first batch with a failure. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    results.push(...(await waitForAll(batch.map(mapItem))));
  }
  return results;
}
