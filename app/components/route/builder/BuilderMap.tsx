import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {PIN_DIAMETERS} from '../../../domain/clustering/pinGeometry';
import type {Coordinate} from '../../../domain/geo/types';
import {
  getLeg,
  getRouteLine,
  type RoutePlan,
} from '../../../domain/itinerary/schedule';
import type {RouteStop} from '../../../domain/itinerary/types';
import {getPlaceKey} from '../../../domain/place/identity';
import {useAppSelector} from '../../../redux/hooks';
import {selectStartCoordinate} from '../../../redux/route/selectors';
import {selectDraft} from '../../../redux/routeSlice';
import {RouteLine} from '../map/RouteLine';
import {RouteMap} from '../map/RouteMap';
import {useBrowsedCenter} from '../useBrowsedCenter';
import {useNearbySights} from '../useNearbySights';

const PREVIEW_SIGHT_COUNT = 7;

interface BuilderMapProps {
  plan: RoutePlan<RouteStop> | null;
  topInset: number;
  bottomInset: number;
}

/** A start in another city is left out, as it would shrink the stops to one point. */
function getPlanPoints({start, stops}: RoutePlan): Coordinate[] {
  const points = stops.map(stop => stop.place);
  return getLeg(start, points[0]).isWalkable ? [...points, start] : points;
}

/** Draws `plan`, or without one the top sights around the start or in the browsed area. */
export function BuilderMap({plan, ...insets}: BuilderMapProps): ReactElement {
  const isFocused = useIsFocused();
  const start = useAppSelector(selectStartCoordinate);
  const startChoice = useAppSelector(state => selectDraft(state).start);
  const showsSights = plan === null && isFocused;
  const browsedCenter = useBrowsedCenter(showsSights && start === null);
  const {sights} = useNearbySights(
    showsSights ? (start ?? browsedCenter) : null,
    PREVIEW_SIGHT_COUNT,
  );
  const places = plan?.stops.map(stop => stop.place) ?? sights;
  const focusKey = [
    start !== null,
    startChoice.kind === 'place'
      ? getPlaceKey(startChoice.place)
      : startChoice.kind,
    ...places.map(getPlaceKey).sort(),
  ].join();
  return (
    <RouteMap
      {...insets}
      pinRadius={PIN_DIAMETERS.photo / 2}
      stops={
        plan?.stops.map(({place}, index) => ({place, number: index + 1})) ?? []
      }
      sights={sights}
      focusPoints={
        plan ? getPlanPoints(plan) : [...(start ? [start] : []), ...sights]
      }
      focusKey={focusKey}>
      {plan && <RouteLine start={plan.start} points={getRouteLine(plan)} />}
    </RouteMap>
  );
}
