import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readArchive, writeArchive } from '../../src/backup/archive';
import { refOf } from '../../src/backup/format';
import { scratchFolder } from '../command/support';

const read = (file: string) => Readable.from(readArchive(file)).toArray();

test('an archive that is changed or cut anywhere gives its own entries or an error', async () => {
  const file = path.join(scratchFolder(), 'archive.tar');
  const entries = [0, 1, 512, 700].map(size => ({
    name: `a/${size}`,
    bytes: Buffer.alloc(size, 7),
  }));
  await writeArchive(file, Readable.from(entries));
  expect(await read(file)).toEqual(entries);
  const whole = readFileSync(file);

  let refusals = 0;
  const survivesOrFails = fc.asyncProperty(
    fc.nat(whole.length - 1),
    fc.boolean(),
    async (at, cut) => {
      writeFileSync(file, cut ? whole.subarray(0, at) : whole.with(at, whole[at] ^ 1));
      const found = await read(file).catch(() => void refusals++);
      if (found) expect(found).toEqual(entries);
    },
  );
  await fc.assert(survivesOrFails, { seed: 1, numRuns: 300 });
  expect(refusals).toBeGreaterThan(100);
});

test.each(['media/../secret.key', 'media/a/../../b', 'media//a', '/media/a/b'])(
  'the entry %s names no file of the store',
  name => expect(refOf({ name, bytes: Buffer.of() })).toBeUndefined(),
);
