import type {PlaceEntry} from '../place/types';

/**
 * Places with their coordinates by index. Place objects are scattered over the
 * heap, so a pass over the columns takes half the time of one over the objects.
 */
export interface PlaceColumns {
  places: readonly PlaceEntry[];
  lats: Float64Array;
  lons: Float64Array;
}

const NO_COLUMNS: PlaceColumns = {
  places: [],
  lats: new Float64Array(0),
  lons: new Float64Array(0),
};

/**
 * If `places` is `previous.places` with insertions, it reads only the inserted
 * objects. `previous` does not affect the result.
 */
export function createPlaceColumns(
  places: readonly PlaceEntry[],
  previous: PlaceColumns = NO_COLUMNS,
): PlaceColumns {
  const {length} = places;
  const {
    places: previousPlaces,
    lats: previousLats,
    lons: previousLons,
  } = previous;
  const lats = new Float64Array(length);
  const lons = new Float64Array(length);
  let previousIndex = 0;
  for (let index = 0; index < length; index++) {
    const place = places[index];
    if (place === previousPlaces[previousIndex]) {
      lats[index] = previousLats[previousIndex];
      lons[index] = previousLons[previousIndex];
      previousIndex += 1;
    } else {
      lats[index] = place.lat;
      lons[index] = place.lon;
    }
  }
  return {places, lats, lons};
}
