import {createExcerpt, createSummaryMatcher} from './summaryMatch';

const SUMMARY =
  'The fountain stands in the middle of the square.\nIt was designed (by Bernini) for a pope from Forlì.';

test.each([
  ['bernini', true],
  ['forli', true],
  ['Bernini fountain', true],
  ['Bernini church', false],
  ['nini', false],
])('the query %j matches the summary: %s', (query, expected) => {
  expect(createSummaryMatcher(query)?.(SUMMARY)).toBe(expected);
});

test('matches inside unspaced text', () => {
  expect(createSummaryMatcher('噴水')?.('ローマにある噴水である。')).toBe(true);
});

test('gives no matcher for a query of short words', () => {
  expect(createSummaryMatcher('of a')).toBeNull();
});

test('starts an excerpt at a word shortly before the match', () => {
  expect(createExcerpt(SUMMARY, 'bernini')).toBe(
    '…It was designed (by Bernini) for a pope from Forlì.',
  );
});

test('starts an excerpt at the beginning for an early match', () => {
  expect(createExcerpt(SUMMARY, 'fountain')).toMatch(/^The fountain/);
});
