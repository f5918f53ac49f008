import {waitFor} from '@testing-library/react-native';

import {TOWN_PLACE_TITLE, TOWN_REGION} from '../../test/daily/createWorld';
import {
  DAY_MS,
  startDailyPhone,
  WAIT_OPTIONS,
} from '../../test/daily/startDailyPhone';
import {addMark} from '../redux/savedSlice';
import {selectSelectedPlace} from '../redux/selectionSlice';
import {REQUEST_TIMEOUT_MS} from '../services/api/request/runWithTimeout';

const OFFLINE = {isAirplaneMode: true};

function getPendingTitles({fake}): string[] {
  return fake
    .getPendingNotifications()
    .map(({payload}) => payload.title.replace("Today's place: ", ''));
}

test('online picks are distinct places with photos', async () => {
  const phone = await startDailyPhone();

  expect(new Set(getPendingTitles(phone)).size).toBe(15);
  expect(phone.getPicks().filter(pick => !pick.place.photoKey)).toEqual([]);
});

test('offline picks come from stored regions', async () => {
  const phone = await startDailyPhone({
    regions: [TOWN_REGION],
    device: OFFLINE,
  });

  expect(getPendingTitles(phone)).toEqual(Array(15).fill(TOWN_PLACE_TITLE));
});

test('offline without a region there is no notification', async () => {
  const phone = await startDailyPhone({device: OFFLINE});

  expect(getPendingTitles(phone)).toEqual([]);
});

test('stored regions stand in when Wikipedia refuses', async () => {
  const phone = await startDailyPhone({
    regions: [TOWN_REGION],
    settings: {notifyEnabled: false},
  });
  phone.server.setInterceptor(() => ({type: 'status', status: 403}));

  await phone.changeSettings({notifyEnabled: true});

  expect(getPendingTitles(phone)[0]).toBe(TOWN_PLACE_TITLE);
});

test('stored regions stand in after the first timeout', async () => {
  const phone = await startDailyPhone({
    regions: [TOWN_REGION],
    settings: {notifyEnabled: false},
  });
  phone.server.setInterceptor(() => {
    phone.clock.skipTime(REQUEST_TIMEOUT_MS);
    return {type: 'noResponse'};
  });

  await phone.changeSettings({notifyEnabled: true});

  expect(getPendingTitles(phone)[0]).toBe(TOWN_PLACE_TITLE);
  expect(phone.server.requests).toHaveLength(1);
});

test('reconnecting replaces the offline picks after today', async () => {
  const phone = await startDailyPhone({
    regions: [TOWN_REGION],
    device: OFFLINE,
  });

  await phone.changeDevice({isAirplaneMode: false});

  expect(getPendingTitles(phone).lastIndexOf(TOWN_PLACE_TITLE)).toBe(0);
});

test('a pending pick that the user has seen is replaced', async () => {
  const phone = await startDailyPhone();
  const {place} = phone.getPicks()[3];

  await phone.session.store.dispatch(addMark('visits', place));
  await phone.waitForSync();

  expect(getPendingTitles(phone)).toHaveLength(15);
  expect(getPendingTitles(phone)).not.toContain(place.title);
});

test('a seen pick without a replacement is cancelled', async () => {
  const phone = await startDailyPhone({
    regions: [TOWN_REGION],
    device: OFFLINE,
  });

  await phone.session.store.dispatch(
    addMark('visits', phone.getPicks()[0].place),
  );
  await phone.waitForSync();

  expect(getPendingTitles(phone)).toEqual([]);
});

test.each([
  ['the setting is off', {settings: {notifyEnabled: false}}],
  ['the permission is missing', {device: {notificationsPermission: 'blocked'}}],
])('requests nothing while %s', async (_, options) => {
  const phone = await startDailyPhone(options);

  expect(phone.server.requests).toEqual([]);
});

test('background requests use the download priority', async () => {
  const phone = await startDailyPhone({settings: {notifyEnabled: false}});
  const fetchRandomPlaces = jest.spyOn(
    phone.session.runtime.onlinePlaces,
    'fetchRandomPlaces',
  );

  await phone.changeSettings({notifyEnabled: true});

  expect(fetchRandomPlaces.mock.calls.map(call => call[2].priority)).toEqual([
    'download',
  ]);
});

test('a month-old notification opens its place from a cold start offline', async () => {
  const phone = await startDailyPhone();
  const {pageId} = phone.getPicks()[0];
  await phone.restart(() => phone.clock.skipTime(30 * DAY_MS));

  await phone.restart(fake => {
    fake.device.setState(OFFLINE);
    fake.tapNotification('daily-2027-01-11');
  });

  const place = selectSelectedPlace(phone.session.store.getState());
  expect(place.pageId).toBe(pageId);
  expect(
    (await phone.session.runtime.userData.getPlace(place)).summary,
  ).toMatch(/^The story of/);
});

test('the thumbnails of pending picks are kept with the user data', async () => {
  const phone = await startDailyPhone();

  await waitFor(
    async () =>
      expect((await phone.session.runtime.photos.listPhotos('user')).size).toBe(
        15,
      ),
    WAIT_OPTIONS,
  );
});
