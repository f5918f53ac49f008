import * as z from 'zod';

import {getItineraryPlaces} from '../../domain/itinerary/heldPlaces';
import {itinerarySchema} from '../../domain/itinerary/itinerarySchema';
import type {Itinerary} from '../../domain/itinerary/types';
import {createSerialQueue} from '../createSerialQueue';
import type {UserDataContext} from './context';
import {createUserFile} from './createUserFile';
import type {ItineraryList} from './types';

export interface StoredItineraryList extends ItineraryList {
  load(): Promise<void>;
  /** The places of `newItineraries` are held, and their ids are not in the list. */
  addAll(newItineraries: readonly Itinerary[]): Promise<void>;
}

export function createItineraryList(
  context: UserDataContext,
): StoredItineraryList {
  const {tasks, heldPlaces, notifyChange} = context;
  const file = createUserFile(
    context,
    'user/itineraries.json',
    z.array(itinerarySchema),
  );
  const enqueue = createSerialQueue();
  let itineraries: readonly Itinerary[] = [];

  async function loadList(): Promise<void> {
    itineraries = (await file.read()) ?? [];
    heldPlaces.register(itineraries.flatMap(getItineraryPlaces));
    notifyChange();
  }

  async function writeList(list: Itinerary[]): Promise<void> {
    await file.write(list);
    itineraries = list;
    notifyChange();
  }

  async function saveItinerary(itinerary: Itinerary): Promise<void> {
    // One invalid itinerary would make the whole file unreadable.
    itinerarySchema.parse(itinerary);
    await heldPlaces.hold(getItineraryPlaces(itinerary));
    await writeList(
      itineraries.some(({id}) => id === itinerary.id)
        ? itineraries.map(old => (old.id === itinerary.id ? itinerary : old))
        : [itinerary, ...itineraries],
    );
  }

  function removeItinerary(itineraryId: string): Promise<void> {
    return writeList(itineraries.filter(({id}) => id !== itineraryId));
  }

  return {
    load: () => enqueue(loadList),
    getAll: () => itineraries,
    save: itinerary => tasks.run(() => enqueue(() => saveItinerary(itinerary))),
    remove: id => tasks.run(() => enqueue(() => removeItinerary(id))),
    async addAll(newItineraries) {
      if (newItineraries.length > 0) {
        await enqueue(() => writeList([...newItineraries, ...itineraries]));
      }
    },
  };
}
