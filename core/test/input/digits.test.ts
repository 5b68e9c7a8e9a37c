import { describe, expect, it } from 'vitest';
import { parseNumber, parseRupees, plainDigits } from '../../src/input/digits';

describe('typed numbers', () => {
  it('turns Urdu and Arabic digits into Western ones, without direction marks', () => {
    expect(plainDigits('\u200f۰۱۲۳۴۵۶۷۸۹ ٠١٢٣٤٥٦٧٨٩\u202c')).toBe('0123456789 0123456789');
  });

  it.each([
    ['150', 150],
    [' 2,000 ', 2000],
    ['1,50,000', 150_000],
    ['60 000', 60_000],
    ['−31.5', -31.5],
    ['۳۱٫۵', 31.5],
  ])('reads %s', (typed, value) => {
    expect(parseNumber(typed)).toBe(value);
  });

  it.each(['', '1,5', '31,52', '1.2.3', '1e3', '0x10', '12 m'])('does not guess at "%s"', typed => {
    expect(parseNumber(typed)).toBeNaN();
  });
});

describe('typed rupees', () => {
  it.each([
    ['Rs 1,50,000', 15_000_000],
    ['Rs. 45,000/-', 4_500_000],
    ['45000 PKR', 4_500_000],
    ['۴۵۰۰۰ روپے', 4_500_000],
    ['1,234.56', 123_456],
    ['0', 0],
  ])('reads %s as paisa', (typed, paisa) => {
    expect(parseRupees(typed)).toBe(paisa);
  });

  it.each(['45.000', '45k', '$450', 'Rs'])('does not guess at "%s"', typed => {
    expect(parseRupees(typed)).toBeNaN();
  });
});
