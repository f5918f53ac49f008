import type {FileSystem} from '../platform/storage';
import type {HeldPlaces} from './createHeldPlaces';
import type {TaskTracker} from './createTaskTracker';
import type {DataProblem} from './types';

/** What the lists and documents of one UserData share. */
export interface UserDataContext {
  files: FileSystem;
  tasks: TaskTracker;
  heldPlaces: HeldPlaces;
  reportProblem(problem: DataProblem): void;
  notifyChange(): void;
}
