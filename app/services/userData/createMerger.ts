import * as z from 'zod';

import {itinerarySchema} from '../../domain/itinerary/itinerarySchema';
import {markSchema} from '../../domain/saved/marks';
import {
  countItems,
  getItemPlaces,
  getNewItems,
} from '../../domain/saved/savedItems';
import type {SavedItemCounts, SavedItems} from '../../domain/saved/types';
import {createSerialQueue} from '../createSerialQueue';
import type {UserDataContext} from './context';
import type {StoredItineraryList} from './createItineraryList';
import type {StoredMarkList} from './createMarkList';
import {createUserFile} from './createUserFile';

const journalSchema = z.object({
  favourites: z.array(markSchema),
  visits: z.array(markSchema),
  itineraries: z.array(itinerarySchema),
});

interface StoredLists {
  favourites: StoredMarkList;
  visits: StoredMarkList;
  itineraries: StoredItineraryList;
}

/** A merge writes many files. Its journal lets the next launch finish it after a crash. */
interface Merger {
  merge(items: SavedItems): Promise<SavedItemCounts>;
  resumeMerge(): Promise<void>;
}

export function getSavedItems(lists: StoredLists): SavedItems {
  return {
    favourites: lists.favourites.getAll(),
    visits: lists.visits.getAll(),
    itineraries: lists.itineraries.getAll(),
  };
}

export function createMerger(
  context: UserDataContext,
  lists: StoredLists,
): Merger {
  const {heldPlaces} = context;
  const journal = createUserFile<SavedItems>(
    context,
    'user/merge.json',
    journalSchema,
  );
  const enqueue = createSerialQueue();

  async function addItems(items: SavedItems): Promise<void> {
    await lists.favourites.addAll(items.favourites);
    await lists.visits.addAll(items.visits);
    await lists.itineraries.addAll(items.itineraries);
  }

  async function mergeItems(items: SavedItems): Promise<SavedItemCounts> {
    const newItems = getNewItems(items, getSavedItems(lists));
    await heldPlaces.holdMany(getItemPlaces(items));
    // Parsing strips the summaries, which `holdMany` has saved.
    const compactItems = journalSchema.parse(newItems);
    await journal.write(compactItems);
    try {
      await addItems(compactItems);
    } finally {
      // Replaying a merge that failed would undo the user's later removals.
      await journal.remove();
    }
    return countItems(newItems);
  }

  return {
    merge: items => enqueue(() => mergeItems(items)),
    async resumeMerge() {
      const items = await journal.read();
      if (items) {
        heldPlaces.register(getItemPlaces(items));
        await addItems(getNewItems(items, getSavedItems(lists)));
        await journal.remove();
      }
    },
  };
}
