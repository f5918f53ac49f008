export interface AsyncCache<Value> {
  /** Concurrent calls share one load. A failed load is not kept. */
  get(key: string): Promise<Value>;
  set(key: string, value: Value): void;
  clear(): void;
}

export function createAsyncCache<Value>(
  loadValue: (key: string) => Promise<Value>,
): AsyncCache<Value> {
  const promises = new Map<string, Promise<Value>>();
  return {
    get(key) {
      const promise =
        promises.get(key) ??
        loadValue(key).catch(error => {
          promises.delete(key);
          throw error;
        });
      promises.set(key, promise);
      return promise;
    },
    set(key, value) {
      promises.set(key, Promise.resolve(value));
    },
    clear: () => promises.clear(),
  };
}
