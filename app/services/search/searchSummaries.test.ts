import {createPlace} from '../../../test/fixtures/createPlace';
import type {StoredPlaces} from '../storage/types';
import {MAX_SUMMARY_MATCH_COUNT, searchSummaries} from './searchSummaries';

test('returns the most notable matches of all shards', async () => {
  const scanPlaces: StoredPlaces['scanPlaces'] = async visit => {
    for (let pageId = 1; pageId <= 100; pageId++) {
      visit([
        createPlace({pageId, notability: pageId, summary: 'By Bernini.'}),
        createPlace({pageId: 1000 + pageId, notability: 999}),
      ]);
    }
  };
  const matches = await searchSummaries({scanPlaces}, 'bernini', 'en');
  expect(matches.map(({pageId}) => pageId)).toEqual(
    Array.from({length: MAX_SUMMARY_MATCH_COUNT}, (_, index) => 100 - index),
  );
});

test('reads no shard for a query that is too short', async () => {
  const scanPlaces = jest.fn();
  expect(await searchSummaries({scanPlaces}, 'of', 'en')).toEqual([]);
  expect(scanPlaces).not.toHaveBeenCalled();
});
