import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import {
  MODEL_NAMES,
  modelFileName,
  modelFolder,
  workerFile,
} from '../../server/src/verification/face/model-files';
import { bundleForNode } from './bundle';

const ROOT = path.resolve(import.meta.dirname, '../..');
const WEIGHTS_PACKAGE = path.dirname(
  createRequire(import.meta.url).resolve('faceplugin-face-recognition-js/package.json'),
);

/** Writes the face worker, its four models and their licence into `outDir`. */
export async function buildFace(outDir: string): Promise<void> {
  const folder = modelFolder(outDir);
  await mkdir(folder, { recursive: true });
  const files = ['LICENSE', ...MODEL_NAMES.map(name => `model/${modelFileName(name)}`)];
  for (const file of files) {
    await copyFile(path.join(WEIGHTS_PACKAGE, file), path.join(folder, path.basename(file)));
  }
  await bundleForNode({
    entry: path.join(ROOT, 'server/src/verification/face/face-worker.ts'),
    outFile: workerFile(outDir),
  });
}
