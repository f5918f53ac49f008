import {createPlace} from '../../../test/fixtures/createPlace';
import {
  createPlacesAtPoints,
  createScatteredPlaces,
  VIEWPORT,
} from '../../../test/fixtures/mapPlaces';
import {containsCoordinate} from '../geo/boundingBox';
import {
  getViewportBoundingBox,
  getViewportCoordinate,
  getViewportPoint,
} from '../geo/mercator';
import type {Viewport} from '../geo/types';
import type {PlaceEntry} from '../place/types';
import {clusterPlaces} from './clusterPlaces';
import {getClusteringArea} from './getClusteringArea';

function getClusterPageIds(places: PlaceEntry[], zoom = VIEWPORT.zoom) {
  return clusterPlaces(places, zoom).map(({members}) =>
    members.map(member => member.pageId),
  );
}

function createRow(...xPositions: number[]) {
  return createPlacesAtPoints(xPositions.map(x => [x, 0]));
}

test('merges places 47 points apart, most notable first', () => {
  expect(getClusterPageIds(createRow(0, 47))).toEqual([[1, 2]]);
});

test('separates places 49 points apart', () => {
  expect(getClusterPageIds(createRow(0, 49))).toEqual([[1], [2]]);
});

test('adds a place in range of two clusters to the more notable one', () => {
  expect(getClusterPageIds(createRow(0, 60, 40))).toEqual([[1, 3], [2]]);
});

test('merges places across the antimeridian', () => {
  const places = [179.9999, -179.9999, 180].map((lon, index) =>
    createPlace({pageId: index + 1, lon}),
  );

  expect(getClusterPageIds(places)).toEqual([[1, 2, 3]]);
});

test('leaves no two clusters under 48 points apart', () => {
  const points = clusterPlaces(createScatteredPlaces(1000), VIEWPORT.zoom).map(
    ({members}) => getViewportPoint(VIEWPORT, members[0]),
  );

  const crowdedPoints = points.filter(a =>
    points.some(b => a !== b && Math.hypot(a.x - b.x, a.y - b.y) < 48),
  );
  expect(crowdedPoints).toEqual([]);
});

test.each([0, 70, 190])(
  'the clusters in view after a pan of %d points equal those of all places',
  distance => {
    const places = createScatteredPlaces(5000);
    const viewport: Viewport = {
      ...VIEWPORT,
      center: getViewportCoordinate(VIEWPORT, {x: 195 + distance, y: 380}),
    };
    const area = getClusteringArea(viewport);
    const visibleArea = getViewportBoundingBox(viewport);
    const getVisibleMembers = (input: PlaceEntry[]) =>
      clusterPlaces(input, viewport.zoom)
        .filter(({members}) => containsCoordinate(visibleArea, members[0]))
        .map(({members}) => members.map(member => member.pageId));

    expect(
      getVisibleMembers(
        places.filter(place => containsCoordinate(area, place)),
      ),
    ).toEqual(getVisibleMembers(places));
  },
);
