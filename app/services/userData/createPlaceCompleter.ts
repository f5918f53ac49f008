import type {Place, PlaceEntry} from '../../domain/place/types';
import {combineSubscriptions} from '../combineSubscriptions';
import {createSerialQueue} from '../createSerialQueue';
import type {PhotoStore} from '../photos/types';
import type {Services} from '../Services';
import {getCopyName, type PlaceCopies} from './createPlaceCopies';
import type {TaskTracker} from './createTaskTracker';
import type {PlaceLoader} from './types';

/** Obtains the full record and the thumbnail of held places, in the background. */
interface PlaceCompleter {
  /** Runs `completeBacklog` now, on each reconnect and on each return to the foreground. */
  start(loadPlace: PlaceLoader): void;
  /** Does not wait for the backlog, so that the place's region can be deleted next. */
  completeNow(entry: PlaceEntry): void;
  /** Completes the held places that lack a file, one at a time. */
  completeBacklog(): void;
}

interface PlaceCompleterOptions {
  services: Pick<Services, 'lifecycle' | 'network'>;
  photos: PhotoStore;
  copies: PlaceCopies;
  tasks: TaskTracker;
  getHeldEntries(): PlaceEntry[];
}

export function createPlaceCompleter({
  services: {lifecycle, network},
  photos,
  copies,
  tasks,
  getHeldEntries,
}: PlaceCompleterOptions): PlaceCompleter {
  const {signal} = tasks;
  const enqueuePass = createSerialQueue();
  /** Attempts that are running or have succeeded, by copy name. */
  const attempts = new Map<string, Promise<boolean>>();
  let placeLoader: PlaceLoader | null = null;
  let isPassQueued = false;

  async function ensureCopy(
    entry: PlaceEntry,
    loadPlace: PlaceLoader,
  ): Promise<Place | null> {
    const copy = await tasks.run(() => copies.read(getCopyName(entry)));
    if (copy) {
      return copy;
    }
    const place = await loadPlace(entry, signal);
    if (place) {
      await tasks.run(() => copies.add(place));
    }
    return place;
  }

  async function storeThumbnail({thumbUrl}: PlaceEntry): Promise<void> {
    if (thumbUrl) {
      await tasks.run(() =>
        photos.storePhoto('user', thumbUrl, {priority: 'download', signal}),
      );
    }
  }

  async function completePlace(
    entry: PlaceEntry,
    loadPlace: PlaceLoader,
  ): Promise<void> {
    try {
      await storeThumbnail((await ensureCopy(entry, loadPlace)) ?? entry);
    } finally {
      // Lists show the entry's photo, which can predate that of the record.
      await storeThumbnail(entry);
    }
  }

  /** Resolves to false after a failure; a later pass then tries again. */
  async function attemptCompletion(entry: PlaceEntry): Promise<boolean> {
    if (placeLoader === null) {
      return false;
    }
    const name = getCopyName(entry);
    const attempt =
      attempts.get(name) ??
      completePlace(entry, placeLoader).then(
        () => true,
        () => {
          attempts.delete(name);
          return false;
        },
      );
    attempts.set(name, attempt);
    return attempt;
  }

  async function runPass(): Promise<void> {
    isPassQueued = false;
    const copyNames = await tasks.run(copies.listNames);
    const photoKeys = await tasks.run(() => photos.listPhotos('user'));
    const incompleteEntries = getHeldEntries().filter(
      entry =>
        !copyNames.has(getCopyName(entry)) ||
        (entry.photoKey !== null && !photoKeys.has(entry.photoKey)),
    );
    for (const entry of incompleteEntries) {
      if (await attemptCompletion(entry)) {
        continue;
      }
      if (signal.aborted || !(await network.getState()).isConnected) {
        return;
      }
    }
  }

  function completeBacklog(): void {
    if (placeLoader !== null && !isPassQueued) {
      isPassQueued = true;
      // A pass that cannot list its directories is repeated by the next trigger.
      enqueuePass(runPass).catch(() => undefined);
    }
  }

  return {
    start(loadPlace) {
      placeLoader = loadPlace;
      const unsubscribe = combineSubscriptions(
        network.subscribe(state => state.isConnected && completeBacklog()),
        lifecycle.subscribe(isForeground => isForeground && completeBacklog()),
      );
      signal.addEventListener('abort', unsubscribe);
      completeBacklog();
    },
    completeNow(entry) {
      void attemptCompletion(entry);
    },
    completeBacklog,
  };
}
