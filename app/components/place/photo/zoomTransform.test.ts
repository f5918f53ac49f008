import {
  IDENTITY_TRANSFORM,
  scaleTransform,
  translateTransform,
} from './zoomTransform';

const size = {width: 400, height: 200};

test('scaling keeps the focus under the fingers', () => {
  expect(scaleTransform(IDENTITY_TRANSFORM, 2, {x: 300, y: 50}, size)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

test('pinching in stops at scale 1, centred', () => {
  const zoomed = {scale: 2, x: -100, y: 50};
  expect(scaleTransform(zoomed, 0.1, {x: 0, y: 0}, size)).toEqual({
    scale: 1,
    x: expect.closeTo(0),
    y: expect.closeTo(0),
  });
});

test("panning stops at the photo's edge", () => {
  expect(
    translateTransform({scale: 2, x: 0, y: 0}, {x: 900, y: -900}, size),
  ).toEqual({scale: 2, x: 200, y: -100});
});
