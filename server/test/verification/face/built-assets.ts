import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { afterAll } from 'vitest';
import { buildFace } from '../../../../scripts/build/face';

// Inside the repository, so that the worker finds the installed packages.
const CACHE = path.resolve(import.meta.dirname, '../../../../.cache/test');

/** Builds the face worker and models for one test file. */
export async function builtAssets(): Promise<string> {
  await mkdir(CACHE, { recursive: true });
  const assetsDir = await mkdtemp(path.join(CACHE, 'face-'));
  afterAll(() => rm(assetsDir, { recursive: true }));
  await buildFace(assetsDir);
  return assetsDir;
}
