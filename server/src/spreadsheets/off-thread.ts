import path from 'node:path';
import { SECOND } from '@paband/core/time/dates';
import { memoize } from 'es-toolkit';
import { encodeTable, type Encoder, type Table } from './encode';

// Up to this size, encoding holds up other requests for less than starting a thread would.
const MOST_CELLS_IN_PLACE = 2000;

export function sheetWorkerFile(assetsDir: string): string {
  return path.join(assetsDir, 'sheet-worker.mjs');
}

const workerIn = memoize(async (assetsDir: string) => {
  const { Piscina } = await import('piscina');
  return new Piscina<Table, Uint8Array>({
    filename: sheetWorkerFile(assetsDir),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10 * SECOND,
  });
});

/** The libraries write a file in one go, so a large one is left to a worker and delays no punch. */
export function offThread(assetsDir: string): Encoder {
  return async table =>
    table.rows.length * table.columns.length <= MOST_CELLS_IN_PLACE
      ? encodeTable(table)
      : (await workerIn(assetsDir)).run(table);
}
