import '../../../../test/native/nativeModules';

import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';

import {
  findNativeMap,
  finishCameraMove,
  finishStyleLoad,
  layOutViews,
  pressNativeView,
} from '../../../../test/native/mapEvents';
import {
  cameraModule,
  transformRequestModule,
} from '../../../../test/native/modules/map';
import {createNativeMap} from './createNativeMap';

const USER_AGENT = 'Wayside/1.0.0 (team@wayside.example)';
const ROME = {center: {lat: 41.9, lon: 12.5}, zoom: 14};
const LONDON = {center: {lat: 51.5, lon: -0.1}, zoom: 12};
const SIZE = {width: 390, height: 760};

const ref = createRef();
const onViewportChange = jest.fn();
const onPress = jest.fn();

function getLastCameraStop() {
  return cameraModule.setStop.mock.lastCall[1];
}

beforeEach(() => {
  const {View} = createNativeMap(USER_AGENT);
  render(
    <View
      ref={ref}
      mapStyle={{version: 8, sources: {}, layers: []}}
      initialCamera={ROME}
      accessibilityLabel="Map"
      onViewportChange={onViewportChange}
      onPress={onPress}
    />,
  );
  layOutViews(screen.root);
});

it("sets the User-Agent header on all of the map engine's requests", () => {
  expect(transformRequestModule.addHeader.mock.calls).toEqual([
    [expect.any(String), null, 'User-Agent', USER_AGENT],
  ]);
});

it('neither rotates nor tilts, and draws no ornaments', () => {
  expect(findNativeMap(screen.root).props).toMatchObject({
    touchRotate: false,
    touchPitch: false,
    attribution: false,
    compass: false,
    logo: false,
  });
});

it('reports the initial camera after layout, not the default position of the engine', () => {
  finishCameraMove(screen.root, [0, 0], 0);

  expect(onViewportChange.mock.calls).toEqual([[{...ROME, ...SIZE}]]);
});

it('wraps the longitude after a pan across the antimeridian', () => {
  finishStyleLoad(screen.root);
  finishCameraMove(screen.root, [181, -17], 9);

  expect(onViewportChange).toHaveBeenLastCalledWith({
    center: {lat: -17, lon: -179},
    zoom: 9,
    ...SIZE,
  });
});

it('defers a camera move until the map is ready', () => {
  ref.current.moveCamera(LONDON, 300);
  expect(cameraModule.setStop).not.toHaveBeenCalled();

  finishStyleLoad(screen.root);
  expect(getLastCameraStop()).toEqual({
    center: [-0.1, 51.5],
    zoom: 12,
    duration: 0,
  });
});

it('animates a camera move once the map is ready', () => {
  finishStyleLoad(screen.root);
  ref.current.moveCamera(LONDON, 300);

  expect(getLastCameraStop()).toMatchObject({zoom: 12, duration: 300});
});

it('reports a press on the map', () => {
  pressNativeView(findNativeMap(screen.root));

  expect(onPress.mock.calls).toEqual([[]]);
});
