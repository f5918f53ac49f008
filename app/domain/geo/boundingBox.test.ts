import {
  containsCoordinate,
  getBoundingBoxCenter,
  getCircleBoundingBox,
  getEnclosingBoundingBox,
  intersectsBoundingBox,
} from './boundingBox';

const CROSSING_BOX = [179, -1, -177, 1] as const;

test.each([
  [179.5, true],
  [-179.5, true],
  [0, false],
])(
  'a box across the antimeridian contains longitude %d: %s',
  (lon, expected) => {
    expect(containsCoordinate(CROSSING_BOX, {lat: 0, lon})).toBe(expected);
  },
);

test('the centre of a box across the antimeridian is wrapped', () => {
  expect(getBoundingBoxCenter(CROSSING_BOX)).toEqual({lat: 0, lon: -179});
});

test('a box across the antimeridian intersects only boxes on its two sides', () => {
  expect(intersectsBoundingBox(CROSSING_BOX, [-178, 0, -170, 5])).toBe(true);
  expect(intersectsBoundingBox(CROSSING_BOX, [-10, 0, 10, 5])).toBe(false);
});

test('the box of a circle around a pole covers every longitude', () => {
  const bbox = getCircleBoundingBox({
    center: {lat: 89.99, lon: 5},
    radiusM: 5000,
  });
  expect([bbox[0], bbox[2], bbox[3]]).toEqual([-180, 180, 90]);
});

test('the enclosing box takes the short way across the antimeridian', () => {
  expect(
    getEnclosingBoundingBox([
      {lat: -1, lon: 179},
      {lat: 1, lon: -177},
    ]),
  ).toEqual(CROSSING_BOX);
});
