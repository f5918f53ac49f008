import {createEmitter} from '../createEmitter';
import type {PhotoStore} from '../photos/types';
import type {FileSystem} from '../platform/storage';
import type {Services} from '../Services';
import type {UserDataContext} from './context';
import {createDocuments, DOCUMENT_DIRECTORY} from './createDocuments';
import {createHeldPlaces} from './createHeldPlaces';
import {createItineraryList} from './createItineraryList';
import {createMarkList} from './createMarkList';
import {createMerger, getSavedItems} from './createMerger';
import {createTaskTracker} from './createTaskTracker';
import type {DataProblem, PlaceLoader, UserData} from './types';

export type {UserData} from './types';

const LIST_DIRECTORIES = [
  'user',
  'user/favourites',
  'user/visits',
  DOCUMENT_DIRECTORY,
] as const;

interface UserDataOptions {
  services: Pick<Services, 'files' | 'lifecycle' | 'network'>;
  photos: PhotoStore;
}

async function hasQuarantinedFile(files: FileSystem): Promise<boolean> {
  const listings = await Promise.all(
    LIST_DIRECTORIES.map(directory => files.listDirectory(directory)),
  );
  return listings.flat().some(entry => entry.name.includes('.corrupt-'));
}

export function createUserData({services, photos}: UserDataOptions): UserData {
  const changes = createEmitter();
  const tasks = createTaskTracker();
  const heldPlaces = createHeldPlaces(services, photos, tasks);
  let problem: DataProblem | null = null;
  let areListsLoaded = false;

  const context: UserDataContext = {
    files: services.files,
    tasks,
    heldPlaces,
    notifyChange: changes.emit,
    reportProblem(newProblem) {
      problem = problem === 'unreadable' ? problem : newProblem;
      changes.emit();
    },
  };
  const lists = {
    favourites: createMarkList(context, 'favourites'),
    visits: createMarkList(context, 'visits'),
    itineraries: createItineraryList(context),
  };
  const merger = createMerger(context, lists);
  const documents = createDocuments(context, scheduleCleanup);

  /** An unread file may hold any place, so nothing is removed while there is one. */
  async function removeUnheldPlaces(): Promise<void> {
    if (
      areListsLoaded &&
      (await documents.areAllLoaded()) &&
      !(await hasQuarantinedFile(services.files)) &&
      problem === null
    ) {
      await heldPlaces.removeUnheld();
    }
  }

  function scheduleCleanup(): void {
    // A failed cleanup only leaves files for the next launch.
    tasks.run(removeUnheldPlaces).catch(() => undefined);
  }

  async function loadLists(loadPlace: PlaceLoader): Promise<void> {
    await Promise.all(Object.values(lists).map(list => list.load()));
    // After a failure the journal stays, and the next launch tries again.
    await merger.resumeMerge().catch(() => undefined);
    areListsLoaded = true;
    scheduleCleanup();
    heldPlaces.startCompletion(loadPlace);
  }

  return {
    ...lists,
    start: loadPlace => tasks.run(() => loadLists(loadPlace)),
    stop: tasks.stop,
    getItems: () => getSavedItems(lists),
    openDocument: documents.open,
    getPlace: heldPlaces.getPlace,
    merge: items => tasks.run(() => merger.merge(items)),
    getProblem: () => problem,
    subscribe: changes.subscribe,
  };
}
