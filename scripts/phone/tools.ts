import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { appFolder } from './folders';

const require = createRequire(path.join(appFolder, 'package.json'));

export function packageFile(name: string, file: string): string {
  return path.join(path.dirname(require.resolve(`${name}/package.json`)), file);
}

/** Runs a program in the app's folder. It throws with the program's own words if that fails. */
export function run(program: string, args: string[]): string {
  return execFileSync(program, args, {
    cwd: appFolder,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

export function reactNative(...args: string[]): string {
  return run(process.execPath, [packageFile('react-native', 'cli.js'), ...args]);
}
