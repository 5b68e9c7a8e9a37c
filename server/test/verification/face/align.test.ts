import { expect, test } from 'vitest';
import { alignedView } from '../../../src/verification/face/align';
import type { Point } from '../../../src/verification/face/geometry';
import type { Landmarks } from '../../../src/verification/face/landmarks';

/** The model's own five points, moved. */
const face = (move: (x: number, y: number) => Point): Landmarks => [
  move(38.29, 51.7),
  move(73.53, 51.5),
  move(56.03, 71.74),
  move(41.55, 92.37),
  move(70.73, 92.2),
];

test('finds the crop of a face that was enlarged, turned and moved', () => {
  expect(alignedView(face((x, y) => ({ x: 400 - 3 * y, y: 20 + 3 * x })))).toMatchObject({
    scale: expect.closeTo(3),
    angle: expect.closeTo(Math.PI / 2),
    centre: { x: expect.closeTo(232), y: expect.closeTo(188) },
  });
});

test('does not zoom in on a profile, which is narrower but no shorter', () => {
  expect(alignedView(face((_, y) => ({ x: 56, y }))).scale).toBeCloseTo(1);
});
