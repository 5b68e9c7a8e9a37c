import type { WorkLocation } from '@paband/core/api/locations';
import type { LocationRow } from './tables';

export function presentLocation(row: LocationRow): WorkLocation {
  return { ...row, archived: row.archived === 1 };
}
