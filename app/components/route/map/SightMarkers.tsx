import type {ReactElement} from 'react';

import {createProjection} from '../../../domain/geo/mercator';
import type {Viewport} from '../../../domain/geo/types';
import {getPlaceKey} from '../../../domain/place/identity';
import type {PlaceEntry} from '../../../domain/place/types';
import {useAppDispatch} from '../../../redux/hooks';
import {placeSelected} from '../../../redux/selectionSlice';
import {PlaceMarker} from '../../map/PlaceMarker';
import {getNonOverlappingIndexes} from './getMarkerLayouts';

interface SightMarkersProps {
  /** Best first: a sight that would overlap an earlier one is left out. */
  sights: readonly PlaceEntry[];
  viewport: Viewport;
}

export function SightMarkers({
  sights,
  viewport,
}: SightMarkersProps): ReactElement {
  const dispatch = useAppDispatch();
  const visibleSights = getNonOverlappingIndexes(
    sights.map(createProjection(viewport)),
  ).map(index => sights[index]);
  return (
    <>
      {visibleSights.map(place => (
        <PlaceMarker
          key={getPlaceKey(place)}
          place={place}
          accessibilityLabel={place.title}
          onPress={() => dispatch(placeSelected(place))}
        />
      ))}
    </>
  );
}
