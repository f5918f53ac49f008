import {createSelector} from '@reduxjs/toolkit';
import {useState} from 'react';

import type {PlaceFilter} from '../../../domain/clustering/placeFilter';
import {getClusteringArea} from '../../../domain/clustering/getClusteringArea';
import type {PinLayout, Rectangle} from '../../../domain/clustering/types';
import {getViewportCircle} from '../../../domain/geo/getViewportCircle';
import type {Viewport} from '../../../domain/geo/types';
import {useAppSelector} from '../../../redux/hooks';
import {selectCategories, selectMarkFilter} from '../../../redux/mapSlice';
import {
  selectFavouriteIdentities,
  selectSeenIdentities,
} from '../../../redux/savedSlice';
import {selectSelectedPlace} from '../../../redux/selectionSlice';
import {type PlacesInArea, usePlacesInArea} from '../usePlacesInArea';
import {createPinSelector} from './createPinSelector';

const NO_PINS: PinLayout = {pins: [], dots: [], visibleClusters: []};

export const selectPlaceFilter = createSelector(
  [
    selectMarkFilter,
    selectCategories,
    selectFavouriteIdentities,
    selectSeenIdentities,
  ],
  (mark, categories, favouriteIdentities, seenIdentities): PlaceFilter => ({
    mark,
    categories,
    favouriteIdentities,
    seenIdentities,
  }),
);

/** Loads the places around `viewport`, which is null before the map's first layout. */
export function useMapPins(
  viewport: Viewport | null,
  obstacles: readonly Rectangle[],
  onRetry?: () => void,
): {layout: PinLayout; area: PlacesInArea} {
  const filter = useAppSelector(selectPlaceFilter);
  const selectedPlace = useAppSelector(selectSelectedPlace);
  const [selectPins] = useState(createPinSelector);
  const area = usePlacesInArea({
    circle: viewport && getViewportCircle(viewport),
    bbox: viewport ? getClusteringArea(viewport) : undefined,
    sort: 'relevance',
    showsOverview: true,
    onRetry,
  });
  const {places, findByIdentity} = area;
  return {
    area,
    layout: viewport
      ? selectPins({
          places,
          findByIdentity,
          filter,
          viewport,
          obstacles,
          selectedPlace,
        })
      : NO_PINS,
  };
}
