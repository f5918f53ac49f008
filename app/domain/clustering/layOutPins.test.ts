import {
  createPlacesAtPoints,
  createScatteredPlaces,
  VIEWPORT,
} from '../../../test/fixtures/mapPlaces';
import type {PlaceEntry} from '../place/types';
import {clusterPlaces} from './clusterPlaces';
import {layOutPins, MAX_LABEL_COUNT, MAX_PIN_COUNT} from './layOutPins';
import {createPlaceColumns} from './placeColumns';
import type {Rectangle} from './types';

function getLayout(
  places: PlaceEntry[],
  {
    viewport = VIEWPORT,
    obstacles = [] as Rectangle[],
    selectedPlace = null as PlaceEntry | null,
  } = {},
) {
  const clusters = clusterPlaces(createPlaceColumns(places), viewport.zoom);
  return layOutPins(clusters, viewport, obstacles, selectedPlace);
}

test('bounds the pin count in a large viewport', () => {
  const viewport = {...VIEWPORT, width: 1400, height: 1400};

  const {pins} = getLayout(createScatteredPlaces(3000), {viewport});

  expect(pins).toHaveLength(MAX_PIN_COUNT);
});

test('every place belongs to exactly one pin or dot', () => {
  const places = createScatteredPlaces(3000);

  const {pins, dots} = getLayout(places, {selectedPlace: places[2000]});

  const members = [...pins, ...dots].flatMap(cluster => cluster.getMembers());
  expect([members.length, new Set(members).size]).toEqual([3000, 3000]);
});

test('features only the most notable pins', () => {
  const places = createPlacesAtPoints(
    [1, 2, 3, 4, 5].map(row => [195, row * 120]),
  );

  expect(getLayout(places).pins.map(pin => pin.variant)).toEqual([
    ...Array(MAX_LABEL_COUNT).fill('featured'),
    'photo',
  ]);
});

test('omits a label that would cover a more notable pin', () => {
  const places = createPlacesAtPoints([
    [195, 360],
    [195, 300],
  ]);

  expect(getLayout(places).pins.map(pin => pin.label?.lines[0])).toEqual([
    'Place 1',
    undefined,
  ]);
});

test('omits a label that would leave the viewport', () => {
  expect(getLayout(createPlacesAtPoints([[10, 300]])).pins[0].label).toBeNull();
});

test('draws a dot for a place under a more notable label', () => {
  const places = createPlacesAtPoints([
    [195, 300],
    [195, 360],
  ]);

  expect(getLayout(places).dots).toMatchObject([{place: places[1], count: 1}]);
});

test('draws a dot for a place under an obstacle', () => {
  const obstacles = [{x: 0, y: 0, width: 390, height: 150}];

  const layout = getLayout(createPlacesAtPoints([[195, 160]]), {obstacles});

  expect(layout).toMatchObject({pins: [], dots: [expect.anything()]});
});

test('draws an icon for a place without a photo', () => {
  const [place] = createPlacesAtPoints([[195, 300]]);

  expect(getLayout([{...place, photoKey: null}]).pins[0].variant).toBe('icon');
});

test('takes the selected place out of its cluster, in any language', () => {
  const places = createPlacesAtPoints([
    [195, 300],
    [200, 300],
  ]);
  const selectedPlace = {...places[1], lang: 'es', pageId: 99};

  expect(getLayout(places, {selectedPlace})).toMatchObject({
    pins: [{place: selectedPlace, count: 1, variant: 'selected', label: null}],
    dots: [{place: places[0], count: 1}],
  });
});

test("draws a dot for a place that would cover a cluster's count", () => {
  const places = createPlacesAtPoints([
    [10, 300],
    [10, 300],
    [45, 265],
  ]);

  expect(getLayout(places).dots).toMatchObject([{place: places[2], count: 1}]);
});
