// Urdu keyboards type U+06F0–9 and Arabic ones U+0660–9; both end in the digit's value.
const EASTERN_DIGITS = /[\u06f0-\u06f9\u0660-\u0669]/g;
// Copying from right-to-left text brings these invisible marks along.
const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/** A typed number with Western digits and plain separators. */
export function plainDigits(typed: string): string {
  return typed
    .replace(EASTERN_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(DIRECTION_MARKS, '')
    .replace(DASHES, '-')
    .replace(/[\u066b\u06d4]/g, '.')
    .replace(/[\u066c\u060c]/g, ',')
    .trim();
}

/** A number as people type it, with thousands or lakhs marked by commas. NaN if it is not one. */
export function parseNumber(typed: string): number {
  const digits = plainDigits(typed);
  const wellFormed = /^[-+]?(\d+|\d{1,3}([, \u00a0]\d{2,3})*[, \u00a0]\d{3})(\.\d+)?$/;
  return wellFormed.test(digits) ? Number(digits.replace(/[, \u00a0]/g, '')) : NaN;
}

/** Paisa from rupees as people write them: "Rs 1,50,000/-". NaN if it is not an amount. */
export function parseRupees(typed: string): number {
  const amount = plainDigits(typed).replace(/(rs\.?|pkr|₨|روپے)\s*|\/[-=]?$/gi, '');
  return /\.\d{3}/.test(amount) ? NaN : Math.round(parseNumber(amount) * 100);
}
