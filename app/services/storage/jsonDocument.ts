import * as z from 'zod';

import type {FileSystem, StoragePath} from '../platform/storage';
import {TextDecodingError} from '../platform/TextDecodingError';

export interface JsonFormat<Value> {
  schema: z.ZodType<Value>;
  /**
   * `migrations[n - 1]` converts the data of format version n to version n + 1.
   * The current version is `migrations.length + 1`.
   */
  migrations?: ReadonlyArray<(data: unknown) => unknown>;
}

export type JsonDocument<Value> =
  | {status: 'ok'; value: Value}
  | {status: 'missing' | 'unreadable' | 'newerFormat'};

const envelopeSchema = z.object({
  version: z.int().positive(),
  data: z.unknown(),
});

export function serializeJsonDocument<Value>(
  {migrations = []}: JsonFormat<Value>,
  value: Value,
): string {
  return JSON.stringify({version: migrations.length + 1, data: value});
}

function parseJsonDocument<Value>(
  {schema, migrations = []}: JsonFormat<Value>,
  text: string,
): JsonDocument<Value> {
  try {
    const {version, data} = envelopeSchema.parse(JSON.parse(text));
    if (version > migrations.length + 1) {
      return {status: 'newerFormat'};
    }
    const migratedData = migrations
      .slice(version - 1)
      .reduce((current, migrate) => migrate(current), data);
    return {status: 'ok', value: schema.parse(migratedData)};
  } catch {
    return {status: 'unreadable'};
  }
}

/** Rejects on an I/O error, which says nothing about the file's content. */
export async function readJsonDocument<Value>(
  files: FileSystem,
  path: StoragePath,
  format: JsonFormat<Value>,
): Promise<JsonDocument<Value>> {
  try {
    const text = await files.readText(path);
    return text === null
      ? {status: 'missing'}
      : parseJsonDocument(format, text);
  } catch (error) {
    if (error instanceof TextDecodingError) {
      return {status: 'unreadable'};
    }
    throw error;
  }
}
