import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Metafile } from 'esbuild';

const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE = /^(licen[cs]e|copying|notice)/i;

function noticeOf(folder: string): string {
  const read = (file: string): string => readFileSync(path.join(folder, file), 'utf8');
  const { name, version, license } = JSON.parse(read('package.json')) as Record<string, string>;
  const texts = readdirSync(folder)
    .filter(file => LICENSE_FILE.test(file))
    .map(read);
  return [`## ${name} ${version} (${license})`, ...texts].join('\n\n');
}

/** Writes the licence of every library inside a bundle to `licenses/`, beside it. */
export function writeLicenses(bundle: string, { inputs }: Metafile): void {
  const folders = new Set(
    Object.keys(inputs).flatMap(file => PACKAGE_FOLDER.exec(file)?.[0] ?? []),
  );
  const { dir, name } = path.parse(bundle);
  mkdirSync(path.join(dir, 'licenses'), { recursive: true });
  writeFileSync(
    path.join(dir, 'licenses', `${name}.md`),
    [...folders].map(noticeOf).sort().join('\n\n'),
  );
}
