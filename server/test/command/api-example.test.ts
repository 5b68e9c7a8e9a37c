import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { newDataFolder, scratchFolder, serve } from './support';

test("the manual's API example runs as written", async () => {
  const manual = readFileSync(path.join(import.meta.dirname, '../../../docs/api.md'), 'utf8');
  const example = path.join(scratchFolder(), 'example.mjs');
  writeFileSync(example, /```js\n(.*?)```/s.exec(manual)![1]!);
  const { url } = await serve(newDataFolder());
  const printed = execFileSync(process.execPath, [example, url], { encoding: 'utf8', env: {} });
  expect(printed).toBe('synced 78\n');
});
