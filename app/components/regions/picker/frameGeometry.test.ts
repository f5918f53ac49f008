import {
  getBoundingBoxCenter,
  getBoundingBoxSize,
  getLongitudeSpan,
} from '../../../domain/geo/boundingBox';
import {
  clampFrame,
  getDefaultFrame,
  getFrameBoundingBox,
  getScaledCamera,
  MIN_FRAME_SIDE,
  moveCorner,
} from './frameGeometry';

const LIMITS = {left: 20, top: 100, right: 370, bottom: 600};
const FRAME = {left: 100, top: 200, right: 300, bottom: 400};
const TOP_LEFT = {xEdge: 'left', yEdge: 'top'};
const VIEWPORT = {
  center: {lat: 42, lon: 12},
  zoom: 12,
  width: 390,
  height: 844,
};

test('a drag moves one corner and leaves the opposite one', () => {
  expect(moveCorner(FRAME, TOP_LEFT, {x: -30, y: 10}, LIMITS)).toEqual({
    ...FRAME,
    left: 70,
    top: 210,
  });
});

test('a corner stops at the limits', () => {
  expect(moveCorner(FRAME, TOP_LEFT, {x: -999, y: -999}, LIMITS)).toEqual({
    ...FRAME,
    left: LIMITS.left,
    top: LIMITS.top,
  });
});

test('a corner cannot cross the opposite one', () => {
  expect(moveCorner(FRAME, TOP_LEFT, {x: 999, y: 999}, LIMITS)).toEqual({
    ...FRAME,
    left: FRAME.right - MIN_FRAME_SIDE,
    top: FRAME.bottom - MIN_FRAME_SIDE,
  });
});

test('a frame keeps its minimum height when the limits shrink', () => {
  expect(clampFrame(FRAME, {...LIMITS, bottom: 220})).toEqual({
    ...FRAME,
    top: 220 - MIN_FRAME_SIDE,
    bottom: 220,
  });
});

test('the default frame fills short limits', () => {
  const limits = {...LIMITS, bottom: 250};
  expect(getDefaultFrame(limits)).toEqual(limits);
});

test('a frame over the antimeridian gives a box that crosses it', () => {
  const viewport = {...VIEWPORT, center: {lat: -17, lon: 180}};
  const [minLon, , maxLon] = getFrameBoundingBox(viewport, FRAME);
  expect([Math.round(minLon), Math.round(maxLon)]).toEqual([180, -180]);
});

test('a frame wider than the world covers every longitude', () => {
  const frame = {...FRAME, left: 0, right: 900};
  const bbox = getFrameBoundingBox({...VIEWPORT, zoom: 0}, frame);
  expect(getLongitudeSpan(bbox)).toBe(360);
});

describe('getScaledCamera', () => {
  const original = getFrameBoundingBox(VIEWPORT, FRAME);
  const scaled = getFrameBoundingBox(
    {...VIEWPORT, ...getScaledCamera(VIEWPORT, FRAME, 2)},
    FRAME,
  );

  test('multiplies the sides of the area', () => {
    expect(getBoundingBoxSize(scaled).widthM).toBeCloseTo(
      2 * getBoundingBoxSize(original).widthM,
      0,
    );
  });

  test('keeps the centre of the area', () => {
    const {lat, lon} = getBoundingBoxCenter(original);
    expect(getBoundingBoxCenter(scaled)).toEqual({
      lat: expect.closeTo(lat, 4),
      lon: expect.closeTo(lon, 4),
    });
  });
});
