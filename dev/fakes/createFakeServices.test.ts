import {flushEvents} from '../../test/contracts/flushEvents';
import {startFakes} from '../../test/support/startFakes';
import {createManualClock} from './clock/createManualClock';

const LOOPBACK_URL = 'http://127.0.0.1/';

describe('airplane mode', () => {
  it('lets no request leave', async () => {
    const fetch = jest.fn();
    const {services} = startFakes({fetch, device: {isAirplaneMode: true}});
    await expect(services.http.get(LOOPBACK_URL)).rejects.toMatchObject({
      code: 'ERR_NETWORK',
    });
    expect(fetch).not.toHaveBeenCalled();
  });

  it('breaks a request in flight', async () => {
    const {services, device} = startFakes({
      fetch: (_url, {signal}) =>
        new Promise((_resolve, reject) => {
          signal?.addEventListener('abort', reject);
          device.setState({isAirplaneMode: true});
        }),
    });
    await expect(services.http.get(LOOPBACK_URL)).rejects.toMatchObject({
      code: 'ERR_NETWORK',
    });
  });
});

describe('a full disk', () => {
  it('rejects a write and leaves the file truncated', async () => {
    const {services, disk} = startFakes();
    disk.setFreeBytes(3);
    await expect(services.files.writeText('user/a', 'abcdef')).rejects.toThrow(
      'ENOSPC',
    );
    expect(disk.readText('user/a')).toBe('abc');
  });

  it('truncates a download without an error', async () => {
    const {services, disk} = startFakes({
      fetch: async () => new Response('abcdef'),
    });
    disk.setFreeBytes(2);
    await services.files.download({
      url: LOOPBACK_URL,
      headers: {},
      path: 'cache/a',
      signal: new AbortController().signal,
    });
    expect(disk.readText('cache/a')).toBe('ab');
  });
});

describe('a kill', () => {
  it('tears the write in flight', async () => {
    const {services, disk, whenKilled} = startFakes();
    disk.injectFault = () => 'kill';
    void services.files.writeText('user/a', 'abcdef');
    await whenKilled;
    expect(disk.readText('user/a')).toBe('abc');
  });

  it('leaves later operations unperformed and unsettled', async () => {
    const {services, disk, kill} = startFakes();
    const onSettled = jest.fn();
    kill();
    void services.files.writeText('user/a', 'abc').finally(onSettled);
    await flushEvents();
    expect(onSettled).not.toHaveBeenCalled();
    expect(disk.listFilePaths()).toEqual([]);
  });

  it('cancels the timers of the app', () => {
    const clock = createManualClock();
    const {services, kill} = startFakes({clock});
    services.clock.startTimer(jest.fn(), 1000);
    kill();
    expect(clock.getPendingDelaysMs()).toEqual([]);
  });
});

it('defers a timer that falls due in the background', async () => {
  const clock = createManualClock();
  const {services, device} = startFakes({clock, device: {isForeground: false}});
  const callback = jest.fn();
  services.clock.startTimer(callback, 1000);
  await clock.advanceTime(5000);
  expect(callback).not.toHaveBeenCalled();
  device.setState({isForeground: true});
  expect(callback).toHaveBeenCalledTimes(1);
});

it('delivers a notification that falls due while the app is closed', async () => {
  const clock = createManualClock();
  const fake = startFakes({
    clock,
    device: {notificationsPermission: 'granted'},
  });
  const payload = {id: 'daily-1', title: 'Pantheon', body: 'Roman temple'};
  await fake.services.notifier.schedule(
    new Date(clock.getTimeMs() + 1000),
    payload,
  );
  fake.kill();
  await clock.advanceTime(1000);
  expect(fake.restart().getDeliveredNotifications()).toMatchObject([{payload}]);
});

it('invalidates a URI when the data directory moves', () => {
  const {services, disk} = startFakes();
  disk.writeText('user/a.jpg', 'photo');
  const uri = services.files.getUri('user/a.jpg');
  disk.moveDataDirectory();
  expect(disk.readUri(uri)).toBeNull();
  expect(disk.readUri(services.files.getUri('user/a.jpg'))).not.toBeNull();
});
