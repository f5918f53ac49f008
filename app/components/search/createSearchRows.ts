import {getPlaceKey} from '../../domain/place/identity';
import type {PlaceEntry} from '../../domain/place/types';
import {excludePlaces} from './excludePlaces';
import type {LocalMatches} from './useLocalMatches';
import type {OnlineMatches} from './useOnlineMatches';
import type {SummaryMatches} from './useSummaryMatches';

export type NoticeKind =
  'offline' | 'slow' | 'retrying' | 'failed' | 'storageFailed';
export type EmptyKind =
  'noResults' | 'noOfflineResults' | 'noRegions' | 'failed';

export type SearchRow =
  /** `summary` is set if the match is in it. */
  | {type: 'place'; place: PlaceEntry; summary?: string}
  | {type: 'heading'; kind: 'online' | 'summaries'}
  | {type: 'notice'; kind: NoticeKind}
  | {type: 'empty'; kind: EmptyKind}
  | {type: 'showMore'; count: number}
  | {type: 'loading'};

export interface SearchResults {
  local: Omit<LocalMatches, 'retry'>;
  online: Omit<OnlineMatches, 'retry'>;
  summaries: SummaryMatches;
  /** The user asked for all local matches. */
  isExpanded: boolean;
}

/** Few enough to leave the next section within reach. */
export const COLLAPSED_MATCH_COUNT = 6;

export function getSearchRowKey(row: SearchRow): string {
  if (row.type === 'place') {
    return getPlaceKey(row.place);
  }
  return 'kind' in row ? `${row.type}:${row.kind}` : row.type;
}

function getEmptyKind({local, online}: SearchResults): EmptyKind {
  if (online.status === 'offline') {
    return local.hasStoredPlaces ? 'noOfflineResults' : 'noRegions';
  }
  return online.status === 'failed' ? 'failed' : 'noResults';
}

/**
 * Results that arrive later only ever follow those already listed, so that no
 * row moves under the user's finger.
 */
export function createSearchRows(results: SearchResults): SearchRow[] {
  const {local, online, summaries, isExpanded} = results;
  if (local.isLoading && local.places.length === 0) {
    return [{type: 'loading'}];
  }
  const localPlaces = isExpanded
    ? local.places
    : local.places.slice(0, COLLAPSED_MATCH_COUNT);
  const summaryPlaces = excludePlaces(summaries.places, local.places);
  const listedPlaces = [...localPlaces, ...summaryPlaces];
  const onlinePlaces =
    local.isLoading || summaries.isLoading
      ? []
      : excludePlaces(online.places, listedPlaces);
  const isLoading =
    summaries.isLoading ||
    online.status === 'loading' ||
    online.status === 'retrying';

  const rows: SearchRow[] = [];
  if (local.hasFailed) {
    rows.push({type: 'notice', kind: 'storageFailed'});
  }
  if (!isLoading && listedPlaces.length + onlinePlaces.length === 0) {
    return [...rows, {type: 'empty', kind: getEmptyKind(results)}];
  }
  if (online.status === 'offline') {
    rows.push({type: 'notice', kind: 'offline'});
  }
  localPlaces.forEach(place => rows.push({type: 'place', place}));
  if (localPlaces.length < local.places.length) {
    const count = local.places.length - localPlaces.length;
    rows.push({type: 'showMore', count});
  }
  if (summaryPlaces.length > 0) {
    rows.push({type: 'heading', kind: 'summaries'});
  }
  summaryPlaces.forEach(place =>
    rows.push({type: 'place', place, summary: place.summary}),
  );
  if (online.status === 'retrying' || online.status === 'failed') {
    rows.push({type: 'notice', kind: online.status});
  } else if (online.status === 'loading' && online.isSlow) {
    rows.push({type: 'notice', kind: 'slow'});
  }
  if (listedPlaces.length > 0 && onlinePlaces.length > 0) {
    rows.push({type: 'heading', kind: 'online'});
  }
  onlinePlaces.forEach(place => rows.push({type: 'place', place}));
  return isLoading ? [...rows, {type: 'loading'}] : rows;
}
