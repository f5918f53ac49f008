import {placeSchema} from '../../domain/place/placeSchema';
import type {Place, PlaceReference} from '../../domain/place/types';
import type {FileSystem} from '../platform/storage';
import {
  createJsonFile,
  type JsonFile,
  readJsonValue,
} from '../storage/jsonFile';
import {getFileStem} from './createUserFile';

const DIRECTORY = 'user/places';

/** One file per article, read on demand, so that start-up parses no summary. */
export interface PlaceCopies {
  listNames(): Promise<Set<string>>;
  /** Resolves to null if the copy is missing or invalid. */
  read(name: string): Promise<Place | null>;
  /** Keeps an existing valid copy. */
  add(place: Place): Promise<void>;
  /** Does nothing unless a copy exists and `place` has a later summary. */
  updateSummary(place: Place): Promise<void>;
  remove(name: string): Promise<void>;
}

export function getCopyName({lang, pageId}: PlaceReference): string {
  return `${lang}-${pageId}`;
}

export function createPlaceCopies(files: FileSystem): PlaceCopies {
  const openFiles = new Map<string, JsonFile<Place>>();

  function openFile(name: string): JsonFile<Place> {
    const file =
      openFiles.get(name) ??
      createJsonFile({
        files,
        path: `${DIRECTORY}/${name}.json`,
        schema: placeSchema,
      });
    openFiles.set(name, file);
    return file;
  }

  function readCopy(name: string): Promise<Place | null> {
    return readJsonValue(openFile(name));
  }

  return {
    async listNames() {
      const entries = await files.listDirectory(DIRECTORY);
      return new Set(
        entries
          .filter(entry => entry.name.endsWith('.json'))
          .map(entry => getFileStem(entry.name)),
      );
    },
    read: readCopy,
    async add(place) {
      const name = getCopyName(place);
      if ((await readCopy(name)) === null) {
        // The copy outlives the region and the region's photo file.
        await openFile(name).write({
          ...place,
          regionId: null,
          thumbLocalPath: null,
        });
      }
    },
    async updateSummary(place) {
      const name = getCopyName(place);
      const copy = await readCopy(name);
      const {summary, lastRevisionId, fetchedAt} = place;
      if (copy && summary !== '' && fetchedAt > copy.fetchedAt) {
        // The photo fields stay, because they describe the stored thumbnail.
        await openFile(name).write({
          ...copy,
          summary,
          lastRevisionId,
          fetchedAt,
        });
      }
    },
    remove: name => openFile(name).remove(),
  };
}
