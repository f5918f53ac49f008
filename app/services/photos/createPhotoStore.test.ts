import type {Fault} from '../../../dev/server/startFakeServer';
import {CENTER, startApi} from '../../../test/api/startApi';
import {AbortError} from '../timing';
import {MAX_PHOTO_CACHE_BYTES} from './createCacheTrimmer';
import {createPhotoStore} from './createPhotoStore';
import {getPhotoPath, PARTIAL_PHOTO_DIRECTORY} from './photoPaths';

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

async function startPhotoStore() {
  const api = await startApi([{photo: true}]);
  const [place] = await api.wikipedia.fetchPlaces(
    [{pageId: 1, lang: 'en', ...CENTER}],
    api.options,
  );
  api.server.clearRequests();
  const createStore = (services = api.fake.services) =>
    createPhotoStore({services, storedPlaces: {getPlace: async () => place}});
  const photos = createStore();
  return {
    ...api,
    disk: api.fake.disk,
    place,
    photoKey: place.photoKey!,
    photos,
    createStore,
    storeDownload: (signal?: AbortSignal) =>
      photos.storePhoto('downloads', place.thumbUrl!, {...api.options, signal}),
  };
}

describe('loadThumbnail', () => {
  test('downloads into the cache with the User-Agent', async () => {
    const {server, fake, disk, photos, place} = await startPhotoStore();
    const uri = await photos.loadThumbnail(place);
    expect(uri).toMatch(/\/cache\/.+\.jpg$/);
    expect(disk.readUri(uri!)).not.toBeNull();
    expect(server.requests[0].userAgent).toBe(fake.services.config.userAgent);
  });

  test('makes the URI known', async () => {
    const {photos, place, photoKey} = await startPhotoStore();
    expect(photos.getKnownUri(photoKey)).toBeNull();
    const uri = await photos.loadThumbnail(place);
    expect(photos.getKnownUri(photoKey)).toBe(uri);
  });

  test('shares one request among concurrent callers', async () => {
    const {server, photos, place, storeDownload} = await startPhotoStore();
    await Promise.all([
      photos.loadThumbnail(place),
      photos.loadThumbnail(place),
      storeDownload(),
    ]);
    expect(server.requests).toHaveLength(1);
  });

  test('serves the second caller when the first aborts', async () => {
    const {server, photos, place} = await startPhotoStore();
    const controller = new AbortController();
    server.setInterceptor(() => controller.abort());
    const uris = await Promise.all([
      photos.loadThumbnail(place, controller.signal),
      photos.loadThumbnail(place),
    ]);
    expect(uris).toEqual([null, expect.stringMatching(/\.jpg$/)]);
  });

  test('reads the URL of an index entry from the stored place', async () => {
    const {photos, place} = await startPhotoStore();
    const uri = await photos.loadThumbnail({...place, thumbUrl: undefined});
    expect(uri).not.toBeNull();
  });

  test('sends no request in airplane mode', async () => {
    const {server, fake, photos, place} = await startPhotoStore();
    fake.device.setState({isAirplaneMode: true});
    expect(await photos.loadThumbnail(place)).toBeNull();
    expect(server.requests).toEqual([]);
  });

  test('finds a downloaded photo without listing a directory', async () => {
    const {disk, photos, place, storeDownload} = await startPhotoStore();
    const {path} = await storeDownload();
    const operationNames: string[] = [];
    disk.injectFault = ({name}) => {
      operationNames.push(name);
    };
    expect(await photos.loadThumbnail(place)).toBe(disk.getUri(path));
    expect(operationNames).toEqual(['files.getSizeBytes']);
  });

  test('downloads again after the OS clears the cache', async () => {
    const {disk, photos, place} = await startPhotoStore();
    await photos.loadThumbnail(place);
    disk.clearCache();
    expect(disk.readUri((await photos.loadThumbnail(place))!)).not.toBeNull();
  });

  test('evicts the oldest photos from a full cache', async () => {
    const {disk, photos, place, photoKey} = await startPhotoStore();
    const bytes = new Uint8Array(MAX_PHOTO_CACHE_BYTES / 2);
    disk.putFile(getPhotoPath('cache', 'older'), bytes, 1);
    disk.putFile(getPhotoPath('cache', 'newer'), bytes, 2);
    await photos.loadThumbnail(place);
    await flushPromises();
    const cachedKeys = (await photos.listPhotos('cache')).keys();
    expect(new Set(cachedKeys)).toEqual(new Set([photoKey, 'newer']));
  });
});

