import {getItineraryPlaces} from '../itinerary/heldPlaces';
import type {PlaceEntry} from '../place/types';
import {getMarkIdentity} from './marks';
import type {SavedItemCounts, SavedItems} from './types';

function excludeDuplicates<Item>(
  candidates: readonly Item[],
  existing: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const keys = new Set(existing.map(getKey));
  return candidates.filter(candidate => {
    const key = getKey(candidate);
    const isNew = !keys.has(key);
    keys.add(key);
    return isNew;
  });
}

/** Returns the `candidates` that `existing` lacks, each once. */
export function getNewItems(
  candidates: SavedItems,
  existing: SavedItems,
): SavedItems {
  return {
    favourites: excludeDuplicates(
      candidates.favourites,
      existing.favourites,
      getMarkIdentity,
    ),
    visits: excludeDuplicates(
      candidates.visits,
      existing.visits,
      getMarkIdentity,
    ),
    itineraries: excludeDuplicates(
      candidates.itineraries,
      existing.itineraries,
      itinerary => itinerary.id,
    ),
  };
}

export function getItemPlaces(items: SavedItems): PlaceEntry[] {
  return [
    ...items.favourites.map(mark => mark.place),
    ...items.visits.map(mark => mark.place),
    ...items.itineraries.flatMap(getItineraryPlaces),
  ];
}

export function countItems(items: SavedItems): SavedItemCounts {
  return {
    favourites: items.favourites.length,
    visits: items.visits.length,
    itineraries: items.itineraries.length,
  };
}

/** `mapPlace` must return a record of the same article. */
export function mapItemPlaces(
  items: SavedItems,
  mapPlace: (place: PlaceEntry) => PlaceEntry,
): SavedItems {
  const mapHolder = <Holder extends {place: PlaceEntry}>(holder: Holder) => ({
    ...holder,
    place: mapPlace(holder.place),
  });
  return {
    favourites: items.favourites.map(mapHolder),
    visits: items.visits.map(mapHolder),
    itineraries: items.itineraries.map(itinerary => ({
      ...itinerary,
      startPlace: itinerary.startPlace && mapPlace(itinerary.startPlace),
      stops: itinerary.stops.map(mapHolder),
    })),
  };
}
