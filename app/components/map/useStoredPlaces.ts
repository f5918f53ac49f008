import {skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useRef, useState} from 'react';

import {containsCoordinate} from '../../domain/geo/boundingBox';
import type {BoundingBox} from '../../domain/geo/types';
import {
  createIndexedPlaces,
  type IndexedPlaces,
} from '../../domain/place/indexedPlaces';
import type {PlaceEntry} from '../../domain/place/types';
import {useRevision, useRuntime} from '../../providers/hooks';

type PlaceList = readonly PlaceEntry[];

interface StoredPlacesResult {
  /** While loading: the places of the previous result, or of the overview, that lie in the box. */
  index: IndexedPlaces;
  isLoading: boolean;
  hasFailed: boolean;
  retry(): void;
}

/**
 * Returns the stored places in `bbox`, in the same render if their index chunks
 * are in memory and no regions need merging. `bbox` must keep its identity while it is unchanged.
 */
export function useStoredPlaces(
  bbox: BoundingBox | undefined,
  lang: string,
  showsOverview: boolean,
): StoredPlacesResult {
  const {storedPlaces} = useRuntime();
  const revision = useRevision(storedPlaces);
  const [overview, setOverview] = useState<PlaceList>([]);
  const loadedPlaces = useMemo(
    () => (bbox ? storedPlaces.queryLoadedPlaces(bbox, lang) : []),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `revision` invalidates the result.
    [bbox, lang, revision, storedPlaces],
  );

  const previousPlaces = useRef<PlaceList>(null);
  const unloadedBbox = loadedPlaces === null ? bbox : undefined;
  const query = useQuery({
    queryKey: ['storedPlaces', unloadedBbox, lang, revision],
    queryFn: unloadedBbox
      ? () =>
          storedPlaces.queryBoundingBox(
            unloadedBbox,
            lang,
            showsOverview && !previousPlaces.current ? setOverview : undefined,
          )
      : skipToken,
    // The store caches its entries.
    gcTime: 0,
  });

  const completePlaces = loadedPlaces ?? query.data;
  useEffect(() => {
    if (bbox && completePlaces) {
      previousPlaces.current = completePlaces;
    }
  }, [bbox, completePlaces]);
  const index = useMemo((): IndexedPlaces => {
    if (bbox && completePlaces) {
      return {
        places: completePlaces,
        findByIdentity: identities =>
          storedPlaces.findByIdentity(bbox, identities),
      };
    }
    return createIndexedPlaces(
      (previousPlaces.current ?? overview).filter(
        place => bbox && containsCoordinate(bbox, place),
      ),
    );
  }, [bbox, completePlaces, overview, storedPlaces]);

  return {
    index,
    isLoading: query.isFetching,
    hasFailed: query.isError && !query.isFetching,
    retry: query.refetch,
  };
}
