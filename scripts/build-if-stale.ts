import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sourceFingerprint } from './build/fingerprint';

const ROOT = path.resolve(import.meta.dirname, '..');
const DIST = path.join(ROOT, 'dist');
const STAMP = path.join(DIST, 'built-from');

const fingerprint = sourceFingerprint(ROOT);
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== fingerprint) {
  console.error('Building the server and the web app.');
  rmSync(DIST, { recursive: true, force: true });
  await import('./build');
  writeFileSync(STAMP, fingerprint);
}
