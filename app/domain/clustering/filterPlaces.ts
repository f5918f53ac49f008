import {getPlaceIdentity} from '../place/identity';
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

/** Returns `places` itself if `filter` has no condition. */
export function filterPlaces(
  places: readonly PlaceEntry[],
  {mark, categories, favouriteIdentities, seenIdentities}: PlaceFilter,
): readonly PlaceEntry[] {
  const categorySet = new Set(categories);
  const candidates =
    categorySet.size === 0
      ? places
      : places.filter(place => categorySet.has(place.category));
  switch (mark) {
    case 'all':
      return candidates;
    case 'unseen':
      return candidates.filter(
        place => !seenIdentities.has(getPlaceIdentity(place)),
      );
    case 'favourites':
      return candidates.filter(place =>
        favouriteIdentities.has(getPlaceIdentity(place)),
      );
  }
}
