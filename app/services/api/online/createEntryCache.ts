import {containsCoordinate} from '../../../domain/geo/boundingBox';
import type {BoundingBox} from '../../../domain/geo/types';
import {getPlaceKey} from '../../../domain/place/identity';
import {mergePlaces} from '../../../domain/place/mergePlaces';
import type {PlaceEntry, PlaceReference} from '../../../domain/place/types';
import {compareNotability} from '../../../domain/ranking/compareNotability';
import {createLruCache} from '../../createLruCache';

export const MAX_CACHED_ENTRY_COUNT = 5000;

/** Holds, per reader's language, the article that each geosearch hit resolved to. */
export interface EntryCache {
  /** Counts as a use, so that the places in view are evicted last. */
  has(hit: PlaceReference, lang: string): boolean;
  add(
    hits: readonly PlaceReference[],
    entriesByHitKey: ReadonlyMap<string, PlaceEntry>,
    lang: string,
  ): void;
  queryBoundingBox(bbox: BoundingBox, lang: string): readonly PlaceEntry[];
}

export function createEntryCache(): EntryCache {
  /** `entry` is null for a deleted article, so that it is not requested again. */
  const cache = createLruCache<{lang: string; entry: PlaceEntry | null}>(
    MAX_CACHED_ENTRY_COUNT,
  );
  const getCacheKey = (reference: PlaceReference, lang: string) =>
    `${lang}|${getPlaceKey(reference)}`;

  return {
    has: (hit, lang) => cache.get(getCacheKey(hit, lang)) !== undefined,
    add(hits, entriesByHitKey, lang) {
      for (const hit of hits) {
        const entry = entriesByHitKey.get(getPlaceKey(hit)) ?? null;
        cache.set(getCacheKey(hit, lang), {lang, entry});
        if (entry) {
          // The other wiki's geosearch then finds the linked article cached.
          cache.set(getCacheKey(entry, lang), {lang, entry});
        }
      }
    },
    queryBoundingBox(bbox, lang) {
      const entries = new Set<PlaceEntry>();
      for (const {entry, lang: readerLang} of cache.getValues()) {
        if (entry && readerLang === lang && containsCoordinate(bbox, entry)) {
          entries.add(entry);
        }
      }
      return mergePlaces([Array.from(entries).sort(compareNotability)], lang);
    },
  };
}
