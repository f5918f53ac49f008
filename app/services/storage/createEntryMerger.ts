import {addPlaces, createIndexedPlaces} from '../../domain/place/indexedPlaces';
import type {PlaceEntry} from '../../domain/place/types';
import {createTimeSlicer} from '../createTimeSlicer';
import type {Clock} from '../platform/device';

type EntryList = readonly PlaceEntry[];

/** Merges one list per region into one list with one article per identity. */
export interface EntryMerger {
  /** Returns null if `lists` need merging, which can take more than a frame. */
  findMerged(lists: readonly EntryList[], lang: string): EntryList | null;
  mergeLists(lists: readonly EntryList[], lang: string): Promise<EntryList>;
}

function dropEmptyLists(lists: readonly EntryList[]): EntryList[] {
  return lists.filter(list => list.length > 0);
}

/** Keeps the last result: while whole regions stay in view, each pan passes the same lists. */
export function createEntryMerger(clock: Clock): EntryMerger {
  let last: {lists: EntryList[]; lang: string; merged: EntryList} | null = null;

  const findMerged: EntryMerger['findMerged'] = (allLists, lang) => {
    const lists = dropEmptyLists(allLists);
    // One region's list already holds one article per identity.
    if (lists.length < 2) {
      return lists[0] ?? [];
    }
    return last?.lang === lang &&
      last.lists.length === lists.length &&
      last.lists.every((list, index) => list === lists[index])
      ? last.merged
      : null;
  };

  const mergeInSlices: EntryMerger['mergeLists'] = async (allLists, lang) => {
    const lists = dropEmptyLists(allLists);
    const yieldIfDue = createTimeSlicer(clock);
    let merged = lists[0];
    for (const list of lists.slice(1)) {
      await yieldIfDue();
      merged = addPlaces(createIndexedPlaces(merged), list, lang).places;
    }
    last = {lists, lang, merged};
    return merged;
  };

  return {
    findMerged,
    mergeLists: async (lists, lang) =>
      findMerged(lists, lang) ?? mergeInSlices(lists, lang),
  };
}
