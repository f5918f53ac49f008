import {waitFor} from '@testing-library/react-native';
import * as z from 'zod';

import {createScaledClock} from '../../../dev/fakes/clock/createScaledClock';
import {
  createDataset,
  startFakeServer,
} from '../../../dev/server/startFakeServer';
import {createPlace} from '../../../test/fixtures/createPlace';
import {
  createEntry,
  createMark,
  createSavedItinerary,
  MARK_TIME,
} from '../../../test/fixtures/createSavedItems';
import {startFakes} from '../../../test/support/startFakes';
import {startUserData} from '../../../test/userData/startUserData';
import {placeEntrySchema} from '../../domain/place/placeSchema';
import {getPhotoKey} from '../photos/getPhotoKey';

const PICKS = {
  name: 'picks',
  schema: z.array(placeEntrySchema),
  getPlaces: places => places,
};

let server;
let photoPlace;
let fake;

beforeAll(async () => {
  server = await startFakeServer({
    dataset: createDataset({
      places: [{title: 'Place 1', lat: 48.1, lon: 11.5, photo: true}],
    }),
  });
  const thumbUrl = `${server.url}/media/thumb/Photo_en_1.jpg/330px-Photo_en_1.jpg`;
  photoPlace = createPlace({thumbUrl, photoKey: getPhotoKey(thumbUrl)});
});
afterAll(() => server.close());

beforeEach(() => {
  fake = startFakes({server, clock: createScaledClock(1000)});
});

function listPhotoPaths() {
  return fake.disk.listFilePaths('user/photos');
}

async function waitForPhoto() {
  await waitFor(() => expect(listPhotoPaths()).toHaveLength(1));
}

/** Returns an app in which the place with a photo was saved and then removed. */
async function releasePhotoPlace() {
  const app = await startUserData(fake);
  await app.userData.favourites.add({place: photoPlace, markedAt: MARK_TIME});
  await waitForPhoto();
  await app.userData.favourites.remove(photoPlace);
  return app;
}

test('a favourite keeps its summary', async () => {
  const app = await startUserData(fake);
  await app.userData.favourites.add(createMark(1));

  const {userData} = await app.restart();

  expect(await userData.getPlace(createEntry(1))).toEqual(createPlace());
});

test('a place that was marked without its summary is completed', async () => {
  const {userData} = await startUserData(fake, async () => photoPlace);

  await userData.visits.add({place: createEntry(1), markedAt: MARK_TIME});

  await waitForPhoto();
  expect(await userData.getPlace(createEntry(1))).toEqual(photoPlace);
});

test('a photo that was unobtainable offline is fetched on reconnect', async () => {
  fake.device.setState({isAirplaneMode: true});
  const app = await startUserData(fake);
  await app.userData.favourites.add({place: photoPlace, markedAt: MARK_TIME});
  fake = (await app.restart()).fake;
  expect(listPhotoPaths()).toEqual([]);

  fake.device.setState({isAirplaneMode: false});

  await waitForPhoto();
});

test('the stops of an itinerary are held', async () => {
  const app = await startUserData(fake);
  const places = [createPlace({pageId: 1}), createPlace({pageId: 2})];
  await app.userData.itineraries.save(createSavedItinerary(places));

  const {userData} = await (await app.restart()).restart();

  expect(await userData.getPlace(createEntry(2))).toEqual(places[1]);
});

test('a document survives a restart', async () => {
  const app = await startUserData(fake);
  await app.userData.openDocument(PICKS).save([createEntry(1)]);

  const {userData} = await app.restart();

  expect(await userData.openDocument(PICKS).load()).toEqual([createEntry(1)]);
});

test('a removed place keeps its record until the app ends, for Undo', async () => {
  const {userData} = await releasePhotoPlace();

  expect(await userData.getPlace(photoPlace)).toEqual(photoPlace);
});

test('the next launch removes the files of a place that nothing holds', async () => {
  const app = await releasePhotoPlace();

  await (await app.restart()).userData.stop();

  expect(listPhotoPaths()).toEqual([]);
  expect(fake.disk.listFilePaths('user/places')).toEqual([]);
});

test('a photo stays while another place uses it', async () => {
  const app = await releasePhotoPlace();
  const place = {...photoPlace, pageId: 2, wikidataId: 'Q2'};
  await app.userData.visits.add({place, markedAt: MARK_TIME});
  fake.device.setState({isAirplaneMode: true});
  fake.disk.clearCache();

  await (await app.restart()).userData.stop();

  expect(listPhotoPaths()).toHaveLength(1);
});

test('no photo is removed before every document has loaded', async () => {
  const app = await releasePhotoPlace();
  await app.userData.openDocument(PICKS).save([photoPlace]);

  await (await app.restart()).userData.stop();

  expect(listPhotoPaths()).toHaveLength(1);
});

test('no photo is removed while a document is quarantined', async () => {
  const app = await releasePhotoPlace();
  fake.disk.writeText('user/itineraries.json', '{"version":1,"da');

  await (await (await app.restart()).restart()).userData.stop();

  expect(listPhotoPaths()).toHaveLength(1);
});
