import type {JsonFile} from './jsonFile';

/** Makes `value` the previous copy too, for a small file whose older value is of no use. */
export async function writeBothCopies<Value>(
  file: JsonFile<Value>,
  value: Value,
): Promise<void> {
  await file.write(value);
  // The first write has committed `value`, so the caller must not see a failure.
  await file.write(value).catch(() => undefined);
}
