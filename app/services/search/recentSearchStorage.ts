import * as z from 'zod';

import type {KeyValueStore} from '../platform/storage';

const RECENT_SEARCHES_KEY = 'recentSearches';
const FORMAT_VERSION = 1;

const storedSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  queries: z.array(z.string()),
});

/** Rejects if the stored value is invalid. */
export async function loadRecentSearches(
  keyValueStore: KeyValueStore,
): Promise<string[]> {
  const text = await keyValueStore.getItem(RECENT_SEARCHES_KEY);
  return text === null ? [] : storedSchema.parse(JSON.parse(text)).queries;
}

export function saveRecentSearches(
  keyValueStore: KeyValueStore,
  queries: readonly string[],
): Promise<void> {
  return keyValueStore.setItem(
    RECENT_SEARCHES_KEY,
    JSON.stringify({formatVersion: FORMAT_VERSION, queries}),
  );
}
