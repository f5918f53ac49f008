import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';

import {clusterPlaces} from '../../../domain/clustering/clusterPlaces';
import {
  filterPlaces,
  type PlaceFilter,
} from '../../../domain/clustering/filterPlaces';
import {getClusteringZoom} from '../../../domain/clustering/getClusteringArea';
import {layOutPins} from '../../../domain/clustering/layOutPins';
import type {PinLayout, Rectangle} from '../../../domain/clustering/types';
import type {Viewport} from '../../../domain/geo/types';
import type {PlaceEntry} from '../../../domain/place/types';

export interface PinInputs {
  /** The places in `getClusteringArea(viewport)`, most notable first. */
  places: readonly PlaceEntry[];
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
  const selectFilteredPlaces = createLastResultSelector(
    [({places}: PinInputs) => places, ({filter}: PinInputs) => filter],
    filterPlaces,
  );
  const selectClusters = createLastResultSelector(
    [
      selectFilteredPlaces,
      ({viewport}: PinInputs) => getClusteringZoom(viewport.zoom),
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
