type TransactionCallback<Tx, Result> = (tx: Tx) => Promise<Result>;
export type TransactionRunner<Tx> = <Result>(
  callback: TransactionCallback<Tx, Result>,
) => Promise<Result>;

interface QueuedTransaction<Tx> {
  callback: TransactionCallback<Tx, unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * Runs all callbacks queued in one event loop iteration in a single transaction, so that they share
 * one fsync. No promise resolves before the commit. If that transaction fails, each callback is
 * retried in its own, so a callback must have no side effects outside `tx`.
 */
export function createGroupCommit<Tx>(
  runTransaction: TransactionRunner<Tx>,
): TransactionRunner<Tx> {
  const queue: QueuedTransaction<Tx>[] = [];

  function commitSeparately(group: QueuedTransaction<Tx>[]): void {
    for (const { callback, resolve, reject } of group) {
      runTransaction(callback).then(resolve, reject);
    }
  }

  async function commitTogether(group: QueuedTransaction<Tx>[]): Promise<void> {
    const results: unknown[] = [];
    await runTransaction(async tx => {
      for (const { callback } of group) results.push(await callback(tx));
    });
    group.forEach(({ resolve }, index) => resolve(results[index]));
  }

  function flushQueue(): void {
    const group = queue.splice(0);
    if (group.length === 1) commitSeparately(group);
    else commitTogether(group).catch(() => commitSeparately(group));
  }

  return callback =>
    new Promise((resolve, reject) => {
      if (queue.length === 0) setImmediate(flushQueue);
      queue.push({ callback, resolve, reject });
    });
}
