import type {IndexedPlaces} from '../place/indexedPlaces';
import type {PlaceCategory, PlaceEntry} from '../place/types';

export const MARK_FILTERS = ['all', 'unseen', 'favourites'] as const;

export type MarkFilter = (typeof MARK_FILTERS)[number];

export interface PlaceFilter {
  mark: MarkFilter;
  /** Empty means every category. */
  categories: readonly PlaceCategory[];
  favouriteIdentities: ReadonlySet<string>;
  seenIdentities: ReadonlySet<string>;
}

export type PlaceMatcher = (place: PlaceEntry) => boolean;

function createMarkMatcher(
  {mark, favouriteIdentities, seenIdentities}: PlaceFilter,
  findByIdentity: IndexedPlaces['findByIdentity'],
): PlaceMatcher | null {
  if (mark === 'all') {
    return null;
  }
  const keepsMarked = mark === 'favourites';
  const identities = keepsMarked ? favouriteIdentities : seenIdentities;
  // Comparing references is several times faster than hashing each place's identity.
  const markedPlaces = new Set(findByIdentity(Array.from(identities)));
  return place => markedPlaces.has(place) === keepsMarked;
}

/**
 * Returns a test for the places of the list that `findByIdentity` searches, or null
 * if `filter` has no condition.
 */
export function createPlaceMatcher(
  filter: PlaceFilter,
  findByIdentity: IndexedPlaces['findByIdentity'],
): PlaceMatcher | null {
  const matchesMark = createMarkMatcher(filter, findByIdentity);
  if (filter.categories.length === 0) {
    return matchesMark;
  }
  const categories = new Set(filter.categories);
  return place =>
    categories.has(place.category) &&
    (matchesMark === null || matchesMark(place));
}
