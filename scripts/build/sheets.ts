import path from 'node:path';
import { sheetWorkerFile } from '../../server/src/spreadsheets/off-thread';
import { bundleForNode } from './bundle';

/** Puts the worker that writes large spreadsheets in `outDir`. */
export function buildSheetWorker(outDir: string): Promise<void> {
  return bundleForNode({
    entry: path.resolve(import.meta.dirname, '../../server/src/spreadsheets/sheet-worker.ts'),
    outFile: sheetWorkerFile(outDir),
  });
}
