import { plainDigits } from './digits';

/** Leaves out 0, 1, 2, 5, 8, B, I, L, O, S, U and Z, which get mistaken for one another. */
export const CODE_ALPHABET = '34679ACDEFGHJKMNPQRTVWXY';
export const CODE_LENGTH = 8;
export const PIN_LENGTH = 6;

function withoutSeparators(typed: string): string {
  return plainDigits(typed).replace(/[\s()-]/g, '');
}

/** The 13 digits of a CNIC, or null. */
export function parseCnic(typed: string): string | null {
  const digits = withoutSeparators(typed);
  return /^\d{13}$/.test(digits) ? digits : null;
}

/** A Pakistani mobile number as 03XXXXXXXXX, or null. Spreadsheets drop the leading zero. */
export function parseMobile(typed: string): string | null {
  const match = /^(?:\+92|0092|92)?0?(3\d{9})$/.exec(withoutSeparators(typed));
  return match ? `0${match[1]}` : null;
}

/** An invite, reset or pairing code without its spacing and case. */
export function plainCode(typed: string): string {
  return withoutSeparators(typed).toUpperCase();
}
