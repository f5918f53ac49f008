import {getPlaceIdentity} from '../../domain/place/identity';
import type {PlaceEntry} from '../../domain/place/types';

/** Returns the `places` that are not among `listedPlaces` in any language. */
export function excludePlaces<Entry extends PlaceEntry>(
  places: readonly Entry[],
  listedPlaces: readonly PlaceEntry[],
): Entry[] {
  const identities = new Set(listedPlaces.map(getPlaceIdentity));
  return places.filter(place => !identities.has(getPlaceIdentity(place)));
}
