import { plainDigits } from './digits';

// An Arabic keyboard types these three letters with other code points than an Urdu one.
const URDU_LETTERS: Record<string, string> = {
  '\u064a': '\u06cc',
  '\u0643': '\u06a9',
  '\u0647': '\u06c1',
};

/** The form in which names and codes are compared, whatever their case, spacing or keyboard. */
export function matchKey(typed: string): string {
  return plainDigits(typed.normalize('NFKC'))
    .replace(/[\u064a\u0643\u0647]/g, letter => URDU_LETTERS[letter] ?? letter)
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/\s+/g, ' ')
    .toLowerCase();
}
