import {createPlace} from '../../../test/fixtures/createPlace';
import {createSeededRandom} from '../random';
import {compareNotability} from '../ranking/compareNotability';
import {mergePlaces, mergeSorted} from './mergePlaces';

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

test.each([
  [200, 1],
  [200, 7],
  [50, 50],
  [3, 200],
])(
  'mergeSorted orders lists of %d and %d places',
  (firstCount, secondCount) => {
    const getRandom = createSeededRandom(1);
    const places = Array.from({length: firstCount + secondCount}, (_, index) =>
      createPlace({
        pageId: index + 1,
        notability: Math.floor(getRandom() * 20),
      }),
    );

    const merged = mergeSorted(
      places.slice(0, firstCount).sort(compareNotability),
      places.slice(firstCount).sort(compareNotability),
    );

    expect(merged).toEqual(places.sort(compareNotability));
  },
);
