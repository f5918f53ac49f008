import {createEmitter} from '../createEmitter';
import type {PhotoStore} from '../photos/types';
import type {Services} from '../Services';
import type {UserDataContext} from './context';
import {createDocuments} from './createDocuments';
import {createHeldPlaces} from './createHeldPlaces';
import {createItineraryList} from './createItineraryList';
import {createMarkList} from './createMarkList';
import {createMerger, getSavedItems} from './createMerger';
import {createProblemLog} from './createProblemLog';
import {createTaskTracker} from './createTaskTracker';
import type {PlaceLoader, UserData} from './types';

export type {UserData} from './types';

interface UserDataOptions {
  services: Pick<Services, 'files' | 'lifecycle' | 'network'>;
  photos: PhotoStore;
}

export function createUserData({services, photos}: UserDataOptions): UserData {
  const changes = createEmitter();
  const tasks = createTaskTracker();
  const heldPlaces = createHeldPlaces(services, photos, tasks);
  const problems = createProblemLog(services.files, changes.emit);
  let areListsLoaded = false;

  const context: UserDataContext = {
    files: services.files,
    tasks,
    heldPlaces,
    notifyChange: changes.emit,
    reportProblem: problems.report,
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
      (await problems.isEverythingReadable())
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
    // Neither failure prevents the launch, and the next launch repeats both steps.
    await merger.resumeMerge().catch(() => undefined);
    await problems.load().catch(() => undefined);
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
    updateSummary: place => tasks.run(() => heldPlaces.updateSummary(place)),
    merge: items => tasks.run(() => merger.merge(items)),
    getProblem: problems.getProblem,
    dismissProblem: () => tasks.run(problems.dismiss),
    subscribe: changes.subscribe,
  };
}
