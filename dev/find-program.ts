import { existsSync } from 'node:fs';
import path from 'node:path';

/** Every program on PATH that has one of these names, in PATH's order. */
export function findPrograms(...names: string[]): string[] {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => names.map(name => path.join(folder, name)))
    .filter(file => existsSync(file));
}
