/** Resolves after the callbacks that are already queued have run. */
export function flushEvents(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}
