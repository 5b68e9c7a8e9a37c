import { createHash } from 'node:crypto';
import { closeSync, openSync, readSync } from 'node:fs';
import path from 'node:path';

const SHA256 = {
  detect: '6c0256ccd3164f844736a401faf936ec2930764a87ae39442180887d0c5c8854',
  landmark: 'f10b0ba1d2a8a099adefede1ebf3733e44fe370715e7303dbeb7f59c02142258',
  feature: '87aacdfe57510db2af90c0251df680e8eec88f122ee94712121d09bcaaaf3581',
  liveness: 'afa783b7e902fdfcf323a7240cac2a1c580c25314ea4161129dc1b0d100dc32d',
};

export type ModelName = keyof typeof SHA256;
export const MODEL_NAMES = Object.keys(SHA256) as ModelName[];

/** Raise the last number when alignment changes, so that stored templates are rebuilt. */
export const MODEL_ID = `faceplugin-${SHA256.feature.slice(0, 8)}-1`;

export function modelFolder(assetsDir: string): string {
  return path.resolve(assetsDir, 'models/face');
}

export function modelFileName(name: ModelName): string {
  return `fr_${name}.onnx`;
}

export function workerFile(assetsDir: string): string {
  return path.resolve(assetsDir, 'face-worker.js');
}

// Read through one small buffer, so that the check adds nothing to the server's resting memory.
function hashFile(file: string): string {
  const hash = createHash('sha256');
  const chunk = Buffer.alloc(64 * 1024);
  const descriptor = openSync(file, 'r');
  try {
    let size: number;
    while ((size = readSync(descriptor, chunk)) > 0) hash.update(chunk.subarray(0, size));
  } finally {
    closeSync(descriptor);
  }
  return hash.digest('hex');
}

export function checkModelFiles(assetsDir: string): void {
  for (const name of MODEL_NAMES) {
    const file = path.join(modelFolder(assetsDir), modelFileName(name));
    if (hashFile(file) !== SHA256[name]) {
      throw new Error(`The face model ${file} is damaged or was changed. Install Paband again.`);
    }
  }
}
