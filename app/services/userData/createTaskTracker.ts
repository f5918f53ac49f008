import {throwIfAborted} from '../timing';

export interface TaskTracker {
  /** Aborts when `stop` is called. */
  signal: AbortSignal;
  /** Starts `task` synchronously; rejects with AbortError after `stop`. */
  run<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Resolves once every started task has settled. */
  stop(): Promise<void>;
}

export function createTaskTracker(): TaskTracker {
  const controller = new AbortController();
  const runningTasks = new Set<Promise<unknown>>();
  return {
    signal: controller.signal,
    async run(task) {
      throwIfAborted(controller.signal);
      const result = task();
      runningTasks.add(result);
      try {
        return await result;
      } finally {
        runningTasks.delete(result);
      }
    },
    async stop() {
      controller.abort();
      await Promise.allSettled([...runningTasks]);
    },
  };
}
