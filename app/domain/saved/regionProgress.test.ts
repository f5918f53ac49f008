import {createPlace} from '../../../test/fixtures/createPlace';
import {getRegionProgress, getRegionSections} from './regionProgress';

/** Most notable first; a higher page id lies farther north. */
const PLACES = Array.from({length: 53}, (_, index) =>
  createPlace({pageId: index + 1, lat: index / 1000, lon: 0}),
);

function getPageIds(places) {
  return places.map(place => place.pageId);
}

test('counts the seen places among all places and among the 50 top sights', () => {
  expect(getRegionProgress(PLACES, new Set(['Q1', 'Q51', 'Q999']))).toEqual({
    allPlaces: {seenCount: 2, placeCount: 53},
    topSights: {seenCount: 1, placeCount: 50},
  });
});

test('sorts each section by distance', () => {
  const {topSights, otherPlaces} = getRegionSections(PLACES, {lat: 1, lon: 0});

  expect(getPageIds(topSights.slice(0, 3))).toEqual([50, 49, 48]);
  expect(getPageIds(otherPlaces)).toEqual([53, 52, 51]);
});

test('keeps the order of notability without an origin', () => {
  const {otherPlaces} = getRegionSections(PLACES, null);

  expect(getPageIds(otherPlaces)).toEqual([51, 52, 53]);
});

test('an event is never a top sight, however notable', () => {
  const event = createPlace({pageId: 100, category: 'event'});

  const {otherPlaces} = getRegionSections([event, ...PLACES], null);

  expect(getPageIds(otherPlaces)).toEqual([100, 51, 52, 53]);
});
