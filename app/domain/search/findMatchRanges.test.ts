import {findMatchRanges} from './findMatchRanges';

test.each([
  ['Trevi Fountain', 'foun', ['Foun']],
  ['Trevi Fountain', 'fountain trevi', ['Trevi', 'Fountain']],
  ['Skatepark Park', 'park', ['Park']],
  ["St. Peter's Basilica", 'st peters', ["St. Peter's"]],
  ['Piazza Navona', 'piazzanav', ['Piazza Nav']],
  ['Große Straße', 'stras', ['Straß']],
  ['Gesu\u0300 Nuovo', 'gesu', ['Gesu\u0300']],
  ['The Colosseum, Rome', 'colloseum', ['Colosseum']],
  ['Old San Marco Square', 'san s', ['San', 'S']],
  ['🗼 東京タワー', 'たわー', ['タワー']],
  ['경복궁', '경보', ['경복']],
  ["Saint Peter's Castle", 'st peters', ["Peter's"]],
  ['Pantheon', 'xyz', []],
  ['Pantheon', '.*', []],
])('in %j, %j marks %j', (text, query, expectedParts) => {
  const parts = findMatchRanges(text, query).map(({start, end}) =>
    text.slice(start, end),
  );
  expect(parts).toEqual(expectedParts);
});
