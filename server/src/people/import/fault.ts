import type { ImportColumn } from '@paband/core/api/employee-import';
import type { MessageCode, MessageValues } from '@paband/core/messages/catalog';

/** Why a cell could not be read. */
export class Unreadable {
  constructor(
    readonly code: MessageCode,
    readonly values?: MessageValues,
  ) {}
}

export interface Fault {
  row: number;
  column: ImportColumn | null;
  /** The cell as it stands in the file. */
  value: string;
  code: MessageCode;
  values?: MessageValues;
}
