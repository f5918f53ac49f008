import {
  getCameraForBoundingBox,
  getViewportBoundingBox,
  getViewportCoordinate,
  getViewportPoint,
} from './mercator';

const viewport = {
  center: {lat: 42, lon: 12},
  zoom: 14,
  width: 400,
  height: 800,
};

test('a point converts to a coordinate and back', () => {
  const coordinate = getViewportCoordinate(viewport, {x: 30, y: 700});
  expect(getViewportPoint(viewport, coordinate)).toEqual({
    x: expect.closeTo(30),
    y: expect.closeTo(700),
  });
});

test('a viewport wider than the world covers every longitude', () => {
  const bbox = getViewportBoundingBox({...viewport, zoom: 0, width: 600});
  expect([bbox[0], bbox[2]]).toEqual([-180, 180]);
});

test('a fitted box touches the padding on its limiting axis', () => {
  const padding = {top: 50, right: 20, bottom: 450, left: 20};
  const camera = getCameraForBoundingBox(
    [12, 41, 12.1, 42],
    viewport,
    padding,
    19,
  );
  const fitted = {...viewport, ...camera};
  expect(getViewportPoint(fitted, {lat: 42, lon: 12}).y).toBeCloseTo(50);
  expect(getViewportPoint(fitted, {lat: 41, lon: 12}).y).toBeCloseTo(350);
});

test('a box with no area is fitted at maxZoom', () => {
  const padding = {top: 0, right: 0, bottom: 0, left: 0};
  expect(
    getCameraForBoundingBox([12, 42, 12, 42], viewport, padding, 16).zoom,
  ).toBe(16);
});
