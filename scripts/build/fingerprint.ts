import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const SOURCES = [
  'package.json',
  'package-lock.json',
  'core/src',
  'server/src',
  'app/src',
  'app/public',
  'app/App.tsx',
  'app/index.html',
  'app/index.web.ts',
  'app/vite.config.mts',
  'scripts/build',
  'scripts/build.ts',
];

function filesIn(entry: string): string[] {
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .sort()
    .flatMap(name => filesIn(path.join(entry, name)));
}

/** Changes whenever anything that goes into a build does. */
export function sourceFingerprint(root: string): string {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap(source => filesIn(path.join(root, source)))) {
    hash.update(path.relative(root, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}
