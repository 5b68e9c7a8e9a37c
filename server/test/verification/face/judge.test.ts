import { expect, test } from 'vitest';
import { compareFaces } from '../../../src/verification/face/judge';

test.each([
  [-1, 0],
  [0, 0],
  [0.25, 0.4],
  [0.5, 0.8],
  [0.75, 0.9],
  [1, 1],
])('a cosine of %d scores %d', (cosine, score) => {
  const other = Float32Array.of(cosine, Math.sqrt(1 - cosine ** 2));
  expect(compareFaces(Float32Array.of(1, 0), other)).toBeCloseTo(score, 6);
});

test('a damaged template matches nobody', () => {
  expect(compareFaces(Float32Array.of(1, 0), Float32Array.of(0, 0))).toBe(0);
  expect(compareFaces(Float32Array.of(1, 0), Float32Array.of(NaN, 1))).toBe(0);
});
