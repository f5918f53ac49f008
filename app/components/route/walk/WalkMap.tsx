import type {ReactElement} from 'react';

import {PIN_DIAMETERS} from '../../../domain/clustering/pinGeometry';
import {getRouteLine} from '../../../domain/itinerary/schedule';
import type {Walk} from '../../../domain/itinerary/types';
import {
  findNextStopIndex,
  getDestination,
  getWalkOrigin,
} from '../../../domain/itinerary/walk';
import {useServices} from '../../../providers/hooks';
import {selectPosition} from '../../../redux/deviceSlice';
import {useAppSelector} from '../../../redux/hooks';
import {selectCoarsePosition} from '../../../redux/route/selectors';
import {useTheme} from '../../../styles/theme';
import {ROUTE_LINE_WIDTH, RouteLine} from '../map/RouteLine';
import {RouteMap} from '../map/RouteMap';

interface WalkMapProps {
  walk: Walk;
  topInset: number;
  bottomInset: number;
}

/** A position update re-renders only this layer. */
function CurrentLeg({walk}: {walk: Walk}): ReactElement | null {
  const {map} = useServices();
  const {colors} = useTheme();
  const origin = getWalkOrigin(walk, useAppSelector(selectPosition));
  const destination = getDestination(walk);
  return (
    destination && (
      <map.LineLayer
        id="current-leg"
        lines={[[origin, destination]]}
        color={colors.accent}
        width={ROUTE_LINE_WIDTH}
        isDashed
      />
    )
  );
}

/** Shows the current leg and those after it, or the whole walk once it is complete. */
export function WalkMap({walk, ...insets}: WalkMapProps): ReactElement {
  const origin = getWalkOrigin(walk, useAppSelector(selectCoarsePosition));
  const destination = getDestination(walk);
  const nextIndex = findNextStopIndex(walk);
  const stops = walk.stops
    .map((stop, index) => ({
      ...stop,
      number: index + 1,
      isSelected: index === nextIndex,
      isVisited: stop.status === 'visited',
    }))
    .filter(stop => stop.status !== 'skipped');
  const line = getRouteLine({...walk, stops});
  const visitedCount = stops.filter(stop => stop.isVisited).length;
  const focusPoints = destination ? [origin, destination] : line;
  return (
    <RouteMap
      {...insets}
      stops={stops}
      pinRadius={PIN_DIAMETERS.selected / 2}
      focusPoints={focusPoints}
      focusKey={focusPoints.flatMap(({lat, lon}) => [lat, lon]).join()}>
      <RouteLine
        start={walk.start}
        points={destination ? line.slice(visitedCount + 1) : line}
      />
      <CurrentLeg walk={walk} />
    </RouteMap>
  );
}
