import type {ReactElement} from 'react';

import type {Coordinate} from '../../../domain/geo/types';
import {useServices} from '../../../providers/hooks';
import {useTheme} from '../../../styles/theme';

export const ROUTE_LINE_WIDTH = 4;
const START_RADIUS = 6;

interface RouteLineProps {
  start: Coordinate;
  /** Fewer than two points draw no line. */
  points: readonly Coordinate[];
}

/** A polyline through `points`, and a dot at the route's start. */
export function RouteLine({start, points}: RouteLineProps): ReactElement {
  const {map} = useServices();
  const {colors} = useTheme();
  return (
    <>
      <map.LineLayer
        id="route"
        lines={points.length < 2 ? [] : [points]}
        color={colors.accent}
        width={ROUTE_LINE_WIDTH}
      />
      <map.DotLayer
        id="route-start"
        coordinates={[start]}
        color={colors.textPrimary}
        strokeColor={colors.surface}
        radius={START_RADIUS}
      />
    </>
  );
}
