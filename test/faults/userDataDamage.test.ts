import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {
  createEntry,
  createMark,
  createSavedItinerary,
  getMarkedPageIds,
} from '../fixtures/createSavedItems';
import {createPlace} from '../fixtures/createPlace';
import {startUserData} from '../userData/startUserData';

const TRUNCATED_TEXT = '{"version":1,"data":[{"pla';
const NEWER_TEXT = '{"version":2,"data":{}}';
const ITINERARY = createSavedItinerary([createEntry(1), createEntry(2)]);

/** Returns a stopped app with one favourite, and the path of the file that lists it. */
async function saveFavourite() {
  const app = await startUserData();
  await app.userData.favourites.add(createMark(1));
  await app.userData.stop();
  const [path] = app.fake.disk.listFilePaths('user/favourites');
  return {app, disk: app.fake.disk, path};
}

test('a truncated list falls back to its previous copy and reports it', async () => {
  const app = await startUserData();
  await app.userData.itineraries.save(ITINERARY);
  await app.userData.itineraries.save({...ITINERARY, name: 'Renamed'});
  app.fake.disk.writeText('user/itineraries.json', TRUNCATED_TEXT);

  const {userData} = await app.restart();

  expect(userData.itineraries.getAll()).toEqual([ITINERARY]);
  expect(userData.getProblem()).toBe('rolledBack');
});

test('a list without a valid copy is kept in quarantine when a new one is saved', async () => {
  const {app, disk, path} = await saveFavourite();
  disk.writeText(path, TRUNCATED_TEXT);
  const {userData} = await app.restart();

  await userData.favourites.add(createMark(1));

  expect(disk.readText(`${path}.corrupt-1`)).toBe(TRUNCATED_TEXT);
});

test('a damaged shard leaves the other favourites readable', async () => {
  const {app, disk, path} = await saveFavourite();
  const restarted = await app.restart();
  await restarted.userData.favourites.add(createMark(2));
  disk.writeText(path, TRUNCATED_TEXT);

  const {userData} = await restarted.restart();

  expect(getMarkedPageIds(userData.favourites.getAll())).toEqual([2]);
});

test('a damaged list is reported again on the next launch', async () => {
  const {app, disk, path} = await saveFavourite();
  disk.writeText(path, TRUNCATED_TEXT);

  const {userData} = await (await app.restart()).restart();

  expect(userData.getProblem()).toBe('unreadable');
});

test('a dismissed problem is not reported again', async () => {
  const {app, disk, path} = await saveFavourite();
  disk.writeText(path, TRUNCATED_TEXT);
  const restarted = await app.restart();
  await restarted.userData.dismissProblem();

  const {userData} = await restarted.restart();

  expect(userData.getProblem()).toBeNull();
});

test('a list that hit a read error is not replaced by a later save', async () => {
  const {app, disk, path} = await saveFavourite();
  disk.injectFault = ({target}) => (target === path ? 'fail' : undefined);
  const restarted = await app.restart();
  disk.injectFault = null;

  await expect(
    restarted.userData.favourites.remove(createPlace()),
  ).rejects.toThrow(path);

  const {userData} = await restarted.restart();
  expect(getMarkedPageIds(userData.favourites.getAll())).toEqual([1]);
});

test('a list that hit a read error keeps its places', async () => {
  const {app, disk, path} = await saveFavourite();
  disk.injectFault = ({target}) => (target === path ? 'fail' : undefined);

  await (await app.restart()).userData.stop();

  expect(disk.listFilePaths('user/places')).toHaveLength(1);
});

test('a list from a newer app version is not replaced', async () => {
  const {app, disk, path} = await saveFavourite();
  disk.writeText(path, NEWER_TEXT);
  const {userData} = await app.restart();

  await expect(userData.favourites.add(createMark(1))).rejects.toThrow(path);

  expect(disk.readText(path)).toBe(NEWER_TEXT);
});

test('a damaged place record keeps its favourite', async () => {
  const {app, disk} = await saveFavourite();
  disk.writeText('user/places/en-1.json', TRUNCATED_TEXT);

  const {userData} = await app.restart();

  expect(await userData.getPlace(createEntry(1))).toBeNull();
  expect(getMarkedPageIds(userData.favourites.getAll())).toEqual([1]);
});

test('a phone restored from a cloud backup has its saved places', async () => {
  const {disk} = await saveFavourite();
  disk.dropDownloads();

  const {userData} = await startUserData(createFakeServices({disk}));

  expect(await userData.getPlace(createEntry(1))).toEqual(createPlace());
});
