import { createWorkerPool } from '../worker-pool';
import { checkModelFiles, workerFile } from './model-files';
import type { Reading, ReadingTask } from './reading';

const WAITING_PER_WORKER = 32;
const TIMEOUT_MS = 30_000;

export interface FaceOptions {
  /** The built folder that holds `face-worker.js` and `models/face`. */
  assetsDir: string;
  workers: number;
}

export interface FaceReader {
  read(task: ReadingTask, options: { urgent: boolean }): Promise<Reading>;
  close(): Promise<void>;
}

/** Runs the models in worker threads. Throws at once if a model file is missing or damaged. */
export function createFaceReader({ assetsDir, workers }: FaceOptions): FaceReader {
  checkModelFiles(assetsDir);
  const pool = createWorkerPool<ReadingTask, Reading>({
    filename: workerFile(assetsDir),
    workerData: { assetsDir },
    workers,
    maxWaiting: WAITING_PER_WORKER * workers,
    timeoutMs: TIMEOUT_MS,
  });
  return {
    async read(task, options) {
      // A server that sees no photo never loads sharp. Once it does, this thread must load it
      // before any worker, or its native library would be unloaded when that worker ends.
      const { refuseOversized } = await import('./decode');
      await refuseOversized(task.photo);
      return pool.run(task, options);
    },
    close: () => pool.close(),
  };
}
