import {useMemo} from 'react';

import {getLeg} from '../../../domain/itinerary/schedule';
import type {PlaceEntry} from '../../../domain/place/types';
import {useAppSelector} from '../../../redux/hooks';
import {selectStartCoordinate} from '../../../redux/route/selectors';
import {selectDraft} from '../../../redux/routeSlice';
import {selectFavouritePlaces} from '../../../redux/savedSlice';
import {excludePlaces} from '../../search/excludePlaces';
import {useBrowsedCenter} from '../useBrowsedCenter';
import {useNearbySights} from '../useNearbySights';

const SIGHT_COUNT = 20;

/** Returns the favourites and then the top sights around the route, or else in the area that the user browses. */
export function useSuggestedPlaces(includesStops: boolean): {
  places: readonly PlaceEntry[];
  isLoading: boolean;
} {
  const {stops} = useAppSelector(selectDraft);
  const favourites = useAppSelector(selectFavouritePlaces);
  const start = useAppSelector(selectStartCoordinate);
  const routeCenter = stops.length > 0 ? stops[0].place : start;
  const browsedCenter = useBrowsedCenter(routeCenter === null);
  const center = routeCenter ?? browsedCenter;
  const {sights, isLoading} = useNearbySights(center, SIGHT_COUNT);
  const places = useMemo(() => {
    const stopPlaces = stops.map(stop => stop.place);
    const nearbyFavourites = favourites.filter(
      place => center === null || getLeg(center, place).isWalkable,
    );
    const others = [
      ...nearbyFavourites,
      ...excludePlaces(sights, nearbyFavourites),
    ];
    return [
      ...(includesStops ? stopPlaces : []),
      ...excludePlaces(others, stopPlaces),
    ];
  }, [stops, favourites, center, sights, includesStops]);
  return {places, isLoading};
}
