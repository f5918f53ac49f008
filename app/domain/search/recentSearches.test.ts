import {addRecentSearch, MAX_RECENT_SEARCH_COUNT} from './recentSearches';

test('moves a repeated search to the front', () => {
  expect(addRecentSearch(['Forum', 'gesu'], ' Gesù ')).toEqual([
    'Gesù',
    'Forum',
  ]);
});

test('drops the oldest search from a full list', () => {
  const full = Array.from(
    {length: MAX_RECENT_SEARCH_COUNT},
    (_, index) => `q${index}`,
  );
  expect(addRecentSearch(full, 'new')).toEqual(['new', ...full.slice(0, -1)]);
});
