import { isRealDate } from '@paband/core/input/fields';
import type { LocalDate } from '@paband/core/time/dates';

/** Anyone can edit an address, so what is not a date there counts as none. */
export function addressDate(text: string | undefined): LocalDate | undefined {
  return text && isRealDate(text) ? text : undefined;
}
