import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  createProjection,
  getViewportCoordinate,
} from '../../../domain/geo/mercator';
import type {Viewport} from '../../../domain/geo/types';
import {getPlaceKey} from '../../../domain/place/identity';
import type {PlaceEntry} from '../../../domain/place/types';
import {useAppDispatch} from '../../../redux/hooks';
import {placeSelected} from '../../../redux/selectionSlice';
import {PlaceMarker} from '../../map/PlaceMarker';
import {getMarkerLayouts} from './getMarkerLayouts';
import {NumberMarker} from './NumberMarker';

export interface MapStop {
  place: PlaceEntry;
  number: number;
  isSelected?: boolean;
  isVisited?: boolean;
}

interface StopMarkersProps {
  stops: readonly MapStop[];
  viewport: Viewport;
}

export function StopMarkers({stops, viewport}: StopMarkersProps): ReactElement {
  const {t} = useTranslation('route');
  const dispatch = useAppDispatch();
  const project = createProjection(viewport);
  const layouts = getMarkerLayouts(
    stops.map(stop => project(stop.place)),
    stops.findIndex(stop => stop.isSelected),
  );
  return (
    <>
      {stops.map(({place, number, isVisited}, index) => {
        const {variant, ...point} = layouts[index];
        const key = getPlaceKey(place);
        const markerProps = {
          accessibilityLabel: t('stop.marker', {number, title: place.title}),
          onPress: () => dispatch(placeSelected(place)),
        };
        return variant === 'number' ? (
          <NumberMarker
            key={key}
            {...markerProps}
            id={`${key}:number`}
            coordinate={getViewportCoordinate(viewport, point)}
            number={number}
          />
        ) : (
          <PlaceMarker
            key={key}
            {...markerProps}
            place={place}
            variant={variant}
            badge={String(number)}
            isSeen={isVisited}
          />
        );
      })}
    </>
  );
}
