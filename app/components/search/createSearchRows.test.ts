import {createPlace} from '../../../test/fixtures/createPlace';
import {
  COLLAPSED_MATCH_COUNT,
  createSearchRows,
  getSearchRowKey,
  type SearchResults,
} from './createSearchRows';

const PLACES = Array.from({length: COLLAPSED_MATCH_COUNT + 1}, (_, index) =>
  createPlace({pageId: index + 1}),
);
const LOCAL = {
  places: [PLACES[0]],
  isLoading: false,
  hasFailed: false,
  hasStoredPlaces: true,
};

function getRowKeys(results: Partial<SearchResults>) {
  return createSearchRows({
    local: LOCAL,
    online: {status: 'done', places: []},
    summaries: {places: [], isLoading: false},
    isExpanded: false,
    ...results,
  }).map(getSearchRowKey);
}

test('holds back online matches until the stored ones, which precede them, are known', () => {
  expect(
    getRowKeys({
      local: {...LOCAL, places: [], isLoading: true},
      online: {status: 'done', places: PLACES},
    }),
  ).toEqual(['loading']);
});

test("keeps the previous query's matches while the stored ones load", () => {
  expect(getRowKeys({local: {...LOCAL, isLoading: true}})).toEqual(['en:1']);
});

test('lists title matches while the summaries are being scanned', () => {
  expect(
    getRowKeys({
      online: {status: 'offline', places: []},
      summaries: {places: [], isLoading: true},
    }),
  ).toEqual(['notice:offline', 'en:1', 'loading']);
});

test('does not repeat a title match as a summary match', () => {
  expect(
    getRowKeys({summaries: {places: PLACES.slice(0, 2), isLoading: false}}),
  ).toEqual(['en:1', 'heading:summaries', 'en:2']);
});

test('does not repeat a stored place that Wikipedia has in another language', () => {
  const spanish = {...PLACES[0], lang: 'es', pageId: 99};
  expect(getRowKeys({online: {status: 'done', places: [spanish]}})).toEqual([
    'en:1',
  ]);
});

test('lists an online match that is among the collapsed stored ones', () => {
  const keys = getRowKeys({
    local: {...LOCAL, places: PLACES},
    online: {status: 'done', places: PLACES.slice(-1)},
  });
  expect(keys.slice(-3)).toEqual(['showMore', 'heading:online', 'en:7']);
});

test('lists late online matches below the summary matches', () => {
  expect(
    getRowKeys({
      online: {status: 'done', places: PLACES.slice(1, 3)},
      summaries: {places: [PLACES[1]], isLoading: false},
    }),
  ).toEqual(['en:1', 'heading:summaries', 'en:2', 'heading:online', 'en:3']);
});

test('reports unreadable regions even when nothing matches', () => {
  expect(getRowKeys({local: {...LOCAL, places: [], hasFailed: true}})).toEqual([
    'notice:storageFailed',
    'empty:noResults',
  ]);
});
