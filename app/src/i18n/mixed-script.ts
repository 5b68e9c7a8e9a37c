const RIGHT_TO_LEFT_MARK = '\u200F';
const URDU_LETTER = /[\u0600-\u06FF]/;
const LATIN_LETTER = /[a-z]/i;
const START_OF_A_PART = /^|· |، /g;

/**
 * Keeps an Urdu line in reading order around names in Latin letters. Such a name would otherwise
 * turn the whole line left to right if it came first, and pull a following number into itself.
 */
export function inUrduOrder(text: string): string {
  const mixed = URDU_LETTER.test(text) && LATIN_LETTER.test(text);
  return mixed ? text.replace(START_OF_A_PART, `$&${RIGHT_TO_LEFT_MARK}`) : text;
}
