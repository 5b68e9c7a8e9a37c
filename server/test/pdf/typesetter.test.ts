import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { copyFonts } from '../../../scripts/build/fonts';
import { pdfDownload } from '../../src/pdf/document';
import { fontFile } from '../../src/pdf/fonts';
import { visualRuns } from '../../src/pdf/runs';
import { openUrduFont } from '../../src/pdf/urdu-font';
import { pdfPages } from './read-pdf';

const assetsDir = mkdtempSync(path.join(tmpdir(), 'paband-fonts-'));
beforeAll(() => copyFonts(assetsDir));
afterAll(() => rmSync(assetsDir, { recursive: true }));

async function pdfOf(...pages: string[]) {
  const { content } = await pdfDownload(assetsDir, {
    name: 'test',
    size: 'A5',
    pages,
    drawPage: (page, text) => page.line(text, { x: 20, y: 40, width: 120, size: 12 }),
  });
  return buffer(content);
}

test('an Urdu line runs from the right, but not its digits or its English', () => {
  expect(visualRuns('علی Mills لاہور ۲۰۲۷')).toEqual([
    { text: '۲۰۲۷', script: 'urdu', rightToLeft: false },
    { text: ' لاہور ', script: 'urdu', rightToLeft: true },
    { text: 'Mills', script: 'latin', rightToLeft: false },
    { text: 'علی ', script: 'urdu', rightToLeft: true },
  ]);
});

test('runs hold every character once, each run as it was typed', () => {
  const mixed = fc.string({ unit: fc.constantFrom(...'ab 12۱۲()علی-😀') });
  fc.assert(
    fc.property(mixed, line => {
      const texts = visualRuns(line).map(run => run.text);
      expect([...texts.join('')].sort()).toEqual([...line].sort());
      for (const text of texts) expect(line).toContain(text);
    }),
    { seed: 1 },
  );
});

test('brackets are mirrored in Urdu', async () => {
  const font = await openUrduFont(fontFile(assetsDir, 'noto-nastaliq-urdu', 'regular'));
  const shaped = (text: string, rightToLeft: boolean) =>
    font.shape({ text, script: 'urdu', rightToLeft });
  expect(shaped('(', true)).toEqual(shaped(')', false));
  expect(shaped('(', true)).not.toEqual(shaped('(', false));
});

test('a Sindhi name that Nastaliq cannot write is set in Naskh', async () => {
  const familiesIn = async (name: string) =>
    new Set((await pdfOf(name)).toString('latin1').match(/NotoNas(taliq|kh)/g));
  expect(await familiesIn('کمال')).toEqual(new Set(['NotoNastaliq']));
  expect(await familiesIn('ڪمال')).toEqual(new Set(['NotoNaskh']));
});

test('a long line is made smaller, and only a very long one is cut', async () => {
  const long = 'Mian Muhammad Abdur Rahman';
  expect(await pdfPages(await pdfOf(long, long.repeat(4), ''))).toEqual([
    long,
    expect.stringMatching(/^Mian.{20,35}…$/),
    '',
  ]);
});

test('a letter stays searchable after another document drew it as part of an accented one', async () => {
  await pdfOf('ž Ż ÿ');
  expect(await pdfPages(await pdfOf('z Z y'))).toEqual(['z Z y']);
});
