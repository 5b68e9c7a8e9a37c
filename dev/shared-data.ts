import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { skipTestsOf } from './skipping';

// Photos and voices of real people are third-party data, so they live beside the repository.
const SHARED = path.resolve(import.meta.dirname, '../../shared');

export function sharedPath(...parts: string[]): string {
  return path.join(SHARED, ...parts);
}

/** The paths inside a shared folder, in name order. */
export function sharedEntries(...parts: string[]): string[] {
  const folder = path.resolve(SHARED, ...parts);
  return readdirSync(folder)
    .sort()
    .map(name => path.join(folder, name));
}

/** Whether tests that need this folder must be skipped. In CI a missing folder is an error. */
export function lacksSharedData(folder: 'faces' | 'voices'): boolean {
  if (existsSync(sharedPath(folder))) return false;
  return skipTestsOf(`real ${folder}`, `../shared/${folder} is missing`);
}
