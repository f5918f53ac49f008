import {createPlacesAtPoints, VIEWPORT} from '../../../test/fixtures/mapPlaces';
import {clusterPlaces} from './clusterPlaces';
import {createCluster} from './createCluster';
import {getExpansionCamera} from './getExpansionCamera';
import {createPlaceColumns} from './placeColumns';

const MAX_ZOOM = 19;

function createPair(distance: number) {
  return createCluster(
    createPlacesAtPoints([
      [0, 0],
      [distance, 0],
    ]),
  );
}

test.each([47, 20, 4])('splits places that are %d points apart', distance => {
  const cluster = createPair(distance);

  const camera = getExpansionCamera(cluster, VIEWPORT.zoom, MAX_ZOOM);

  expect(
    clusterPlaces(createPlaceColumns(cluster.getMembers()), camera!.zoom),
  ).toHaveLength(2);
});

test('does not exceed the maximum zoom', () => {
  expect(getExpansionCamera(createPair(4), VIEWPORT.zoom, MAX_ZOOM)?.zoom).toBe(
    MAX_ZOOM,
  );
});

test.each([0, 2])(
  'returns null for places %d points apart, which no zoom splits',
  distance => {
    expect(
      getExpansionCamera(createPair(distance), VIEWPORT.zoom, MAX_ZOOM),
    ).toBeNull();
  },
);
