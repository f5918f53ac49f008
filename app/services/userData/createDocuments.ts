import {createSerialQueue} from '../createSerialQueue';
import type {UserDataContext} from './context';
import {createUserFile, getFileStem} from './createUserFile';
import type {UserDocument, UserDocumentOptions} from './types';

export const DOCUMENT_DIRECTORY = 'user/documents';

interface Documents {
  open<Value>(options: UserDocumentOptions<Value>): UserDocument<Value>;
  /** Whether each document on disk has registered its places. */
  areAllLoaded(): Promise<boolean>;
}

export function createDocuments(
  context: UserDataContext,
  onLoad: () => void,
): Documents {
  const {files, tasks, heldPlaces} = context;
  const openDocuments = new Map<string, UserDocument<unknown>>();
  const loadedNames = new Set<string>();

  function createDocument<Value>({
    name,
    schema,
    getPlaces,
  }: UserDocumentOptions<Value>): UserDocument<Value> {
    const path = `${DOCUMENT_DIRECTORY}/${name}.json` as const;
    const file = createUserFile(context, path, schema);
    const enqueue = createSerialQueue();

    async function loadValue(): Promise<Value | null> {
      const value = await file.read();
      heldPlaces.register(value === null ? [] : getPlaces(value));
      loadedNames.add(name);
      onLoad();
      return value;
    }

    async function saveValue(value: Value): Promise<void> {
      await heldPlaces.hold(getPlaces(value));
      await file.write(value);
    }

    return {
      load: () => tasks.run(() => enqueue(loadValue)),
      save: value => tasks.run(() => enqueue(() => saveValue(value))),
    };
  }

  return {
    open<Value>(options: UserDocumentOptions<Value>) {
      const userDocument =
        openDocuments.get(options.name) ?? createDocument(options);
      openDocuments.set(options.name, userDocument);
      return userDocument as UserDocument<Value>;
    },
    async areAllLoaded() {
      const entries = await files.listDirectory(DOCUMENT_DIRECTORY);
      return entries.every(entry => loadedNames.has(getFileStem(entry.name)));
    },
  };
}
