import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Pin} from '../../domain/clustering/types';
import {getRouteLine, type RoutePlan} from '../../domain/itinerary/schedule';
import type {RouteStop} from '../../domain/itinerary/types';
import type {PlaceEntry} from '../../domain/place/types';
import {useServices} from '../../providers/hooks';
import {useAppDispatch} from '../../redux/hooks';
import {placeSelected} from '../../redux/selectionSlice';
import {useTheme} from '../../styles/theme';
import {PlaceMarker} from '../map/PlaceMarker';
import {NumberMarker} from './NumberMarker';

const LINE_WIDTH = 4;
const START_RADIUS = 6;

/** The polyline and a dot at its start. */
export function RouteLine({plan}: {plan: RoutePlan<RouteStop>}): ReactElement {
  const {map} = useServices();
  const {colors} = useTheme();
  return (
    <>
      <map.LineLayer
        id="route"
        lines={[getRouteLine(plan)]}
        color={colors.accent}
        width={LINE_WIDTH}
      />
      <map.DotLayer
        id="route-start"
        coordinates={[plan.start]}
        color={colors.textPrimary}
        strokeColor={colors.surface}
        radius={START_RADIUS}
      />
    </>
  );
}

interface StopMarkerProps {
  place: PlaceEntry;
  number: number;
  variant: Pin['variant'] | 'number';
  isVisited?: boolean;
}

export function StopMarker({
  place,
  number,
  variant,
  isVisited = false,
}: StopMarkerProps): ReactElement {
  const {t} = useTranslation('route');
  const dispatch = useAppDispatch();
  const markerProps = {
    place,
    accessibilityLabel: t('stop.marker', {number, title: place.title}),
    onPress: () => dispatch(placeSelected(place)),
  };
  return variant === 'number' ? (
    <NumberMarker {...markerProps} number={number} />
  ) : (
    <PlaceMarker
      {...markerProps}
      variant={variant}
      badge={String(number)}
      isSeen={isVisited}
    />
  );
}
