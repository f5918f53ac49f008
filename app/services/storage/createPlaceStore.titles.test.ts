import {createPlace} from '../../../test/fixtures/createPlace';
import {
  CITY_PLACES,
  createStore,
  getIds,
} from '../../../test/support/placeStore';
import {compareNotability} from '../../domain/ranking/compareNotability';

test('the title index lists normalized titles, most notable first', async () => {
  const {store} = await createStore([
    createPlace({pageId: 1, title: 'Il Gesù', notability: 1}),
    createPlace({pageId: 2, title: 'Pantheon', notability: 2}),
  ]);

  const [{normalizedTitles}] = await store.getTitleIndexes();

  expect(normalizedTitles).toEqual(['pantheon', 'il gesu']);
});

test('the title index loads the entries at the given ranks', async () => {
  const {store} = await createStore(CITY_PLACES);
  const ranked = [...CITY_PLACES].sort(compareNotability);
  const [index] = await store.getTitleIndexes();

  const entries = await index.loadEntries([3, 4000]);

  expect(getIds(entries)).toEqual(getIds([ranked[3], ranked[4000]]));
});

test('the title index answers without a read only for loaded chunks', async () => {
  const {store} = await createStore(CITY_PLACES);
  const [index] = await store.getTitleIndexes();

  const entries = await index.loadEntries([3]);

  expect([index.getLoadedEntries([3]), index.getLoadedEntries([4000])]).toEqual(
    [entries, null],
  );
});

test('an invalid title list is rebuilt from the chunks', async () => {
  const {store, disk} = await createStore(CITY_PLACES);
  const path = 'downloads/regions/region-0/index-job/titles.json';
  const expected = JSON.parse(disk.readText(path)!).data.normalizedTitles;
  disk.writeText(path, '{');

  const [{normalizedTitles}] = await store.getTitleIndexes();

  expect(normalizedTitles).toEqual(expected);
});
