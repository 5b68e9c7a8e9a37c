import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { TEST_PASSWORD } from '../../../dev/sample-company';
import { DIST } from '../../../dev/server-process';
import manifest from '../../../package.json';

const read = (file: string) => readFileSync(path.join(DIST, file), 'utf8');
const scripts = readdirSync(DIST, { recursive: true, encoding: 'utf8' }).filter(file =>
  /\.(m?js|html|json)$/.test(file),
);
const scriptsWith = (text: string) => scripts.filter(file => read(file).includes(text));

it('packs only the build, and depends on nothing of the phone app', () => {
  expect(manifest.files).toEqual(['bin', 'dist', 'NOTICES.md']);
  expect(Object.keys(manifest.dependencies).filter(name => name.includes('react'))).toEqual([]);
});

it('holds no test login, stand-in or path of the machine that built it', () => {
  expect(scriptsWith('Paband is ready')).toHaveLength(1);
  const root = path.resolve(import.meta.dirname, '../../..');
  for (const text of [TEST_PASSWORD, 'fixed-score', 'stand-in', `${root}/node_modules`]) {
    expect(scriptsWith(text), text).toEqual([]);
  }
});

it('carries the licences of what it bundles', () => {
  expect(read('licenses/cli.md')).toMatch(/## fastify [\d.]+ \(MIT\)\s+MIT License/);
  expect(read('licenses/voice-worker.md')).toContain('Mozilla Public License');
  expect(read('web/licenses.txt')).toContain('react-native-web');
  expect(read('models/face/LICENSE')).toContain('MIT');
  expect(read('fonts/LICENSE-noto-sans')).toContain('SIL Open Font License');
});
