import { mkdirSync, readFileSync, statSync } from 'node:fs';
import type { SourceMapPayload } from 'node:module';
import path from 'node:path';
import type { Platform } from './autolinking';
import { outputFolder, workspace } from './folders';
import { packageFile, reactNative, run } from './tools';

export interface Bundle {
  code: string;
  /** Its sources are paths from the workspace's root. */
  map: SourceMapPayload;
}

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export function readBundle(file: string): Bundle {
  const map = JSON.parse(readFileSync(`${file}.map`, 'utf8')) as SourceMapPayload;
  const sources = map.sources.map(source =>
    path.relative(workspace, source).replaceAll(path.sep, '/'),
  );
  return { code: readFileSync(file, 'utf8'), map: { ...map, sources } };
}

/** Bundles and compiles the app with the options that a release build uses. */
export function buildRelease(platform: Platform): Bundle & { bytecodeBytes: number } {
  const folder = path.join(outputFolder, platform);
  const file = path.join(folder, 'index.bundle');
  mkdirSync(folder, { recursive: true });

  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.ts',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    `--assets-dest=${folder}`,
  );
  const hermesc = packageFile('hermes-compiler', `hermesc/${HERMES_COMPILERS[process.platform]}`);
  run(hermesc, ['-O', '-w', '-emit-binary', '-output-source-map', '-out', `${file}.hbc`, file]);

  return { ...readBundle(file), bytecodeBytes: statSync(`${file}.hbc`).size };
}
