import {createSelector} from '@reduxjs/toolkit';
import {skipToken, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import {
  containsCoordinate,
  getCircleBoundingBox,
} from '../../domain/geo/boundingBox';
import {containsCircle, getSearchArea} from '../../domain/geo/searchArea';
import type {BoundingBox, Circle} from '../../domain/geo/types';
import {
  addPlaces,
  findNewPlaces,
  type IndexedPlaces,
} from '../../domain/place/indexedPlaces';
import type {PlaceEntry} from '../../domain/place/types';
import {compareNotability} from '../../domain/ranking/compareNotability';
import {useRevision, useRuntime} from '../../providers/hooks';
import {selectIsOnline} from '../../redux/deviceSlice';
import {useAppSelector} from '../../redux/hooks';
import {selectSavedPlaces} from '../../redux/savedSlice';
import {selectLanguage} from '../../redux/settingsSlice';
import {useStoredPlaces} from './useStoredPlaces';

interface PlacesInAreaOptions {
  /** The area to search online. Null suspends all loading. */
  circle: Circle | null;
  /** The area to return places for. Defaults to the box around `circle`. */
  bbox?: BoundingBox;
  /** Decides which places an overfull geosearch keeps. */
  sort: 'distance' | 'relevance';
  /** Shows the most notable stored places while the first result loads. */
  showsOverview?: boolean;
  /** Called before each wait for a retry. */
  onRetry?(): void;
}

/** Stored, online and saved places. Among copies in one language, the first of these sources wins. */
export interface PlacesInArea extends IndexedPlaces {
  /** `places` may already hold some of the area's places. */
  isLoading: boolean;
  /** `circle` may hold more places than the geosearch returned. */
  isTruncated: boolean;
  /** No geosearch covers `circle`. Always false offline. */
  isTooWide: boolean;
  /** Reading the stored places failed, or the online search did after its retries. */
  hasFailed: boolean;
  retry(): void;
}

const NO_PLACES: readonly PlaceEntry[] = [];

const selectSortedSavedPlaces = createSelector(selectSavedPlaces, places =>
  [...places].sort(compareNotability),
);

/** Returns the same array for as long as the box's edges are unchanged. */
function useStableBoundingBox(
  bbox: BoundingBox | undefined,
): BoundingBox | undefined {
  // eslint-disable-next-line react-hooks/exhaustive-deps
  return useMemo(() => bbox, [bbox?.join()]);
}

export function usePlacesInArea({
  circle,
  bbox: requestedBbox = circle ? getCircleBoundingBox(circle) : undefined,
  sort,
  showsOverview = false,
  onRetry,
}: PlacesInAreaOptions): PlacesInArea {
  const {onlinePlaces} = useRuntime();
  const lang = useAppSelector(selectLanguage);
  const isOnline = useAppSelector(selectIsOnline);
  const savedPlaces = useAppSelector(selectSortedSavedPlaces);
  const onlineRevision = useRevision(onlinePlaces);
  const searchArea = circle && isOnline ? getSearchArea(circle) : null;
  const bbox = useStableBoundingBox(requestedBbox);
  const stored = useStoredPlaces(bbox, lang, showsOverview);

  // The service caches the result within its own bounds, hence `gcTime: 0`.
  const searchQuery = useQuery({
    queryKey: ['onlinePlaces', searchArea, lang, sort],
    queryFn: searchArea
      ? ({signal}) =>
          onlinePlaces.loadArea(searchArea, lang, sort, {signal, onRetry})
      : skipToken,
    gcTime: 0,
  });

  const onlineEntries = useMemo(
    () =>
      bbox && isOnline && onlineRevision > 0
        ? onlinePlaces.queryBoundingBox(bbox, lang)
        : NO_PLACES,
    [bbox, isOnline, lang, onlinePlaces, onlineRevision],
  );
  // Most saved places are stored too. Dropping those here saves a lookup per online batch.
  const savedEntries = useMemo(() => {
    const candidates = savedPlaces.filter(
      place => bbox && containsCoordinate(bbox, place),
    );
    return findNewPlaces(stored.index, candidates, lang).newPlaces;
  }, [bbox, lang, savedPlaces, stored.index]);
  const {places, findByIdentity} = useMemo(
    () =>
      addPlaces(
        addPlaces(stored.index, onlineEntries, lang),
        savedEntries,
        lang,
      ),
    [lang, onlineEntries, savedEntries, stored.index],
  );

  const coverage = searchQuery.data;
  const hasSearchFailed = searchQuery.isError && !searchQuery.isFetching;
  return {
    places,
    findByIdentity,
    isLoading: stored.isLoading || searchQuery.isFetching,
    isTruncated: Boolean(
      circle &&
      searchArea &&
      coverage &&
      !containsCircle(
        {center: searchArea.center, radiusM: coverage.completeRadiusM},
        circle,
      ),
    ),
    isTooWide: circle !== null && isOnline && searchArea === null,
    hasFailed: stored.hasFailed || hasSearchFailed,
    retry() {
      if (stored.hasFailed) {
        stored.retry();
      }
      if (hasSearchFailed) {
        void searchQuery.refetch();
      }
    },
  };
}
