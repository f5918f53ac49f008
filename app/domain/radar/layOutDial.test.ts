import {createPlace} from '../../../test/fixtures/createPlace';
import {findPlacesInRange} from './findPlacesInRange';
import {layOutDial} from './layOutDial';

const range = {center: {lat: 0, lon: 0}, radiusM: 1000};

function layOutPlaces(places) {
  return layOutDial(findPlacesInRange(places, range), range, 100, 30);
}

test('a place to the east is drawn right of the centre, to scale', () => {
  const {photos} = layOutPlaces([
    createPlace({lat: 0, lon: 0.0045, photoKey: 'a'}),
  ]);
  expect(photos).toMatchObject([
    {x: expect.closeTo(50, 0), y: expect.closeTo(0)},
  ]);
});

test('of two overlapping photos the first is kept and the second becomes a dot', () => {
  const {photos, dots} = layOutPlaces([
    createPlace({pageId: 1, lat: 0.005, lon: 0, photoKey: 'a'}),
    createPlace({pageId: 2, lat: 0.0055, lon: 0, photoKey: 'b'}),
  ]);
  expect(photos.map(({place}) => place.pageId)).toEqual([1]);
  expect(dots).toHaveLength(1);
});

test("no photo covers the user's dot", () => {
  const {photos} = layOutPlaces([
    createPlace({lat: 0.0005, lon: 0, photoKey: 'a'}),
  ]);
  expect(photos).toEqual([]);
});
