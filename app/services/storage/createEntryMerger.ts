import {addPlaces} from '../../domain/place/mergePlaces';
import {createTimeSlicer} from '../createTimeSlicer';
import type {Clock} from '../platform/device';
import type {IndexEntry} from './indexChunk';

type EntryList = readonly IndexEntry[];

/** Merges one list per region into one list with one article per identity. */
export type EntryMerger = (
  lists: readonly EntryList[],
  lang: string,
) => Promise<EntryList>;

/** Keeps the last result: while whole regions stay in view, each pan passes the same lists. */
export function createEntryMerger(clock: Clock): EntryMerger {
  let last: {lists: EntryList[]; lang: string; merged: EntryList} | null = null;

  return async (allLists, lang) => {
    const lists = allLists.filter(list => list.length > 0);
    // One region's list already holds one article per identity.
    if (lists.length < 2) {
      return lists[0] ?? [];
    }
    if (
      last?.lang === lang &&
      last.lists.length === lists.length &&
      last.lists.every((list, index) => list === lists[index])
    ) {
      return last.merged;
    }
    const yieldIfDue = createTimeSlicer(clock);
    let merged = lists[0];
    for (const list of lists.slice(1)) {
      await yieldIfDue();
      // `addPlaces` returns only entries that it received.
      merged = addPlaces(merged, list, lang) as EntryList;
    }
    last = {lists, lang, merged};
    return merged;
  };
}
