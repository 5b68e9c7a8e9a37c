import { badFile } from './limits';

export interface TableRow {
  /** As Excel numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  header: TableRow;
  rows: TableRow[];
}

interface TablePlan {
  isHeader: (cells: string[]) => boolean;
  maxRows: number;
}

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';
const TITLE_ROWS = 200;

// `="0300…"` and `'0300…` are the two ways of telling Excel that something is text.
function withoutTextMarks(cell: string): string {
  return cell.trim().replace(/^="([^"]*)"$|^'(?=[\d=+@-])/, '$1');
}

/** The one tab that holds a list. Reading only the first of several would drop people unseen. */
async function listInWorkbook(bytes: Buffer, { isHeader }: TablePlan): Promise<string[][]> {
  const { readXlsx } = await import('./read-xlsx');
  const headed = (await readXlsx(bytes)).filter(({ rows }) =>
    rows.slice(0, TITLE_ROWS).some(isHeader),
  );
  const lists = headed.filter(({ rows }) => rows.findIndex(isHeader) < rows.length - 1);
  if (lists.length > 1) {
    throw badFile('sheet_several_lists', { tabs: lists.map(tab => tab.name).join(', ') });
  }
  return (lists[0] ?? headed[0])?.rows ?? [];
}

/** The header and the filled rows below it, from CSV or xlsx. Null if no row is a header. */
export async function readTable(bytes: Buffer, plan: TablePlan): Promise<Table | null> {
  const kept: TableRow[] = [];
  let number = 0;

  function take(row: string[]): void {
    number += 1;
    const cells = row.map(withoutTextMarks);
    if (kept.length === 0 ? plan.isHeader(cells) : cells.some(Boolean))
      kept.push({ number, cells });
    if (kept.length - 1 > plan.maxRows) {
      throw badFile('sheet_too_many_rows', { limit: plan.maxRows.toLocaleString('en') }, 413);
    }
  }

  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_OFFICE_SIGNATURE) throw badFile('sheet_old_or_locked');
  if (signature === ZIP_SIGNATURE) (await listInWorkbook(bytes, plan)).forEach(take);
  else await (await import('./read-csv')).readCsv(bytes, plan.isHeader, take);

  const [header, ...rows] = kept;
  return header ? { header, rows } : null;
}
