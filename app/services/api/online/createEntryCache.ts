import {containsCoordinate} from '../../../domain/geo/boundingBox';
import type {BoundingBox} from '../../../domain/geo/types';
import {getPlaceKey} from '../../../domain/place/identity';
import {mergePlaces, mergeSorted} from '../../../domain/place/mergePlaces';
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
  /** Holds null for a deleted article, so that it is not requested again. */
  const cache = createLruCache<PlaceEntry | null>(MAX_CACHED_ENTRY_COUNT);
  /** The cached entries by reader's language, most notable first, so that no pan sorts. */
  const sortedEntries = new Map<string, readonly PlaceEntry[]>();
  const getCacheKey = (reference: PlaceReference, lang: string) =>
    `${lang}|${getPlaceKey(reference)}`;

  function dropEvictedEntries(): void {
    const cachedEntries = new Set(cache.getValues());
    sortedEntries.forEach((entries, lang) =>
      sortedEntries.set(
        lang,
        entries.filter(entry => cachedEntries.has(entry)),
      ),
    );
  }

  return {
    has: (hit, lang) => cache.get(getCacheKey(hit, lang)) !== undefined,
    add(hits, entriesByHitKey, lang) {
      const newEntries: PlaceEntry[] = [];
      let hasReplacedEntry = false;
      for (const hit of hits) {
        const entry = entriesByHitKey.get(getPlaceKey(hit)) ?? null;
        hasReplacedEntry ||=
          entry !== null && Boolean(cache.get(getCacheKey(entry, lang)));
        cache.set(getCacheKey(hit, lang), entry);
        if (entry) {
          // The other wiki's geosearch then finds the linked article cached.
          cache.set(getCacheKey(entry, lang), entry);
          newEntries.push(entry);
        }
      }
      newEntries.sort(compareNotability);
      sortedEntries.set(
        lang,
        mergeSorted(sortedEntries.get(lang) ?? [], newEntries),
      );
      if (hasReplacedEntry || cache.isFull()) {
        dropEvictedEntries();
      }
    },
    queryBoundingBox(bbox, lang) {
      const entries = sortedEntries.get(lang) ?? [];
      return mergePlaces(
        [entries.filter(entry => containsCoordinate(bbox, entry))],
        lang,
      );
    },
  };
}
