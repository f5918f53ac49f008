import type {Unsubscribe} from '../services/platform/device';
import type {AppStore, RootState} from './store';

/** Calls `listener` now, and again whenever the result of `select` changes. */
export function watchState<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let currentValue = select(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = select(store.getState());
    if (nextValue !== currentValue) {
      currentValue = nextValue;
      listener(nextValue);
    }
  });
  listener(currentValue);
  return unsubscribe;
}
