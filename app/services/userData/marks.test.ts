import {createPlace} from '../../../test/fixtures/createPlace';
import {
  createMark,
  createSavedItems,
  getMarkedPageIds,
  MARK_TIME,
} from '../../../test/fixtures/createSavedItems';
import {startUserData} from '../../../test/userData/startUserData';

const LONG_SUMMARY = 'A long summary. '.repeat(44);

function createLongMarks(count) {
  return Array.from({length: count}, (_, index) => ({
    place: createPlace({pageId: index + 1, summary: LONG_SUMMARY}),
    markedAt: MARK_TIME,
  }));
}

test('a mark survives a restart', async () => {
  const app = await startUserData();
  await app.userData.favourites.add(createMark(1));

  const {userData} = await app.restart();

  expect(getMarkedPageIds(userData.favourites.getAll())).toEqual([1]);
});

test('a mark shows before it is on disk', async () => {
  const {userData} = await startUserData();

  const save = userData.visits.add(createMark(1));

  expect(getMarkedPageIds(userData.visits.getAll())).toEqual([1]);
  await save;
});

test('removing a visit keeps the favourite', async () => {
  const app = await startUserData();
  await app.userData.favourites.add(createMark(1));
  await app.userData.visits.add(createMark(1));
  await app.userData.visits.remove(createPlace());

  const {userData} = await app.restart();

  expect(userData.visits.getAll()).toEqual([]);
  expect(getMarkedPageIds(userData.favourites.getAll())).toEqual([1]);
});

test('a mark matches the article in another language', async () => {
  const {userData} = await startUserData();
  await userData.favourites.add(createMark(1));

  await userData.favourites.remove(
    createPlace({lang: 'es', pageId: 77, wikidataId: 'Q1'}),
  );

  expect(userData.favourites.getAll()).toEqual([]);
});

test('marks are listed newest first, also after a restart', async () => {
  const app = await startUserData();
  await app.userData.visits.add(createMark(1, '2027-01-02T00:00:00.000Z'));
  await app.userData.visits.add(createMark(2, '2027-01-03T00:00:00.000Z'));
  await app.userData.visits.add(createMark(3, '2027-01-01T00:00:00.000Z'));
  const visits = app.userData.visits.getAll();

  const {userData} = await app.restart();

  expect(visits.map(visit => visit.place.pageId)).toEqual([2, 1, 3]);
  expect(userData.visits.getAll()).toEqual(visits);
});

test('the last of several overlapping toggles wins', async () => {
  const app = await startUserData();
  const {favourites} = app.userData;
  await Promise.all([
    favourites.add(createMark(1)),
    favourites.remove(createPlace()),
    favourites.add(createMark(1)),
  ]);

  const {userData} = await app.restart();

  expect(getMarkedPageIds(userData.favourites.getAll())).toEqual([1]);
});

test('a failed addition is reverted', async () => {
  const {userData, fake} = await startUserData();
  fake.disk.setFreeBytes(0);

  await expect(userData.favourites.add(createMark(1))).rejects.toThrow();

  expect(userData.favourites.getAll()).toEqual([]);
});

test('a failed removal is reverted with the original date', async () => {
  const {userData, fake} = await startUserData();
  await userData.visits.add(createMark(1));
  fake.disk.setFreeBytes(0);

  await expect(userData.visits.remove(createPlace())).rejects.toThrow();

  expect(userData.visits.getMark(createPlace())?.markedAt).toBe(MARK_TIME);
});

test('stop lets a running save finish', async () => {
  const app = await startUserData();
  const save = app.userData.favourites.add(createMark(1));

  const {userData} = await app.restart();

  await save;
  expect(getMarkedPageIds(userData.favourites.getAll())).toEqual([1]);
});

test('a save after stop writes nothing', async () => {
  const {userData, fake} = await startUserData();
  await userData.stop();

  await expect(userData.favourites.add(createMark(1))).rejects.toThrow();

  expect(fake.disk.listFilePaths()).toEqual([]);
});

test('a toggle writes under a fiftieth of the bytes of all saved places', async () => {
  const {userData, fake} = await startUserData();
  const favourites = createLongMarks(1000);
  await userData.merge(createSavedItems({favourites}));
  fake.disk.bytesWritten = 0;

  await userData.favourites.add(createMark(5000));

  expect(fake.disk.bytesWritten * 50).toBeLessThan(
    JSON.stringify(favourites).length,
  );
});

test('start-up reads no summary', async () => {
  const app = await startUserData();
  await app.userData.merge(createSavedItems({visits: createLongMarks(50)}));
  await app.userData.stop();
  const readPaths = [];
  app.fake.disk.injectFault = ({name, target}) => {
    if (name === 'files.readText') {
      readPaths.push(target);
    }
  };

  await (await app.restart()).userData.stop();

  expect(readPaths).toContain('user/itineraries.json');
  expect(readPaths.filter(path => path.includes('/places/'))).toEqual([]);
});
