import {getPlaceIdentity} from '../../domain/place/identity';
import type {PlaceEntry} from '../../domain/place/types';
import {
  compactMark,
  compareNewestFirst,
  getMarkIdentity,
  insertMark,
} from '../../domain/saved/marks';
import type {Mark, MarkKind} from '../../domain/saved/types';
import {createSerialQueue} from '../createSerialQueue';
import type {UserDataContext} from './context';
import {createMarkShards} from './createMarkShards';
import type {MarkList} from './types';

export interface StoredMarkList extends MarkList {
  load(): Promise<void>;
  /** `newMarks` are compact, and their places are held. They show once on disk. */
  addAll(newMarks: readonly Mark[]): Promise<void>;
}

export function createMarkList(
  context: UserDataContext,
  kind: MarkKind,
): StoredMarkList {
  const {tasks, heldPlaces, notifyChange} = context;
  const shards = createMarkShards(context, kind);
  const enqueue = createSerialQueue();
  /** The latest change of each identity that is shown but not on disk yet. */
  const pendingChanges = new Map<string, symbol>();
  let marks: readonly Mark[] = [];

  function showMark(identity: string, mark: Mark | null): void {
    const others = marks.filter(other => getMarkIdentity(other) !== identity);
    marks = mark ? insertMark(others, mark) : others;
    notifyChange();
  }

  function showAdditionalMarks(additionalMarks: readonly Mark[]): void {
    const shownIdentities = new Set(marks.map(getMarkIdentity));
    marks = additionalMarks
      .filter(mark => !shownIdentities.has(getMarkIdentity(mark)))
      .concat(marks)
      .sort(compareNewestFirst);
    notifyChange();
  }

  async function changeMark(
    place: PlaceEntry,
    mark: Mark | null,
  ): Promise<void> {
    const identity = getPlaceIdentity(place);
    const change = Symbol(identity);
    pendingChanges.set(identity, change);
    showMark(identity, mark);
    try {
      await enqueue(async () => {
        await heldPlaces.hold(mark ? [place] : []);
        await shards.write(new Map([[identity, mark]]));
      });
    } catch (error) {
      if (pendingChanges.get(identity) === change) {
        showMark(identity, shards.getMark(identity));
      }
      throw error;
    } finally {
      if (pendingChanges.get(identity) === change) {
        pendingChanges.delete(identity);
      }
    }
  }

  return {
    load: () =>
      enqueue(async () => {
        const storedMarks = await shards.load();
        heldPlaces.register(storedMarks.map(mark => mark.place));
        showAdditionalMarks(storedMarks);
      }),
    getAll: () => marks,
    getMark(place) {
      const identity = getPlaceIdentity(place);
      return marks.find(mark => getMarkIdentity(mark) === identity) ?? null;
    },
    add: mark => tasks.run(() => changeMark(mark.place, compactMark(mark))),
    remove: place => tasks.run(() => changeMark(place, null)),
    addAll: newMarks =>
      enqueue(async () => {
        try {
          await shards.write(
            new Map(newMarks.map(mark => [getMarkIdentity(mark), mark])),
          );
        } finally {
          showAdditionalMarks(
            newMarks.filter(mark => shards.getMark(getMarkIdentity(mark))),
          );
        }
      }),
  };
}
