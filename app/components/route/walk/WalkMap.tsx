import type {ReactElement} from 'react';

import {PIN_DIAMETERS} from '../../../domain/clustering/pinGeometry';
import type {Walk} from '../../../domain/itinerary/types';
import {
  findNextStopIndex,
  getDestination,
  getWalkOrigin,
} from '../../../domain/itinerary/walk';
import {getPlaceKey} from '../../../domain/place/identity';
import {useServices} from '../../../providers/hooks';
import {selectPosition} from '../../../redux/deviceSlice';
import {useAppSelector} from '../../../redux/hooks';
import {selectCoarsePosition} from '../../../redux/route/selectors';
import {useTheme} from '../../../styles/theme';
import {RouteLine, StopMarker} from '../RouteLayers';
import {RouteMap} from '../RouteMap';

const LEG_WIDTH = 3;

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
        color={colors.accentText}
        width={LEG_WIDTH}
        isDashed
      />
    )
  );
}

/** Shows the current leg, or the whole walk once it is complete. */
export function WalkMap({walk, ...insets}: WalkMapProps): ReactElement {
  const origin = getWalkOrigin(walk, useAppSelector(selectCoarsePosition));
  const destination = getDestination(walk);
  const nextIndex = findNextStopIndex(walk);
  const stops = walk.stops.filter(stop => stop.status !== 'skipped');
  const focusPoints = destination
    ? [origin, destination]
    : [walk.start, ...stops.map(stop => stop.place)];
  return (
    <RouteMap
      {...insets}
      pinRadius={PIN_DIAMETERS.selected / 2}
      focusPoints={focusPoints}
      focusKey={focusPoints.flatMap(({lat, lon}) => [lat, lon]).join()}>
      {stops.length > 0 && <RouteLine plan={{...walk, stops}} />}
      <CurrentLeg walk={walk} />
      {walk.stops.map(
        ({place, status}, index) =>
          status !== 'skipped' && (
            <StopMarker
              key={getPlaceKey(place)}
              place={place}
              number={index + 1}
              variant={index === nextIndex ? 'selected' : 'photo'}
              isVisited={status === 'visited'}
            />
          ),
      )}
    </RouteMap>
  );
}
