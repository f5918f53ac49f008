import {createSeededRandom} from '../random';
import {normalizeSearchText} from './normalizeSearchText';
import {searchTitles} from './searchTitles';

function findTitles(titles: string[], query: string, limit = 10) {
  const indexes = searchTitles(titles.map(normalizeSearchText), query, limit);
  return indexes.map(index => titles[index]);
}

const LANDMARKS = [
  'Colosseum',
  "St. Peter's Basilica",
  'Trevi Fountain',
  "Castel Sant'Angelo",
  'Church of the Gesù',
  'Piazza Navona',
  'Westminster Abbey',
  'Нижегородский кремль',
  'ميدان التحرير',
  'サン・ピエトロ大聖堂',
  '圣母大殿',
  '경복궁',
];

test.each([
  ['two typos in 9 letters', 'colloseum', 'Colosseum'],
  ['a missing accent', 'gesu', 'Church of the Gesù'],
  ['missing punctuation', 'st peters', "St. Peter's Basilica"],
  ['another word order', 'fountain trevi', 'Trevi Fountain'],
  ['another word order and a typo', 'fountian trevi', 'Trevi Fountain'],
  ['a missing apostrophe', 'castel santangelo', "Castel Sant'Angelo"],
  ['a space for an apostrophe', 'sant angelo', "Castel Sant'Angelo"],
  ['missing spaces', 'churchofthegesu', 'Church of the Gesù'],
  ['an extra space', 'west minster', 'Westminster Abbey'],
  ['a wrong first letter', 'mavona', 'Piazza Navona'],
  ['a typo in Cyrillic', 'кремыль', 'Нижегородский кремль'],
  ['a missing Arabic article', 'تحرير', 'ميدان التحرير'],
  ['part of an unspaced name', '大聖堂', 'サン・ピエトロ大聖堂'],
  ['a typo inside an unspaced name', 'トロ太聖堂', 'サン・ピエトロ大聖堂'],
  ['reordered parts of an unspaced name', '大殿 圣母', '圣母大殿'],
  ['a missing ideograph', '圣大殿', '圣母大殿'],
  ['an unfinished Hangul syllable', '경보', '경복궁'],
])('tolerates %s', (_, query, expectedTitle) => {
  expect(findTitles(LANDMARKS, query)).toEqual([expectedTitle]);
});

test('orders exact, prefix, word prefix, substring, then fuzzy matches', () => {
  const titles = ['Perk', 'Skatepark', 'Hyde Park', 'Parkway', 'Park'];
  expect(findTitles(titles, 'park')).toEqual([...titles].reverse());
});

test('keeps the given order within one kind of match', () => {
  const titles = ['Park Royal', 'Park Lane', 'Parkway'];
  expect(findTitles(titles, 'park')).toEqual(titles);
});

test('finds an exact match beyond the first limit prefix matches', () => {
  expect(findTitles(['Parkway', 'Park Lane', 'Park'], 'park', 2)).toEqual([
    'Park',
    'Parkway',
  ]);
});

test('ranks fewer typos first, then whole titles', () => {
  const titles = ['Pantheon', 'Parthenon Hotel', 'Parthenon'];
  expect(findTitles(titles, 'partheon')).toEqual([
    'Pantheon',
    'Parthenon',
    'Parthenon Hotel',
  ]);
});

test.each([
  ['one typo in 3 letters', 'trx'],
  ['two typos in 7 letters', 'fxuntxi'],
  ['three typos', 'cxlxssxum'],
  ['a pattern', 'c.*m'],
  ['punctuation alone', '.*'],
  ['an empty query', ''],
])('finds nothing for %s', (_, query) => {
  expect(findTitles(LANDMARKS, query)).toEqual([]);
});

test('does not match across two titles', () => {
  expect(findTitles(['Tower', 'Bridge'], 'tower bridge')).toEqual([]);
});

test('matches each query word to a different title word', () => {
  const titles = ['Old San Marco', 'Old San Siro'];
  expect(findTitles(titles, 'san s', 1)).toEqual(['Old San Siro']);
});

test('lists each of several equal titles', () => {
  expect(searchTitles(['park', 'park'], 'park', 5)).toEqual([0, 1]);
});

test('finds nothing without titles', () => {
  expect(searchTitles([], 'colosseum', 5)).toEqual([]);
});

function createTypos(text: string): string[] {
  return Array.from(text).flatMap((letter, index) => {
    const head = text.slice(0, index);
    const tail = text.slice(index + 1);
    return [
      head + tail,
      `${head}z${tail}`,
      `${head}z${letter}${tail}`,
      head + tail.slice(0, 1) + letter + tail.slice(1),
    ];
  });
}

test.each(['forum', 'trevi', 'old bridge'])(
  'finds %s with every single typo',
  title => {
    const missed = createTypos(title).filter(
      query => findTitles(['other', title], query)[0] !== title,
    );
    expect(missed).toEqual([]);
  },
);

test('finds a title with a typo in each half', () => {
  const getRandom = createSeededRandom(1);
  const addTypo = (text: string) =>
    createTypos(text)[Math.floor(getRandom() * text.length * 4)];
  const missed = Array.from(
    {length: 500},
    () => addTypo('westm') + addTypo('inster'),
  ).filter(query => findTitles(['Westminster'], query).length === 0);
  expect(missed).toEqual([]);
});
