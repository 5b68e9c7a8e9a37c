import type { MessageCode, MessageValues } from '@paband/core/messages/catalog';
import { Problem } from '../http/problem';

// Both count empty ones, of which a formatted sheet can have far more than it has data.
const MAX_ROWS = 100_000;
const MAX_CELLS = 2_000_000;

export function badFile(code: MessageCode, values?: MessageValues, status = 422): Problem {
  return new Problem(status, code, { values, errors: { file: code } });
}

export function sheetTooLarge(): Problem {
  return badFile('sheet_too_large', {}, 413);
}

export function assertExtent(rows: number, cells: number): void {
  if (!(rows <= MAX_ROWS && cells <= MAX_CELLS)) throw sheetTooLarge();
}
