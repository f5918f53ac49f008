import {groupBy, splitIntoBatches} from '../domain/collections';
import type {YieldIfDue} from './createTimeSlicer';

/** A few milliseconds of work on Hermes. */
export const SLICE_ITEM_COUNT = 4000;

/** Like `groupBy`, for lists that take longer than a frame. */
export async function groupInSlices<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
  yieldIfDue: YieldIfDue,
): Promise<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>();
  for (const batch of splitIntoBatches(items, SLICE_ITEM_COUNT)) {
    await yieldIfDue();
    groupBy(batch, getKey).forEach((batchItems, key) =>
      groups.set(key, groups.get(key)?.concat(batchItems) ?? batchItems),
    );
  }
  return groups;
}
