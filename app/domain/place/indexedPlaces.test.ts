import {createPlace} from '../../../test/fixtures/createPlace';
import {addPlaces, createIndexedPlaces} from './indexedPlaces';

const [first, second, third] = [1, 2, 3].map(pageId =>
  createPlace({pageId, notability: 100 - pageId}),
);
const spanishFirst = {...first, pageId: 11, lang: 'es', notability: 1};
const base = createIndexedPlaces([first, third]);

test('inserts an addition by notability', () => {
  expect(addPlaces(base, [second], 'en').places).toEqual([
    first,
    second,
    third,
  ]);
});

test('replaces a place with its article in the chosen language', () => {
  expect(addPlaces(base, [spanishFirst], 'es').places).toEqual([
    third,
    spanishFirst,
  ]);
});

test('returns the base if it holds every addition', () => {
  expect(addPlaces(base, [{...first}], 'en')).toBe(base);
});

test('finds base and added places by identity', () => {
  const {findByIdentity} = addPlaces(base, [second], 'en');

  expect(new Set(findByIdentity(['Q2', 'Q3', 'Q4']))).toEqual(
    new Set([second, third]),
  );
});

test('compares an addition with the article that replaced a place', () => {
  const replaced = addPlaces(base, [spanishFirst], 'es');

  expect(addPlaces(replaced, [{...spanishFirst}], 'es')).toBe(replaced);
});
