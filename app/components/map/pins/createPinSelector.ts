import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';

import {clusterPlaces} from '../../../domain/clustering/clusterPlaces';
import {getClusteringZoom} from '../../../domain/clustering/getClusteringArea';
import {layOutPins} from '../../../domain/clustering/layOutPins';
import {
  createPlaceColumns,
  type PlaceColumns,
} from '../../../domain/clustering/placeColumns';
import {
  createPlaceMatcher,
  type PlaceFilter,
} from '../../../domain/clustering/placeFilter';
import type {PinLayout, Rectangle} from '../../../domain/clustering/types';
import type {Viewport} from '../../../domain/geo/types';
import type {IndexedPlaces} from '../../../domain/place/indexedPlaces';
import type {PlaceEntry} from '../../../domain/place/types';

/** `places` are those in `getClusteringArea(viewport)`. */
export interface PinInputs extends IndexedPlaces {
  filter: PlaceFilter;
  viewport: Viewport;
  /** The controls that cover the map. */
  obstacles: readonly Rectangle[];
  selectedPlace: PlaceEntry | null;
}

// The default cache would keep the clusters of every zoom level visited.
const createLastResultSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
  devModeChecks: {inputStabilityCheck: 'never', identityFunctionCheck: 'never'},
});

/** Returns the pure function from places to pins. It repeats only the steps whose inputs changed. */
export function createPinSelector(): (inputs: PinInputs) => PinLayout {
  let columns: PlaceColumns | undefined;
  const selectColumns = createLastResultSelector(
    [({places}: PinInputs) => places],
    places => {
      columns = createPlaceColumns(places, columns);
      return columns;
    },
  );
  const selectMatcher = createLastResultSelector(
    [
      ({filter}: PinInputs) => filter,
      ({findByIdentity}: PinInputs) => findByIdentity,
    ],
    createPlaceMatcher,
  );
  const selectClusters = createLastResultSelector(
    [
      selectColumns,
      ({viewport}: PinInputs) => getClusteringZoom(viewport.zoom),
      selectMatcher,
    ],
    clusterPlaces,
  );
  return createLastResultSelector(
    [
      selectClusters,
      ({viewport}: PinInputs) => viewport,
      ({obstacles}: PinInputs) => obstacles,
      ({selectedPlace}: PinInputs) => selectedPlace,
    ],
    layOutPins,
  );
}
