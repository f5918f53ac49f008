/** Runs `task` after all earlier tasks have settled. */
type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    // The tail must not retain the result, which can be a whole file.
    tail = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  };
}
