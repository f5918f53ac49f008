import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import {
  containsCoordinate,
  getCircleBoundingBox,
} from '../../domain/geo/boundingBox';
import {containsCircle, getSearchArea} from '../../domain/geo/searchArea';
import type {BoundingBox, Circle} from '../../domain/geo/types';
import {addPlaces} from '../../domain/place/mergePlaces';
import type {PlaceEntry} from '../../domain/place/types';
import {compareNotability} from '../../domain/ranking/compareNotability';
import {useRevision, useRuntime} from '../../providers/hooks';
import {selectIsOnline} from '../../redux/deviceSlice';
import {useAppSelector} from '../../redux/hooks';
import {selectSavedPlaces} from '../../redux/savedSlice';
import {selectLanguage} from '../../redux/settingsSlice';

interface PlacesInAreaOptions {
  /** The area to search online. Null suspends all loading. */
  circle: Circle | null;
  /** The area to return places for. Defaults to the box around `circle`. */
  bbox?: BoundingBox;
  /** Decides which places an overfull geosearch keeps. */
  sort: 'distance' | 'relevance';
  /** Called before each wait for a retry. */
  onRetry?(): void;
}

export interface PlacesInArea {
  /** Stored, online and saved places; one per identity, most notable first. */
  places: readonly PlaceEntry[];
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

export function usePlacesInArea({
  circle,
  bbox = circle ? getCircleBoundingBox(circle) : undefined,
  sort,
  onRetry,
}: PlacesInAreaOptions): PlacesInArea {
  const {onlinePlaces, storedPlaces} = useRuntime();
  const lang = useAppSelector(selectLanguage);
  const isOnline = useAppSelector(selectIsOnline);
  const savedPlaces = useAppSelector(selectSavedPlaces);
  const storedRevision = useRevision(storedPlaces);
  const onlineRevision = useRevision(onlinePlaces);
  const searchArea = circle && isOnline ? getSearchArea(circle) : null;

  // The services cache both results within their own bounds, hence `gcTime: 0`.
  const storedQuery = useQuery({
    queryKey: ['storedPlaces', bbox, lang, storedRevision],
    queryFn: bbox
      ? async () => ({
          bbox,
          places: await storedPlaces.queryBoundingBox(bbox, lang),
        })
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const searchQuery = useQuery({
    queryKey: ['onlinePlaces', searchArea, lang, sort],
    queryFn: searchArea
      ? ({signal}) =>
          onlinePlaces.loadArea(searchArea, lang, sort, {signal, onRetry})
      : skipToken,
    gcTime: 0,
  });

  // Following the stored result's box makes all three lists change in one render.
  const loadedBbox = storedQuery.data?.bbox ?? bbox;
  const onlineEntries = useMemo(
    () =>
      loadedBbox && isOnline && onlineRevision > 0
        ? onlinePlaces.queryBoundingBox(loadedBbox, lang)
        : NO_PLACES,
    [isOnline, lang, loadedBbox, onlinePlaces, onlineRevision],
  );
  const storedEntries = storedQuery.data?.places ?? NO_PLACES;
  const places = useMemo(() => {
    const savedEntries = savedPlaces
      .filter(place => loadedBbox && containsCoordinate(loadedBbox, place))
      .sort(compareNotability);
    return addPlaces(
      storedEntries,
      addPlaces(onlineEntries, savedEntries, lang),
      lang,
    );
  }, [lang, loadedBbox, onlineEntries, savedPlaces, storedEntries]);

  const coverage = searchQuery.data;
  const failedQueries = [storedQuery, searchQuery].filter(
    query => query.isError && !query.isFetching,
  );
  return {
    places,
    isLoading: storedQuery.isFetching || searchQuery.isFetching,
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
    hasFailed: failedQueries.length > 0,
    retry: () => failedQueries.forEach(query => query.refetch()),
  };
}
