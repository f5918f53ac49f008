import '../../../../test/native/nativeModules';

import {screen} from '@testing-library/react-native';

import {
  findNativeMap,
  findNativeViews,
  pressNativeView,
} from '../../../../test/native/mapEvents';
import {
  findNativeView,
  nativeMap,
  onMapPress,
  PANTHEON,
  renderLoadedMap,
} from '../../../../test/native/renderMap';

const {DotLayer, LineLayer} = nativeMap;
const TREVI = {lat: 41.9009, lon: 12.4833};

const onPress = jest.fn();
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

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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
