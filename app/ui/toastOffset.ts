import {useEffect, useId, useSyncExternalStore} from 'react';

import {createEmitter} from '../services/createEmitter';

/** In the order in which their owners appeared. */
const offsets = new Map<string, number>();
const changes = createEmitter<void>();

/**
 * Keeps toasts `offset` points above the bottom of the window, clear of the
 * caller's controls, unless it is null. The caller that appeared last wins.
 */
export function useToastOffset(offset: number | null): void {
  const id = useId();
  const isActive = offset !== null;
  useEffect(() => {
    if (offset !== null) {
      offsets.set(id, offset);
      changes.emit();
    }
  }, [id, offset]);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    return () => {
      offsets.delete(id);
      changes.emit();
    };
  }, [id, isActive]);
}

export function useCurrentToastOffset(): number | undefined {
  return useSyncExternalStore(changes.subscribe, () =>
    [...offsets.values()].pop(),
  );
}
