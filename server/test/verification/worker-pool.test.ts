import path from 'node:path';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { bundleForNode } from '../../../scripts/build/bundle';
import { SampleRefused } from '../../src/verification/matcher';
import { createWorkerPool, PoolFull } from '../../src/verification/worker-pool';
import type { TestTask } from './worker-pool-worker';

const filename = path.resolve(import.meta.dirname, '../../../.cache/test/pool-worker.js');
const URGENT = { urgent: true };
const BACKLOG = { urgent: false };

beforeAll(() =>
  bundleForNode({
    entry: path.join(import.meta.dirname, 'worker-pool-worker.ts'),
    outFile: filename,
  }),
);

function openPool(options = {}) {
  const defaults = { filename, workers: 1, maxWaiting: 8, timeoutMs: 60_000 };
  const pool = createWorkerPool<TestTask, number>({ ...defaults, ...options });
  onTestFinished(() => pool.close());
  return pool;
}

/** A task that occupies its worker until it is released. */
function heldTask() {
  const gate = new Int32Array(new SharedArrayBuffer(4));
  const release = () => {
    Atomics.store(gate, 0, 1);
    Atomics.notify(gate, 0);
  };
  return { task: { gate }, release };
}

/** Lets a test decide when each task's time is up. */
function manualTimeouts() {
  const timers: AbortController[] = [];
  const spy = vi.spyOn(AbortSignal, 'timeout').mockImplementation(() => {
    const timer = new AbortController();
    timers.push(timer);
    return timer.signal;
  });
  onTestFinished(() => spy.mockRestore());
  return timers;
}

test('starts no thread before the first task, and one for tasks in a row', async () => {
  const started = vi.fn();
  process.on('worker', started);
  onTestFinished(() => void process.off('worker', started));
  const pool = openPool({ workers: 3 });
  await vi.dynamicImportSettled();
  expect(started).not.toHaveBeenCalled();

  expect(await pool.run('answer', URGENT)).toBe(await pool.run('answer', URGENT));
  expect(started).toHaveBeenCalledOnce();
});

test('spreads tasks over its workers and no more', async () => {
  const pool = openPool({ workers: 2 });
  const threads = await Promise.all(Array.from({ length: 6 }, () => pool.run('answer', BACKLOG)));
  expect(new Set(threads).size).toBe(2);
});

test('runs an urgent task ahead of the backlog', async () => {
  const pool = openPool();
  const { task, release } = heldTask();
  const finished: string[] = [];
  const runs = [
    pool.run(task, BACKLOG).then(() => finished.push('running')),
    pool.run('answer', BACKLOG).then(() => finished.push('older')),
    pool.run('answer', BACKLOG).then(() => finished.push('newer')),
    pool.run('answer', URGENT).then(() => finished.push('urgent')),
  ];
  release();
  await Promise.all(runs);
  expect(finished).toEqual(['running', 'urgent', 'older', 'newer']);
});

test('turns tasks away when full, and a full backlog leaves room for urgent ones', async () => {
  const pool = openPool({ maxWaiting: 1 });
  const { task, release } = heldTask();
  const accepted = [pool.run(task, BACKLOG), pool.run('answer', BACKLOG)];
  await expect(pool.run('answer', BACKLOG)).rejects.toThrow(PoolFull);
  accepted.push(pool.run('answer', URGENT));
  await expect(pool.run('answer', URGENT)).rejects.toThrow(PoolFull);

  release();
  await Promise.all(accepted);
  await expect(pool.run('answer', BACKLOG)).resolves.toBeTypeOf('number');
});

test('hands a refusal to the caller and keeps the worker', async () => {
  const pool = openPool();
  const thread = await pool.run('answer', URGENT);
  const refusal = pool.run('refuse', URGENT);
  await expect(refusal).rejects.toThrow(SampleRefused);
  await expect(refusal).rejects.toThrow('Too large');
  expect(await pool.run('answer', URGENT)).toBe(thread);
});

test.each([
  ['exit', 'exited'],
  ['throw', 'Out of memory'],
] as const)('replaces a worker that crashes by %s, failing only its task', async (task, cause) => {
  const pool = openPool();
  const thread = await pool.run('answer', URGENT);
  const crash = pool.run(task, URGENT);
  const next = pool.run('answer', URGENT);
  await expect(crash).rejects.toThrow(cause);
  expect(await next).not.toBe(thread);
});

test('kills a slow worker, and does not count the wait against the next task', async () => {
  const pool = openPool();
  const thread = await pool.run('answer', URGENT);
  const timers = manualTimeouts();
  const slow = pool.run('spin', URGENT);
  const next = pool.run('answer', URGENT);
  await vi.waitFor(() => expect(timers).toHaveLength(1));

  timers[0]?.abort();
  await expect(slow).rejects.toThrow('aborted');
  expect(await next).not.toBe(thread);
});

test('gives up on a task that never ends', async () => {
  await expect(openPool({ timeoutMs: 50 }).run('spin', URGENT)).rejects.toThrow('aborted');
});

test('recycles a worker after its share of tasks', async () => {
  const pool = openPool({ tasksPerWorker: 2 });
  const [first, second, third] = await Promise.all([1, 2, 3].map(() => pool.run('answer', URGENT)));
  expect(second).toBe(first);
  expect(third).not.toBe(first);
});

test('names a worker file that cannot be loaded', async () => {
  const pool = openPool({ filename: path.join(path.dirname(filename), 'missing.js') });
  await expect(pool.run('answer', URGENT)).rejects.toThrow('missing.js');
});

test('closing fails running, waiting and later tasks', async () => {
  const pool = openPool();
  await pool.run('answer', URGENT);
  const outcomes = Promise.allSettled([pool.run('spin', URGENT), pool.run('answer', BACKLOG)]);
  await pool.close();
  expect((await outcomes).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  await expect(pool.run('answer', URGENT)).rejects.toThrow('closed');
});
