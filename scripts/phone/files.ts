import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** The paths of a folder's entries whose names match. A missing folder has none. */
export function filesIn(folder: string, pattern: RegExp): string[] {
  if (!existsSync(folder)) return [];
  return readdirSync(folder)
    .filter(name => pattern.test(name))
    .map(name => path.join(folder, name));
}
