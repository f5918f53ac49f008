import type {RequestOptions} from '../api/types';
import {createLruCache} from '../createLruCache';
import type {StoragePath, StorageRoot} from '../platform/storage';
import type {StoredPlaces} from '../storage/types';
import {createCacheTrimmer} from './createCacheTrimmer';
import {createKeyedLock} from './createKeyedLock';
import {createPhotoWriter, type PhotoServices} from './createPhotoWriter';
import {getPhotoKey} from './getPhotoKey';
import {listPhotoFiles} from './listPhotoFiles';
import {getPhotoPath} from './photoPaths';
import type {PhotoStore} from './types';

interface StoredPhoto {
  path: StoragePath;
  sizeBytes: number;
}

const ROOTS: readonly StorageRoot[] = ['downloads', 'cache', 'user'];
const MAX_KNOWN_PATH_COUNT = 2000;

export function createPhotoStore({
  services,
  storedPlaces,
}: {
  services: PhotoServices;
  storedPlaces: Pick<StoredPlaces, 'getPlace'>;
}): PhotoStore {
  const {files} = services;
  const writer = createPhotoWriter(services);
  // A second request for a photo waits for the first, and then finds its file.
  const runLocked = createKeyedLock();
  const knownPaths = createLruCache<StoragePath>(MAX_KNOWN_PATH_COUNT);
  const recordCacheWrite = createCacheTrimmer(files, photoKey =>
    removePhoto('cache', photoKey),
  );

  async function removePhoto(
    root: StorageRoot,
    photoKey: string,
  ): Promise<void> {
    const path = getPhotoPath(root, photoKey);
    await files.remove(path);
    if (knownPaths.get(photoKey) === path) {
      knownPaths.delete(photoKey);
    }
  }

  /** Asks the file system every time, because the OS can clear the cache. */
  async function findPhoto(
    photoKey: string,
    roots: readonly StorageRoot[],
  ): Promise<StoredPhoto | null> {
    for (const root of roots) {
      const path = getPhotoPath(root, photoKey);
      const sizeBytes = await files.getSizeBytes(path);
      if (sizeBytes) {
        return {path, sizeBytes};
      }
      // A power loss can leave a renamed file empty.
      if (sizeBytes === 0) {
        await files.remove(path);
      }
    }
    return null;
  }

  function ensurePhoto(
    root: StorageRoot,
    photoKey: string,
    url: string,
    options: RequestOptions,
  ): Promise<StoredPhoto> {
    return runLocked(photoKey, options.signal, async () => {
      const path = getPhotoPath(root, photoKey);
      const otherRoots = ROOTS.filter(other => other !== root);
      const existing = await findPhoto(photoKey, [root, ...otherRoots]);
      if (existing?.path === path) {
        return existing;
      }
      const sizeBytes = existing
        ? await writer.copyPhoto(existing.path, path)
        : await writer.downloadPhoto(url, path, options);
      if (root === 'cache') {
        recordCacheWrite(sizeBytes);
      }
      return {path, sizeBytes};
    });
  }

  async function loadPhoto(
    photoKey: string,
    getUrl: () => Promise<string | null | undefined>,
    signal: AbortSignal | undefined,
  ): Promise<string | null> {
    async function downloadToCache(): Promise<StoredPhoto | null> {
      const url = await getUrl();
      return url
        ? ensurePhoto('cache', photoKey, url, {priority: 'user', signal})
        : null;
    }
    const photo = await findPhoto(photoKey, ROOTS)
      .then(existing => existing ?? downloadToCache())
      .catch(() => null);
    if (photo === null) {
      knownPaths.delete(photoKey);
      return null;
    }
    knownPaths.set(photoKey, photo.path);
    return files.getUri(photo.path);
  }

  return {
    getKnownUri(photoKey) {
      const path = knownPaths.get(photoKey);
      return path === undefined ? null : files.getUri(path);
    },
    async loadThumbnail(place, signal) {
      const getUrl = async () =>
        place.thumbUrl ?? (await storedPlaces.getPlace(place))?.thumbUrl;
      return place.photoKey === null
        ? null
        : loadPhoto(place.photoKey, getUrl, signal);
    },
    loadImage: (url, signal) =>
      loadPhoto(getPhotoKey(url), async () => url, signal),
    storePhoto: (root, url, options) =>
      ensurePhoto(root, getPhotoKey(url), url, options),
    async listPhotos(root) {
      const photoFiles = await listPhotoFiles(files, root);
      return new Map(photoFiles.map(file => [file.photoKey, file.sizeBytes]));
    },
    async removePhotos(root, photoKeys) {
      for (const photoKey of Array.from(photoKeys)) {
        await removePhoto(root, photoKey);
      }
    },
  };
}
