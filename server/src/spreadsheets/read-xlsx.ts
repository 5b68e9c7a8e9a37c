import { setImmediate as nextTurn } from 'node:timers/promises';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { Problem } from '../http/problem';
import { MEGABYTE } from '../http/uploads';
import { assertExtent, badFile, sheetTooLarge } from './limits';
import { slices } from './slices';

// The library unpacks a whole workbook and fills every gap between its cells, so a file of a few
// kilobytes can ask for gigabytes. It is given only a copy that has been measured.

const MAX_UNPACKED_BYTES = 32 * MEGABYTE;
const MAX_PARTS = 1000;
// A slice can unpack to a thousand times its size.
const SLICE_BYTES = 4096;
const TAGS_PER_TURN = 20_000;

async function unpackXml(zip: Buffer): Promise<Map<string, Buffer>> {
  const parts = new Map<string, Buffer>();
  const seen = { parts: 0, bytes: 0 };
  const unzip = new Unzip(part => {
    if ((seen.parts += 1) > MAX_PARTS) throw sheetTooLarge();
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    part.ondata = (error, chunk, final) => {
      if (error) throw error;
      if ((seen.bytes += chunk.length) > MAX_UNPACKED_BYTES) throw sheetTooLarge();
      chunks.push(chunk);
      if (final) parts.set(part.name, Buffer.concat(chunks.splice(0)));
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for await (const slice of slices(zip, SLICE_BYTES)) unzip.push(slice);
  unzip.push(new Uint8Array(), true);
  return parts;
}

/** Where a row or cell says that it is: NaN for an address that is not plainly written. */
function placeOf(attributes: string): { row: number; column: number } | undefined {
  const address = /[\s:"']r\s*=\s*["']([^"']*)/.exec(attributes)?.[1];
  if (address === undefined) return undefined;
  const [, letters = '', digits] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
  const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { row: Number(digits), column };
}

async function extentOf(xml: Buffer): Promise<{ rows: number; columns: number }> {
  const extent = { rows: 0, columns: 0 };
  let column = 0;
  let tags = 0;
  for (const [, tag, attributes = ''] of xml
    .toString('latin1')
    .matchAll(/<(?:[^\s<>:]+:)?(row|c)(?=[\s/>])([^<]*)/g)) {
    const place = placeOf(attributes);
    column = tag === 'row' ? 0 : Math.max(column + 1, place?.column ?? 0);
    extent.rows = Math.max(extent.rows + (tag === 'row' ? 1 : 0), place?.row ?? 0);
    extent.columns = Math.max(extent.columns, column);
    assertExtent(extent.rows, extent.rows * extent.columns);
    if ((tags += 1) % TAGS_PER_TURN === 0) await nextTurn();
  }
  return extent;
}

// The library reads a failed formula as an empty cell, which would pass for "no joining date".
function withErrorsAsText(sheet: Buffer): Buffer {
  if (!sheet.includes(' t="e"')) return sheet;
  return Buffer.from(sheet.toString('latin1').replaceAll(' t="e"', ' t="str"'), 'latin1');
}

async function measuredCopy(zip: Buffer): Promise<Buffer> {
  const parts = await unpackXml(zip);
  const total = { rows: 0, cells: 0 };
  for (const [name, xml] of parts) {
    if (!xml.includes('sheetData')) continue;
    const { rows, columns } = await extentOf(xml);
    assertExtent((total.rows += rows), (total.cells += rows * columns));
    parts.set(name, withErrorsAsText(xml));
  }
  return Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }).buffer);
}

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  // Excel shows 15 digits, and what follows them is rounding noise.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

/** Each tab's rows, as text. */
export async function readXlsx(zip: Buffer): Promise<{ name: string; rows: string[][] }[]> {
  try {
    const tabs = await readWorkbook(await measuredCopy(zip));
    return tabs.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(row => row.map(cellText)),
    }));
  } catch (error) {
    throw error instanceof Problem ? error : badFile('sheet_unreadable');
  }
}
