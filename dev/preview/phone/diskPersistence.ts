import {clear, createStore, entries, promisifyRequest} from 'idb-keyval';

import type {FakeDisk} from '../../fakes/disk/FakeDisk';

const SAVE_DELAY_MS = 50;

interface DiskPersistence {
  /** Resolves once every change so far is in IndexedDB. */
  saveChanges(): Promise<void>;
  eraseAll(): Promise<void>;
}

/** Loads `disk` from IndexedDB, then saves its changes in atomic batches. */
export async function persistDisk(
  disk: FakeDisk,
  databaseName: string,
): Promise<DiskPersistence> {
  const store = createStore(databaseName, 'rows');
  const tables = disk.getTablesByName();
  const rows = await entries<[string, string], unknown>(store);
  rows.forEach(([[name, key], value]) => tables.get(name)?.set(key, value));

  let changedRows: Array<[tableName: string, key: string]> = [];

  function saveChanges(): Promise<void> {
    return store('readwrite', objectStore => {
      for (const [name, key] of changedRows) {
        const value = tables.get(name)?.get(key);
        if (value === undefined) {
          objectStore.delete([name, key]);
        } else {
          objectStore.put(value, [name, key]);
        }
      }
      changedRows = [];
      return promisifyRequest(objectStore.transaction);
    });
  }

  tables.forEach((table, name) =>
    table.changes.subscribe(key => {
      if (changedRows.push([name, key]) === 1) {
        setTimeout(saveChanges, SAVE_DELAY_MS);
      }
    }),
  );
  return {
    saveChanges,
    eraseAll() {
      changedRows = [];
      return clear(store);
    },
  };
}
