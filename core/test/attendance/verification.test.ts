import { expect, test } from 'vitest';
import { attemptsLeft, scorePasses } from '@paband/core/attendance/verification';

test('a face passes from 0.80 and a voice from 0.75', () => {
  expect([0.79, 0.8].map(score => scorePasses('face', score))).toEqual([false, true]);
  expect([0.74, 0.75].map(score => scorePasses('voice', score))).toEqual([false, true]);
});

test('the third mismatch is the last, or the first when nobody can retry', () => {
  expect([1, 2, 3, 4].map(mismatches => attemptsLeft(mismatches, true))).toEqual([2, 1, 0, 0]);
  expect(attemptsLeft(1, false)).toBe(0);
});
