import type {KeyValueStore} from '../../app/services/platform/storage';

export function describeKeyValueStoreContract(
  createStore: () => KeyValueStore,
): void {
  describe('KeyValueStore contract', () => {
    it('returns null for a missing key', async () => {
      expect(await createStore().getItem('missing')).toBeNull();
    });

    it('returns the last value of a key', async () => {
      const store = createStore();
      await store.setItem('key', 'first');
      await store.setItem('key', 'second');
      expect(await store.getItem('key')).toBe('second');
    });

    it('holds nothing after clear', async () => {
      const store = createStore();
      await store.setItem('key', 'value');
      await store.clear();
      expect(await store.getItem('key')).toBeNull();
    });
  });
}
