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
import {createPlaceColumns} from './placeColumns';
import type {PlaceMatcher} from './placeFilter';

function getClusters(places: PlaceEntry[], isIncluded?: PlaceMatcher) {
  return clusterPlaces(createPlaceColumns(places), VIEWPORT.zoom, isIncluded);
}

function getClusterPageIds(places: PlaceEntry[], isIncluded?: PlaceMatcher) {
  return getClusters(places, isIncluded).map(({getMembers}) =>
    getMembers().map(member => member.pageId),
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

test('a cluster reports its most notable member and its size', () => {
  const places = createRow(0, 10, 20);

  expect(getClusters(places)).toMatchObject([{place: places[0], count: 3}]);
});

test('an excluded place does not merge its neighbours', () => {
  expect(
    getClusterPageIds(createRow(40, 0, 80), place => place.pageId !== 1),
  ).toEqual([[2], [3]]);
});

test('separates places that lie a whole grid length apart', () => {
  expect(getClusterPageIds(createRow(0, 32 * 48))).toEqual([[1], [2]]);
});

test.each([
  ['the equator and the prime meridian', 0, 0],
  ['a south-western position', -33.45, -70.67],
])('merges places on all sides of %s', (_, lat, lon) => {
  const places = [
    [1, 1],
    [1, -1],
    [-1, 1],
    [-1, -1],
  ].map(([north, east], index) =>
    createPlace({
      pageId: index + 1,
      lat: lat + north * 1e-4,
      lon: lon + east * 1e-4,
    }),
  );

  expect(getClusterPageIds(places)).toEqual([[1, 2, 3, 4]]);
});

test('merges places across the antimeridian', () => {
  const places = [179.9999, -179.9999, 180].map((lon, index) =>
    createPlace({pageId: index + 1, lon}),
  );

  expect(getClusterPageIds(places)).toEqual([[1, 2, 3]]);
});

test('leaves no two clusters under 48 points apart', () => {
  const points = getClusters(createScatteredPlaces(1000)).map(({place}) =>
    getViewportPoint(VIEWPORT, place),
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
      getClusters(input)
        .filter(({place}) => containsCoordinate(visibleArea, place))
        .map(({getMembers}) => getMembers().map(member => member.pageId));

    expect(
      getVisibleMembers(
        places.filter(place => containsCoordinate(area, place)),
      ),
    ).toEqual(getVisibleMembers(places));
  },
);
