import { chunk } from 'es-toolkit';

/** Bounds the latency that a burst adds to the first callback of a group. */
const MAX_GROUP_SIZE = 32;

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
 * Runs the callbacks queued in one event loop iteration in a single transaction, so that they share
 * one fsync. No promise resolves before the commit. If that transaction fails, each callback is
 * retried in its own, so a callback must have no side effects outside `tx`.
 */
export function createGroupCommit<Tx>(
  runTransaction: TransactionRunner<Tx>,
): TransactionRunner<Tx> {
  const queue: QueuedTransaction<Tx>[] = [];

  function commitEachTransaction(group: QueuedTransaction<Tx>[]): void {
    for (const { callback, resolve, reject } of group) {
      runTransaction(callback).then(resolve, reject);
    }
  }

  async function commitGroup(group: QueuedTransaction<Tx>[]): Promise<void> {
    const results: unknown[] = [];
    await runTransaction(async tx => {
      for (const { callback } of group) results.push(await callback(tx));
    });
    group.forEach(({ resolve }, index) => resolve(results[index]));
  }

  function flushQueue(): void {
    for (const group of chunk(queue.splice(0), MAX_GROUP_SIZE)) {
      if (group.length === 1) commitEachTransaction(group);
      else commitGroup(group).catch(() => commitEachTransaction(group));
    }
  }

  return callback =>
    new Promise((resolve, reject) => {
      if (queue.length === 0) setImmediate(flushQueue);
      queue.push({ callback, resolve, reject });
    });
}
