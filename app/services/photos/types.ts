import type {PlaceEntry} from '../../domain/place/types';
import type {RequestOptions} from '../api/types';
import type {StoragePath, StorageRoot} from '../platform/storage';

/** Photo files under each storage root. Only the `cache` root is evicted. */
export interface PhotoStore {
  /** Returns the URI if an earlier call located the file, without any I/O. */
  getKnownUri(photoKey: string): string | null;
  /**
   * Resolves to the URI of a local copy from any root, downloading it into the
   * cache if there is none. Resolves to null if the photo is unobtainable.
   */
  loadThumbnail(
    place: PlaceEntry,
    signal?: AbortSignal,
  ): Promise<string | null>;
  /** Like `loadThumbnail`, for a Place's `imageUrl`. */
  loadImage(url: string, signal?: AbortSignal): Promise<string | null>;
  /**
   * Ensures that `root` holds the photo, copying from another root in
   * preference to downloading. Never stores a body that is not a complete image.
   */
  storePhoto(
    root: StorageRoot,
    url: string,
    options: RequestOptions,
  ): Promise<{path: StoragePath; sizeBytes: number}>;
  /** Maps each photoKey under `root` to its size in bytes. */
  listPhotos(root: StorageRoot): Promise<Map<string, number>>;
  removePhotos(root: StorageRoot, photoKeys: Iterable<string>): Promise<void>;
}
