import {createPlace} from '../../../../test/fixtures/createPlace';
import {createEntryCache} from './createEntryCache';

test('a refetched article replaces its cached entry', () => {
  const cache = createEntryCache();
  const entry = createPlace({pageId: 1, title: 'Old title'});
  const renamedEntry = {...entry, title: 'New title'};
  cache.add([entry], new Map([['en:1', entry]]), 'en');

  cache.add([{pageId: 2, lang: 'es'}], new Map([['es:2', renamedEntry]]), 'en');

  expect(cache.queryBoundingBox([-180, -90, 180, 90], 'en')).toEqual([
    renamedEntry,
  ]);
});
