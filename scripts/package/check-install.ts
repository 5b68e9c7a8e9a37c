import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import manifest from '../../package.json';

// Installs Paband as an operator would, and takes each copy from sign-up to a face punch.

const ROOT = path.resolve(import.meta.dirname, '../..');
const scratch = mkdtempSync(path.join(tmpdir(), 'paband-install-'));

function run(cwd: string, [program, ...args]: [string, ...string[]], settings = {}): void {
  execFileSync(program, args, { cwd, stdio: 'inherit', env: { ...process.env, ...settings } });
}

function checkInstall(name: string, source: string): void {
  const folder = path.join(scratch, name);
  const installed = (...parts: string[]): string => path.join(folder, 'node_modules', ...parts);
  console.log(`Installing ${source}`);
  mkdirSync(folder);
  run(folder, ['npm', 'install', '--no-audit', '--no-fund', '--loglevel=error', source]);
  if (existsSync(installed('react-native'))) throw new Error('React Native came with the server');
  run(folder, [installed('.bin', 'paband'), '--version']);
  // As in CI, missing photos must fail the test rather than skip it.
  run(ROOT, ['npx', 'playwright', 'test', 'first-day', '--output', path.join(folder, 'results')], {
    PABAND_DIST: installed('paband', 'dist'),
    CI: 'true',
  });
}

try {
  run(ROOT, ['npm', 'pack', '--loglevel=error', '--pack-destination', scratch]);
  checkInstall('tarball', path.join(scratch, `paband-${manifest.version}.tgz`));
  checkInstall('git', `git+${pathToFileURL(ROOT).href}`);
} finally {
  rmSync(scratch, { recursive: true });
}
