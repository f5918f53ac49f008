interface LruCache<Value> {
  /** Counts as a use. */
  get(key: string): Value | undefined;
  set(key: string, value: Value): void;
  delete(key: string): void;
  getValues(): Value[];
  isFull(): boolean;
}

/** Returns a map that drops its least recently used key beyond `maxSize` keys. */
export function createLruCache<Value>(maxSize: number): LruCache<Value> {
  const values = new Map<string, Value>();

  function setValue(key: string, value: Value): void {
    values.delete(key);
    values.set(key, value);
    if (values.size > maxSize) {
      const [oldestKey] = values.keys();
      values.delete(oldestKey);
    }
  }

  return {
    get(key) {
      const value = values.get(key);
      if (value !== undefined) {
        setValue(key, value);
      }
      return value;
    },
    set: setValue,
    delete(key) {
      values.delete(key);
    },
    getValues: () => Array.from(values.values()),
    isFull: () => values.size === maxSize,
  };
}
