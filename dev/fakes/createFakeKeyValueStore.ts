import type {KeyValueStore} from '../../app/services/platform/storage';
import type {FakeProcess} from './FakeProcess';

/** Each write is atomic, as in SQLite. */
export function createFakeKeyValueStore(
  appProcess: FakeProcess,
): KeyValueStore {
  const {disk} = appProcess;
  const {keyValues} = disk.tables;
  return {
    getItem: key =>
      appProcess.runOperation(
        {name: 'keyValueStore.getItem', target: key},
        () => keyValues.get(key) ?? null,
      ),
    setItem: (key, value) =>
      appProcess.runOperation(
        {name: 'keyValueStore.setItem', target: key},
        () => {
          if (value.length > disk.getFreeBytes()) {
            throw new Error(`ENOSPC: no space left on device for key ${key}`);
          }
          keyValues.set(key, value);
        },
      ),
    clear: () =>
      appProcess.runOperation({name: 'keyValueStore.clear', target: ''}, () =>
        keyValues.clear(),
      ),
  };
}
