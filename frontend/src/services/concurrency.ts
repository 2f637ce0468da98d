export type Mutex = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs the operations that it receives one at a time, in order. */
export function createMutex(): Mutex {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}

/**
 * Returns a function that requests a run of `operation` and resolves when a run that started after
 * the request has ended. Runs never overlap, and requests made before a run starts share it.
 */
export function coalesceRuns<Result>(operation: () => Promise<Result>): () => Promise<Result> {
  const runExclusive = createMutex();
  let queuedRun: Promise<Result> | null = null;
  return () => {
    queuedRun ??= runExclusive(() => {
      queuedRun = null;
      return operation();
    });
    return queuedRun;
  };
}
