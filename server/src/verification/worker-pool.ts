import PQueue from 'p-queue';
import type { Piscina } from 'piscina';
import { SampleRefused } from './matcher';
import type { WorkerReply } from './worker-task';

// A worker holds its models in memory, so it is let go between shifts.
const IDLE_MS = 10 * 60_000;

interface PoolOptions {
  /** A JavaScript file whose default export was made by `workerTask`. */
  filename: string;
  workers: number;
  /** How many tasks may wait. Urgent tasks and the backlog each have this much room. */
  maxWaiting: number;
  /** Counts from when a task leaves the queue, so it includes starting a worker. */
  timeoutMs: number;
  /** Replaces a worker after this many tasks. */
  tasksPerWorker?: number;
  workerData?: unknown;
}

export interface WorkerPool<Task, Result> {
  run(task: Task, options: { urgent: boolean }): Promise<Result>;
  close(): Promise<void>;
}

export class PoolFull extends Error {}

/** Runs tasks in worker threads, which start only when there is work for them. */
export function createWorkerPool<Task, Result>(options: PoolOptions): WorkerPool<Task, Result> {
  // Each worker is a Piscina of one thread, because Piscina cannot retire a chosen thread.
  type Worker = Piscina<Task, WorkerReply<Result>>;
  const { filename, workerData, tasksPerWorker = Infinity } = options;
  const queue = new PQueue({ concurrency: options.workers });
  const workers = new Set<Worker>();
  const idle: Worker[] = [];
  const crashes = new WeakMap<Worker, Error>();
  let closed = false;

  async function startWorker(): Promise<Worker> {
    const piscina = await import('piscina');
    if (closed) throw new Error('The worker pool is closed');
    const worker: Worker = new piscina.Piscina({
      filename,
      workerData,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: IDLE_MS,
      atomics: 'disabled',
      recordTiming: false,
    });
    // This is how Piscina reports a thread that crashes while starting or between tasks.
    worker.on('error', (error: Error) => {
      crashes.set(worker, error);
      void retire(worker);
    });
    workers.add(worker);
    return worker;
  }

  async function retire(worker: Worker): Promise<void> {
    if (idle.includes(worker)) idle.splice(idle.indexOf(worker), 1);
    if (workers.delete(worker)) await worker.destroy();
  }

  async function runOnWorker(task: Task): Promise<WorkerReply<Result>> {
    const worker = idle.pop() ?? (await startWorker());
    let reusable = false;
    try {
      const reply = await worker.run(task, { signal: AbortSignal.timeout(options.timeoutMs) });
      reusable = workers.has(worker) && worker.completed < tasksPerWorker;
      return reply;
    } catch (error) {
      throw crashes.get(worker) ?? error;
    } finally {
      if (reusable) idle.push(worker);
      else await retire(worker);
    }
  }

  return {
    async run(task, { urgent }) {
      const priority = urgent ? 1 : 0;
      if (queue.sizeBy({ priority }) >= options.maxWaiting) {
        throw new PoolFull('Too many samples are waiting for the matcher');
      }
      const reply = await queue.add(() => runOnWorker(task), { priority });
      if ('refusal' in reply) throw new SampleRefused(reply.refusal);
      return reply.result;
    },
    async close() {
      closed = true;
      await Promise.all([...workers].map(retire));
      await queue.onIdle();
    },
  };
}
