import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import readWorkbook from 'read-excel-file/node';
import { expect, it, onTestFinished } from 'vitest';
import { buildSheetWorker } from '../../../scripts/build/sheets';
import { offThread } from '../../src/spreadsheets/off-thread';
import { spreadsheetDownload, type Sheet } from '../../src/spreadsheets/write';

const sheet: Sheet<string> = {
  name: 'salaries',
  rows: ['=1+1', 'عائشہ <b>خان</b>', 'a;=2'],
  columns: [
    { title: 'Name', kind: 'text', value: name => name },
    { title: 'CNIC', kind: 'cnic', value: () => '3520212345671' },
    { title: 'Mobile', kind: 'mobile', value: () => '03001234567' },
    { title: 'Advance', kind: 'money', value: () => -150_050 },
    { title: 'Left', kind: 'date', value: () => '2026-11-30' },
  ],
};

it('writes CSV that Excel opens with Urdu intact and no formulas', async () => {
  const { content, fileName } = await spreadsheetDownload('csv', sheet);
  const rest = ',35202-1234567-1,0300-1234567,-1500.5,2026-11-30\r\n';
  expect(fileName).toBe('salaries.csv');
  expect((content as Buffer).toString()).toBe(
    `\ufeffName,CNIC,Mobile,Advance,Left\r\n'=1+1${rest}عائشہ <b>خان</b>${rest}"a;=2"${rest}`,
  );
});

it('writes xlsx with text as text, and amounts and dates as such', async () => {
  const { content } = await spreadsheetDownload('xlsx', sheet);
  const [tab] = await readWorkbook(content as Buffer);
  const rest = ['35202-1234567-1', '0300-1234567', -1500.5, new Date('2026-11-30')];
  expect(tab?.data.slice(1)).toEqual(sheet.rows.map(name => [name, ...rest]));
});

it('writes a large sheet in a worker, just as it would in place', async () => {
  const assetsDir = mkdtempSync(path.join(tmpdir(), 'paband-sheets-'));
  onTestFinished(() => rmSync(assetsDir, { recursive: true }));
  await buildSheetWorker(assetsDir);
  const large = { ...sheet, rows: Array(500).fill(sheet.rows).flat() };
  const [inWorker, inPlace] = await Promise.all(
    [offThread(assetsDir), undefined].map(async encode => {
      const { content } = await spreadsheetDownload('xlsx', large, encode);
      return readWorkbook(Buffer.from(content as Uint8Array));
    }),
  );
  expect(inWorker?.[0]?.data).toHaveLength(1501);
  expect(inWorker).toEqual(inPlace);
});