describe('storePhoto', () => {
  test('copies a cached photo instead of downloading it', async () => {
    const {server, photos, place, photoKey, storeDownload} =
      await startPhotoStore();
    await photos.loadThumbnail(place);
    const {sizeBytes} = await storeDownload();
    expect(await photos.listPhotos('downloads')).toEqual(
      new Map([[photoKey, sizeBytes]]),
    );
    expect(server.requests).toHaveLength(1);
  });

  test('replaces an empty file', async () => {
    const {disk, photoKey, storeDownload} = await startPhotoStore();
    disk.writeText(getPhotoPath('downloads', photoKey), '');
    expect((await storeDownload()).sizeBytes).toBeGreaterThan(0);
  });

  test.each<[Fault, string]>([
    [{type: 'status', status: 404}, 'notFound'],
    [{type: 'status', status: 429}, 'rateLimited'],
    [{type: 'captivePortal'}, 'invalidReply'],
    [{type: 'truncatedBody'}, 'unreachable'],
  ])('stores nothing for %j and fails as %s', async (fault, kind) => {
    const {server, disk, storeDownload} = await startPhotoStore();
    server.setInterceptor(() => fault);
    await expect(storeDownload()).rejects.toMatchObject({kind});
    expect(disk.listFilePaths()).toEqual([]);
  });

  test('times out a stalled transfer and retries', async () => {
    const {server, clock, retryDelaysMs, storeDownload} =
      await startPhotoStore();
    server.setInterceptor(() => {
      server.setInterceptor(undefined);
      void clock.advanceTime(15_000);
      return {type: 'stalledBody'};
    });
    await storeDownload();
    expect(retryDelaysMs).toEqual([2000]);
  });

  test('reports a file that a full disk truncated', async () => {
    const {disk, storeDownload} = await startPhotoStore();
    disk.setFreeBytes(200);
    await expect(storeDownload()).rejects.toMatchObject({kind: 'diskFull'});
    expect(disk.listFilePaths()).toEqual([]);
  });

  test('leaves no file after an abort', async () => {
    const {server, disk, storeDownload} = await startPhotoStore();
    const controller = new AbortController();
    server.setInterceptor(() => controller.abort());
    await expect(storeDownload(controller.signal)).rejects.toThrow(AbortError);
    expect(disk.listFilePaths()).toEqual([]);
  });

  test('refuses a URL that is not http', async () => {
    const {photos, options} = await startPhotoStore();
    await expect(
      photos.storePhoto('user', 'file:///photo.jpg', options),
    ).rejects.toThrow('not http or https');
  });
});

test('removePhotos removes the file of one root and its known URI', async () => {
  const {disk, photos, place, photoKey, options, storeDownload} =
    await startPhotoStore();
  await storeDownload();
  await photos.loadThumbnail(place);
  const {path} = await photos.storePhoto('user', place.thumbUrl!, options);
  await photos.removePhotos('downloads', [photoKey]);
  expect(disk.listFilePaths()).toEqual([path]);
  expect(photos.getKnownUri(photoKey)).toBeNull();
});

test('removes partial files at start-up', async () => {
  const {fake, disk, createStore} = await startPhotoStore();
  disk.writeText(`${PARTIAL_PHOTO_DIRECTORY}/interrupted.part`, 'JFIF');
  createStore(fake.restart().services);
  await flushPromises();
  expect(disk.listFilePaths()).toEqual([]);
});
