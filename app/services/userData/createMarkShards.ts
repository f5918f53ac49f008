import * as z from 'zod';

import {hashText} from '../../domain/hashText';
import {getMarkIdentity, markSchema} from '../../domain/saved/marks';
import type {Mark, MarkKind} from '../../domain/saved/types';
import type {UserDataContext} from './context';
import {createUserFile, getFileStem} from './createUserFile';
import {mapInBatches} from './mapInBatches';

/** Part of the file format, as is `getShardIndex`. Start-up reads every shard. */
const SHARD_COUNT = 16;
const shardSchema = z.array(markSchema);

/** Maps an identity to its new mark, or to null for a removal. */
type MarkChanges = ReadonlyMap<string, Mark | null>;

/** The marks that are on disk. Calls of `write` must not overlap. */
interface MarkShards {
  load(): Promise<Mark[]>;
  getMark(identity: string): Mark | null;
  /** Rewrites only the shards that `changes` touch; each is atomic. */
  write(changes: MarkChanges): Promise<void>;
}

function getShardIndex(identity: string): number {
  return parseInt(hashText(identity), 36) % SHARD_COUNT;
}

export function createMarkShards(
  context: UserDataContext,
  kind: MarkKind,
): MarkShards {
  const shards = Array.from({length: SHARD_COUNT}, (_, index) => ({
    stem: String(index),
    file: createUserFile(context, `user/${kind}/${index}.json`, shardSchema),
    marks: new Map<string, Mark>(),
  }));

  /** Skips the reads of shards that were never written. */
  async function listStoredShards(): Promise<typeof shards> {
    try {
      const entries = await context.files.listDirectory(`user/${kind}`);
      const stems = new Set(entries.map(entry => getFileStem(entry.name)));
      return shards.filter(shard => stems.has(shard.stem));
    } catch {
      return shards;
    }
  }

  return {
    async load() {
      const lists = await mapInBatches(
        await listStoredShards(),
        async shard => {
          const marks = (await shard.file.read()) ?? [];
          shard.marks = new Map(
            marks.map(mark => [getMarkIdentity(mark), mark]),
          );
          return marks;
        },
      );
      return lists.flat();
    },

    getMark: identity =>
      shards[getShardIndex(identity)].marks.get(identity) ?? null,

    async write(changes) {
      const changedShards = new Map<number, Map<string, Mark>>();
      for (const [identity, mark] of changes) {
        const index = getShardIndex(identity);
        const marks = changedShards.get(index) ?? new Map(shards[index].marks);
        changedShards.set(index, marks);
        if (mark) {
          marks.set(identity, mark);
        } else {
          marks.delete(identity);
        }
      }
      for (const [index, marks] of changedShards) {
        await shards[index].file.write([...marks.values()]);
        shards[index].marks = marks;
      }
    },
  };
}
