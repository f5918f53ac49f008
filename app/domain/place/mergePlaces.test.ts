import {createPlace} from '../../../test/fixtures/createPlace';
import {addPlaces, mergePlaces} from './mergePlaces';

const [first, second, third] = [1, 2, 3].map(pageId =>
  createPlace({pageId, notability: 100 - pageId}),
);
const spanishFirst = {...first, pageId: 11, lang: 'es', notability: 1};
const frenchFirst = {...first, pageId: 21, lang: 'fr'};

test('interleaves the lists by notability', () => {
  expect(mergePlaces([[first, third], [second]], 'en')).toEqual([
    first,
    second,
    third,
  ]);
});

test('keeps the article in the chosen language, at its own rank', () => {
  expect(mergePlaces([[first, second], [spanishFirst]], 'es')).toEqual([
    second,
    spanishFirst,
  ]);
});

test('prefers English to a third language', () => {
  expect(mergePlaces([[frenchFirst], [first]], 'es')).toEqual([first]);
});

test("keeps the earliest list's copy of an article", () => {
  expect(mergePlaces([[first], [{...first}]], 'en')[0]).toBe(first);
});

test('keeps one copy of an object that two lists hold', () => {
  expect(mergePlaces([[first], [first]], 'en')).toEqual([first]);
});

test('addPlaces gives the same result as mergePlaces', () => {
  const places = [first, third];
  const additions = [second, spanishFirst];

  expect(addPlaces(places, additions, 'es')).toEqual(
    mergePlaces([places, additions], 'es'),
  );
});
