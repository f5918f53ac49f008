import {useMemo} from 'react';

import type {Coordinate} from '../../domain/geo/types';
import {selectSights} from '../../domain/itinerary/selectSights';
import {getPlaceIdentity} from '../../domain/place/identity';
import type {PlaceEntry} from '../../domain/place/types';
import {useAppSelector} from '../../redux/hooks';
import {selectSeenIdentities} from '../../redux/savedSlice';
import {usePlacesInArea} from '../map/usePlacesInArea';

const NEARBY_RADIUS_M = 1200;

/** Returns the top unseen sights around `center`, which must keep its identity between renders. Null loads nothing. */
export function useNearbySights(
  center: Coordinate | null,
  limit: number,
): {sights: PlaceEntry[]; isLoading: boolean} {
  const seenIdentities = useAppSelector(selectSeenIdentities);
  const area = useMemo(
    () => center && {center, radiusM: NEARBY_RADIUS_M},
    [center],
  );
  const {places, isLoading} = usePlacesInArea({
    circle: area,
    sort: 'relevance',
  });
  const sights = useMemo(
    () =>
      area === null
        ? []
        : selectSights({
            places,
            area,
            limit,
            occupied: [],
            isSeen: place => seenIdentities.has(getPlaceIdentity(place)),
          }),
    [places, area, limit, seenIdentities],
  );
  return {sights, isLoading};
}
