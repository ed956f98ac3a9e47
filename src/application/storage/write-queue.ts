/** Runs `operation` after every previously enqueued operation has settled. */
export type EnqueueWrite = <Value>(operation: () => Promise<Value>) => Promise<Value>;

export function createWriteQueue(): EnqueueWrite {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
