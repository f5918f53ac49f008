import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

import type {SavedItems} from '../../app/domain/saved/types';
import {getItemPlaces} from '../../app/domain/saved/savedItems';
import {getPhotoKey} from '../../app/services/photos/getPhotoKey';
import {getPhotoPath} from '../../app/services/photos/photoPaths';
import type {UserData} from '../../app/services/userData/types';
import type {FakeServices} from '../../dev/fakes/createFakeServices';
import {createDataset, startFakeServer} from '../../dev/server/startFakeServer';
import {createPlace} from '../fixtures/createPlace';
import {
  createMark,
  createSavedItems,
  createSavedItinerary,
  getMarkedPageIds,
  MARK_TIME,
} from '../fixtures/createSavedItems';
import {startUserData} from '../userData/startUserData';
import {sweepCrashPoints} from './support/sweepCrashPoints';

function createMarks(firstPageId: number, count: number) {
  return Array.from({length: count}, (_, index) =>
    createMark(firstPageId + index),
  );
}

// Enough marks that most shards already have a file to replace.
const OLD_ITEMS = createSavedItems({
  favourites: createMarks(1, 40),
  visits: createMarks(1, 40),
});

function summarizeItems({favourites, visits, itineraries}: SavedItems) {
  return {
    favourites: getMarkedPageIds(favourites),
    visits: getMarkedPageIds(visits),
    itineraries: itineraries.map(itinerary => itinerary.id),
  };
}

/**
 * Kills the app at every operation of `change`. After a restart the lists must
 * be the old ones or the new ones, the new ones if `change` had resolved, and
 * every listed place must have its record.
 */
async function sweepChange(
  change: (userData: UserData) => Promise<unknown>,
): Promise<number> {
  const {userData, fake} = await startUserData();
  await userData.merge(OLD_ITEMS);
  const disk = fake.disk.clone();
  await change(userData);
  const oldSummary = summarizeItems(OLD_ITEMS);
  const newSummary = summarizeItems(userData.getItems());
  expect(newSummary).not.toEqual(oldSummary);
  let hasResolved = false;

  return sweepCrashPoints({
    disk,
    async run(crashingFake, armCrash) {
      hasResolved = false;
      const app = await startUserData(crashingFake);
      armCrash();
      await change(app.userData);
      hasResolved = true;
    },
    async verify(restartedFake) {
      const app = await startUserData(restartedFake);
      const items = app.userData.getItems();
      expect(
        hasResolved ? [newSummary] : [oldSummary, newSummary],
      ).toContainEqual(summarizeItems(items));
      expect(app.userData.getProblem()).toBeNull();
      expect(
        await Promise.all(getItemPlaces(items).map(app.userData.getPlace)),
      ).not.toContain(null);
    },
  });
}

test.each(['favourites', 'visits'] as const)(
  'a crash while adding to the %s leaves the old or the new list',
  async kind => {
    const count = await sweepChange(data => data[kind].add(createMark(100)));

    expect(count).toBeGreaterThan(5);
  },
);

test.each(['favourites', 'visits'] as const)(
  'a crash while removing from the %s leaves the old or the new list',
  async kind => {
    const count = await sweepChange(data => data[kind].remove(createPlace()));

    expect(count).toBeGreaterThan(3);
  },
);

test('a crash during a restore leaves all old lists or all new lists', async () => {
  const stops = [createPlace({pageId: 200}), createPlace({pageId: 201})];
  const items = createSavedItems({
    favourites: createMarks(39, 5),
    visits: createMarks(100, 3),
    itineraries: [createSavedItinerary(stops)],
  });

  expect(await sweepChange(data => data.merge(items))).toBeGreaterThan(50);
});

test('a crash while a favourite gets its photo leaves the photo to the next launch', async () => {
  const server = await startFakeServer({
    dataset: createDataset({
      places: [{title: 'Place 1', lat: 48.1, lon: 11.5, photo: true}],
    }),
  });
  const thumbUrl = `${server.url}/media/thumb/Photo_en_1.jpg/330px-Photo_en_1.jpg`;
  const photoKey = getPhotoKey(thumbUrl);
  const place = createPlace({thumbUrl, photoKey});
  const photoBytes = new Uint8Array(
    await (await fetch(thumbUrl)).arrayBuffer(),
  );

  /** Resolves to null if the process is killed first. */
  async function waitForPhoto({disk, whenKilled}: FakeServices) {
    const uri = disk.getUri(getPhotoPath('user', photoKey));
    let isKilled = false;
    void whenKilled.then(() => (isKilled = true));
    while (!isKilled && disk.readUri(uri) === null) {
      await yieldToEventLoop();
    }
    return disk.readUri(uri);
  }

  await sweepCrashPoints({
    server,
    disk: (await startUserData()).fake.disk,
    async run(fake, armCrash) {
      const {userData} = await startUserData(fake);
      await userData.favourites.add({place, markedAt: MARK_TIME});
      armCrash();
      await waitForPhoto(fake);
    },
    async verify(fake) {
      await startUserData(fake);
      expect(await waitForPhoto(fake)).toEqual(photoBytes);
    },
  }).finally(server.close);
});
