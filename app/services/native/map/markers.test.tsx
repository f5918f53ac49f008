import '../../../../test/native/nativeModules';

import {act, render, screen} from '@testing-library/react-native';
import {Platform, StyleSheet, Text} from 'react-native';

import {
  findNativeMap,
  finishStyleLoad,
  layOutViews,
  pressNativeView,
} from '../../../../test/native/mapEvents';
import {mockDispatchCommand} from '../../../../test/native/modules/map';
import {
  createMap,
  findNativeView,
  nativeMap,
  onMapPress,
  PANTHEON,
  renderLoadedMap,
} from '../../../../test/native/renderMap';
import {LiveMarker} from './LiveMarker';
import {SnapshotMarker} from './SnapshotMarker';

const {Marker} = nativeMap;
const DARK_STYLE = {name: 'dark', layers: [{id: 'land'}]};

const onPress = jest.fn();

function createMarker(Component, props = {}) {
  return (
    <Component
      id="pantheon"
      coordinate={PANTHEON}
      zIndex={7}
      accessibilityLabel="Pantheon"
      contentRevision="placeholder"
      onPress={onPress}
      {...props}>
      <Text>Pin</Text>
    </Component>
  );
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

it('hides a decorative marker from screen readers', () => {
  renderLoadedMap(createMarker(Marker, {isDecorative: true}));

  expect(screen.queryByRole('button')).toBeNull();
});

it('moves a marker down by offsetY', () => {
  renderLoadedMap(createMarker(Marker, {offsetY: 32}));

  expect(findNativeView('MLRNPointAnnotation').props.offset).toEqual({
    x: 0,
    y: 32,
  });
});

it('gives a live marker the title that VoiceOver reads', () => {
  renderLoadedMap(createMarker(LiveMarker));

  expect(findNativeView('MLRNPointAnnotation').props.title).toBe('Pantheon');
});

it('deselects a live marker, whose removal iOS would report as a tap', () => {
  renderLoadedMap(createMarker(LiveMarker));
  const annotation = findNativeView('MLRNPointAnnotation');
  act(() => annotation.props.onSelect());
  expect(annotation.props.selected).toBe(true);

  act(() => jest.runAllTimers());
  expect(annotation.props.selected).toBe(false);
});

it('stacks live markers by zIndex', () => {
  renderLoadedMap(createMarker(LiveMarker));

  expect(findNativeView('MLRNPointAnnotation')).toHaveStyle({
    zIndex: 7,
  });
});

describe('a snapshot marker', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  function renderSettledMarker() {
    renderLoadedMap(createMarker(SnapshotMarker));
    act(() => jest.runAllTimers());
  }

  /** Each new value makes the library take a snapshot. */
  function getContentTop() {
    const {style} = findNativeView('MLRNPointAnnotation').props;
    return StyleSheet.flatten(style).paddingTop;
  }

  function changeContent() {
    screen.rerender(
      createMap(createMarker(SnapshotMarker, {contentRevision: 'photo'})),
    );
  }

  it('does not mount while the style loads, which crashes Android', () => {
    render(createMap(createMarker(SnapshotMarker)));
    layOutViews(screen.root);

    expect(findNativeView('MLRNPointAnnotation')).toBeUndefined();
  });

  it('is redrawn when its content changes', () => {
    renderSettledMarker();
    const initialTop = getContentTop();
    changeContent();

    expect(getContentTop()).not.toBe(initialTop);
  });

  it('is redrawn again after its animation', () => {
    renderSettledMarker();
    changeContent();
    const animatingTop = getContentTop();
    act(() => jest.runAllTimers());

    expect(getContentTop()).not.toBe(animatingTop);
  });

  it('is redrawn after a new style has discarded its bitmap', () => {
    renderSettledMarker();
    screen.rerender(createMap(createMarker(SnapshotMarker), DARK_STYLE));
    const loadingTop = getContentTop();
    finishStyleLoad(screen.root);

    expect(getContentTop()).not.toBe(loadingTop);
  });

  it('never sends the refresh command, which crashes after a native layout', () => {
    renderSettledMarker();
    changeContent();
    act(() => jest.runAllTimers());

    expect(mockDispatchCommand).not.toHaveBeenCalled();
  });
});
