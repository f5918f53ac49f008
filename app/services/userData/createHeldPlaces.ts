import type {Place, PlaceEntry} from '../../domain/place/types';
import {isFullPlace} from '../../domain/saved/marks';
import {createSerialQueue} from '../createSerialQueue';
import type {PhotoStore} from '../photos/types';
import type {Services} from '../Services';
import {createPlaceCompleter} from './createPlaceCompleter';
import {createPlaceCopies, getCopyName} from './createPlaceCopies';
import type {TaskTracker} from './createTaskTracker';
import {mapInBatches} from './mapInBatches';
import type {PlaceLoader} from './types';

/** A place stays held until the app ends, so that Undo finds its files. */
export interface HeldPlaces {
  startCompletion(loadPlace: PlaceLoader): void;
  /** For places that a stored list or document already refers to. */
  register(entries: readonly PlaceEntry[]): void;
  /** Saves each full record among `places`, and starts to complete all of them. */
  hold(places: readonly PlaceEntry[]): Promise<void>;
  /** Like `hold`, for thousands of places: they are completed one at a time. */
  holdMany(places: readonly PlaceEntry[]): Promise<void>;
  getPlace(entry: PlaceEntry): Promise<Place | null>;
  updateSummary(place: Place): Promise<void>;
  /** Call it only when every list and document has registered its places. */
  removeUnheld(): Promise<void>;
}

export function createHeldPlaces(
  services: Pick<Services, 'files' | 'lifecycle' | 'network'>,
  photos: PhotoStore,
  tasks: TaskTracker,
): HeldPlaces {
  const copies = createPlaceCopies(services.files);
  const heldEntries = new Map<string, PlaceEntry>();
  const heldPhotoKeys = new Set<string | null>();
  const savedNames = new Set<string>();
  // Orders saves and removals, so that a removal never follows a newer save.
  const enqueue = createSerialQueue();
  const completer = createPlaceCompleter({
    services,
    photos,
    copies,
    tasks,
    getHeldEntries: () => [...heldEntries.values()],
  });

  function registerEntries(entries: readonly PlaceEntry[]): void {
    for (const entry of entries) {
      heldEntries.set(getCopyName(entry), entry);
      heldPhotoKeys.add(entry.photoKey);
    }
  }

  async function saveCopies(places: readonly PlaceEntry[]): Promise<void> {
    const records = new Map(
      places.filter(isFullPlace).map(place => [getCopyName(place), place]),
    );
    await mapInBatches([...records], async ([name, place]) => {
      if (!savedNames.has(name)) {
        await copies.add(place);
        savedNames.add(name);
      }
    });
    registerEntries(places);
  }

  async function removeUnheldCopies(): Promise<void> {
    for (const name of await copies.listNames()) {
      if (!heldEntries.has(name)) {
        const photoKey = (await copies.read(name))?.photoKey;
        if (photoKey && !heldPhotoKeys.has(photoKey)) {
          await photos.removePhotos('user', [photoKey]);
        }
        await copies.remove(name);
      }
    }
  }

  return {
    startCompletion: completer.start,
    register(entries) {
      registerEntries(entries);
      completer.completeBacklog();
    },
    async hold(places) {
      await enqueue(() => saveCopies(places));
      places.forEach(completer.completeNow);
    },
    async holdMany(places) {
      await enqueue(() => saveCopies(places));
      completer.completeBacklog();
    },
    getPlace: entry => tasks.run(() => copies.read(getCopyName(entry))),
    updateSummary: place => enqueue(() => copies.updateSummary(place)),
    removeUnheld: () => enqueue(removeUnheldCopies),
  };
}
