import {groupBy} from '../../../domain/collections';
import type {Place, PlaceEntry} from '../../../domain/place/types';
import type {RequestOptions} from '../types';
import type {WikipediaClient} from '../wikipedia/types';

/** Fetches each article's summary, photo credit and zoom image. */
export async function fetchFullPlaces(
  wikipedia: WikipediaClient,
  entries: readonly PlaceEntry[],
  options: RequestOptions,
): Promise<Place[]> {
  const fullPlaces: Place[] = [];
  for (const [lang, group] of groupBy(entries, entry => entry.lang)) {
    const places = await wikipedia.fetchPlaces(group, options);
    const details = await wikipedia.fetchPhotoDetails(
      places.flatMap(place => place.photoFileName ?? []),
      lang,
      options,
    );
    for (const place of places) {
      fullPlaces.push({...place, ...details.get(place.photoFileName ?? '')});
    }
  }
  return fullPlaces;
}
