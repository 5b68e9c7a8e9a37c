import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { assertExtent, badFile, sheetTooLarge } from './limits';
import { slices } from './slices';

const DELIMITERS = [',', ';', '\t', '|'];
const SLICE_BYTES = 16 * 1024;
const MAX_ROW_BYTES = 256 * 1024;

const LENIENT = {
  bom: true,
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/** The delimiter is the one that makes a header appear near the top. */
function delimiterOf(bytes: Buffer, isHeader: (cells: string[]) => boolean): string | undefined {
  const top = bytes.subarray(0, SLICE_BYTES);
  return DELIMITERS.find(delimiter =>
    parseAll(top, {
      ...LENIENT,
      delimiter,
      skip_empty_lines: true,
      skip_records_with_error: true,
      to: 200,
    }).some(isHeader),
  );
}

/** Hands over each row, or none if the file has no header. */
export async function readCsv(
  bytes: Buffer,
  isHeader: (cells: string[]) => boolean,
  onRow: (cells: string[]) => void,
): Promise<void> {
  const delimiter = delimiterOf(bytes, isHeader);
  if (!delimiter) return;
  const seen = { rows: 0, cells: 0, bytesSinceRow: 0 };

  async function* feed(): AsyncGenerator<Buffer> {
    for await (const slice of slices(bytes, SLICE_BYTES)) {
      seen.bytesSinceRow += slice.length;
      if (seen.bytesSinceRow > MAX_ROW_BYTES) throw sheetTooLarge();
      yield slice;
    }
  }

  function take(cells: string[]): null {
    seen.bytesSinceRow = 0;
    // Excel does not show this line, so it has no row number.
    if (seen.rows === 0 && /^sep=.?$/i.test(cells.join(''))) return null;
    assertExtent((seen.rows += 1), (seen.cells += cells.length));
    onRow(cells);
    return null;
  }

  try {
    await pipeline(feed, parse({ ...LENIENT, delimiter, on_record: take }).resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const code = error.code === 'CSV_QUOTE_NOT_CLOSED' ? 'sheet_open_quote' : 'sheet_unreadable';
    throw badFile(code, { row: seen.rows + 1 });
  }
}
