import { SampleRefused } from './matcher';

/** An error loses its class between threads, so a refusal travels as a value. */
export type WorkerReply<Result> = { result: Result } | { refusal: string };

/** Wraps the function that a pool's worker file exports as its default. */
export function workerTask<Task, Result>(
  handle: (task: Task) => Result | Promise<Result>,
): (task: Task) => Promise<WorkerReply<Result>> {
  return async task => {
    try {
      return { result: await handle(task) };
    } catch (error) {
      if (error instanceof SampleRefused) return { refusal: error.message };
      throw error;
    }
  };
}
