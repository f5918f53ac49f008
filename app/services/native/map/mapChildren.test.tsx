import '../../../../test/native/nativeModules';

import {act, render, screen} from '@testing-library/react-native';
import {Platform, Text} from 'react-native';

import {
  findNativeMap,
  findNativeViews,
  finishStyleLoad,
  layOutViews,
  pressNativeView,
} from '../../../../test/native/mapEvents';
import {mockDispatchCommand} from '../../../../test/native/modules/map';
import {createNativeMap} from './createNativeMap';
import {LiveMarker} from './LiveMarker';
import {SnapshotMarker} from './SnapshotMarker';

const {View, Marker, DotLayer, LineLayer} = createNativeMap('Wayside');
const LIGHT_STYLE = {name: 'light', layers: [{id: 'land'}]};
const DARK_STYLE = {name: 'dark', layers: [{id: 'land'}]};
const PANTHEON = {lat: 41.8986, lon: 12.4769};
const TREVI = {lat: 41.9009, lon: 12.4833};

const onMapPress = jest.fn();
const onPress = jest.fn();

function createMap(children, mapStyle = LIGHT_STYLE) {
  return (
    <View
      mapStyle={mapStyle}
      initialCamera={{center: PANTHEON, zoom: 14}}
      accessibilityLabel="Map"
      onViewportChange={jest.fn()}
      onPress={onMapPress}>
      {children}
    </View>
  );
}

function renderLoadedMap(children) {
  render(createMap(children));
  layOutViews(screen.root);
  finishStyleLoad(screen.root);
}

function createMarker(Component, contentRevision = 'placeholder') {
  return (
    <Component
      id="pantheon"
      coordinate={PANTHEON}
      zIndex={7}
      accessibilityLabel="Pantheon"
      contentRevision={contentRevision}
      onPress={onPress}>
      <Text>Pin</Text>
    </Component>
  );
}

function findNativeView(name) {
  return findNativeViews(screen.root, name)[0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('draws a marker as an annotation, never as the live Android view that trails the map', () => {
  renderLoadedMap(createMarker(Marker));

  expect(findNativeView('MLRNPointAnnotation').props.lngLat).toEqual([
    12.4769, 41.8986,
  ]);
  expect(findNativeView('MLRNMarkerView')).toBeUndefined();
});

it('does not report a press on a marker as a press on the map', () => {
  renderLoadedMap(createMarker(Marker));
  pressNativeView(findNativeView('MLRNPointAnnotation'));

  expect(onPress.mock.calls).toEqual([[]]);
  expect(onMapPress).not.toHaveBeenCalled();
});

it('ignores the map press that iOS reports just after a press on a marker', () => {
  renderLoadedMap(createMarker(Marker));
  pressNativeView(findNativeView('MLRNPointAnnotation'));
  pressNativeView(findNativeMap(screen.root));
  expect(onMapPress).not.toHaveBeenCalled();

  act(() => jest.advanceTimersByTime(500));
  pressNativeView(findNativeMap(screen.root));
  expect(onMapPress).toHaveBeenCalledTimes(1);
});

it('labels a marker for screen readers', () => {
  renderLoadedMap(createMarker(Marker));

  expect(screen.getByRole('button', {name: 'Pantheon'})).toBeOnTheScreen();
});

it('stacks live markers by zIndex', () => {
  renderLoadedMap(createMarker(LiveMarker));

  expect(findNativeView(/MLRNPointAnnotation|MLRNMarkerView/)).toHaveStyle({
    zIndex: 7,
  });
});

describe('a snapshot marker', () => {
  // The library sends the refresh command on Android only.
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  function renderSettledMarker() {
    renderLoadedMap(createMarker(SnapshotMarker));
    act(() => jest.runAllTimers());
    mockDispatchCommand.mockClear();
  }

  it('does not mount while the style loads, which crashes Android', () => {
    render(createMap(createMarker(SnapshotMarker)));
    layOutViews(screen.root);

    expect(findNativeView('MLRNPointAnnotation')).toBeUndefined();
  });

  it('is redrawn when its content changes, and again after the image fades in', () => {
    renderSettledMarker();
    screen.rerender(createMap(createMarker(SnapshotMarker, 'photo')));
    expect(mockDispatchCommand.mock.calls).toEqual([['pantheon', 'refresh']]);

    act(() => jest.runAllTimers());
    expect(mockDispatchCommand).toHaveBeenCalledTimes(2);
  });

  it('is redrawn after a new style has discarded its bitmap', () => {
    renderSettledMarker();
    screen.rerender(createMap(createMarker(SnapshotMarker), DARK_STYLE));
    expect(mockDispatchCommand).not.toHaveBeenCalled();

    finishStyleLoad(screen.root);
    expect(mockDispatchCommand.mock.calls).toEqual([['pantheon', 'refresh']]);
  });
});

describe('layers', () => {
  const dots = (
    <DotLayer
      id="dots"
      coordinates={[PANTHEON, TREVI]}
      color="#FF7F50"
      strokeColor="#FFFFFF"
      radius={4}
      onPress={onPress}
    />
  );

  function createLines(lines) {
    return <LineLayer id="route" lines={lines} color="#FF7F50" width={4} />;
  }

  function getDrawnLines() {
    const {features} = JSON.parse(findNativeView('Source').props.data);
    return features.map(({geometry}) => geometry.coordinates);
  }

  it('inserts lines below dots, and both below the markers, whatever the mount order', () => {
    renderLoadedMap(
      <>
        {dots}
        {createLines([])}
      </>,
    );

    const {layers} = JSON.parse(findNativeMap(screen.root).props.mapStyle);
    const anchorIndexes = findNativeViews(screen.root, 'MLRNLayer').map(layer =>
      layers.findIndex(({id}) => id === layer.props.beforeId),
    );
    expect(anchorIndexes).toEqual([2, 1]);
  });

  it('reports only the nearest of the pressed dots', () => {
    renderLoadedMap(dots);
    const source = findNativeView('Source');
    pressNativeView(source, {
      lngLat: [12.483, 41.9],
      features: JSON.parse(source.props.data).features,
    });

    expect(onPress.mock.calls).toEqual([[1]]);
    expect(onMapPress).not.toHaveBeenCalled();
  });

  it('draws a line across the antimeridian the short way', () => {
    const line = [179.5, -179.5].map(lon => ({lat: -17, lon}));
    renderLoadedMap(createLines([line]));

    expect(getDrawnLines()[0].map(([lon]) => lon)).toEqual([179.5, 180.5]);
  });

  it('omits a line of one position, which is invalid GeoJSON', () => {
    renderLoadedMap(createLines([[PANTHEON]]));

    expect(getDrawnLines()).toEqual([]);
  });
});
