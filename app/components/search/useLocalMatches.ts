import {useEffect, useMemo, useRef} from 'react';

import {getCircleBoundingBox} from '../../domain/geo/boundingBox';
import type {PlaceEntry} from '../../domain/place/types';
import {compareNotability} from '../../domain/ranking/compareNotability';
import {isSearchable} from '../../domain/search/queryText';
import {
  createSearchablePlaces,
  searchPlaces,
} from '../../domain/search/searchPlaces';
import {useRuntime} from '../../providers/hooks';
import {selectIsOnline} from '../../redux/deviceSlice';
import {useAppSelector} from '../../redux/hooks';
import {selectLastCamera} from '../../redux/mapSlice';
import {selectSavedPlaces} from '../../redux/savedSlice';
import {selectLanguage} from '../../redux/settingsSlice';
import {useStoredMatches} from './useStoredMatches';

export interface LocalMatches {
  /** While loading: the matches of the previous query. */
  places: readonly PlaceEntry[];
  isLoading: boolean;
  hasFailed: boolean;
  hasStoredPlaces: boolean;
  retry(): void;
}

const MAX_MATCH_COUNT = 30;
const MAP_AREA_RADIUS_M = 10_000;
const MAX_MAP_PLACE_COUNT = 1000;

/**
 * Returns the pins that the map has loaded, while online. It does not follow
 * later loads, which would reorder the results under the user's finger.
 */
function useMapPlaces(lang: string): readonly PlaceEntry[] {
  const {onlinePlaces} = useRuntime();
  const isOnline = useAppSelector(selectIsOnline);
  const center = useAppSelector(selectLastCamera)?.center;
  return useMemo(() => {
    if (!isOnline || !center) {
      return [];
    }
    const bbox = getCircleBoundingBox({center, radiusM: MAP_AREA_RADIUS_M});
    return onlinePlaces
      .queryBoundingBox(bbox, lang)
      .slice(0, MAX_MAP_PLACE_COUNT);
  }, [onlinePlaces, isOnline, center, lang]);
}

/** Searches, without a request, the titles of stored, saved and recently loaded places. */
export function useLocalMatches(query: string): LocalMatches {
  const lang = useAppSelector(selectLanguage);
  const savedPlaces = useAppSelector(selectSavedPlaces);
  const mapPlaces = useMapPlaces(lang);
  const {matchLists, ...stored} = useStoredMatches(query, MAX_MATCH_COUNT);
  const otherIndex = useMemo(
    () =>
      createSearchablePlaces(
        [...savedPlaces, ...mapPlaces].sort(compareNotability),
      ),
    [savedPlaces, mapPlaces],
  );
  const matches = useMemo(() => {
    if (matchLists === null) {
      return null;
    }
    const sources = [...matchLists.map(createSearchablePlaces), otherIndex];
    return isSearchable(query)
      ? searchPlaces(sources, query, lang, MAX_MATCH_COUNT)
      : [];
  }, [matchLists, otherIndex, query, lang]);

  const previousMatches = useRef<readonly PlaceEntry[]>([]);
  useEffect(() => {
    previousMatches.current = matches ?? previousMatches.current;
  }, [matches]);

  return {
    ...stored,
    places: matches ?? previousMatches.current,
    isLoading: matches === null,
  };
}
