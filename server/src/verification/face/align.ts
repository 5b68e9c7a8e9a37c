import { zip } from 'es-toolkit';
import { centroid, middleOf, offset, stepFrom, type View } from './geometry';
import type { Landmarks } from './landmarks';

export const ALIGNED_SIDE = 112;

// Where the embedding model expects each landmark.
const EXPECTED: Landmarks = [
  { x: 38.29, y: 51.7 },
  { x: 73.53, y: 51.5 },
  { x: 56.03, y: 71.74 },
  { x: 41.55, y: 92.37 },
  { x: 70.73, y: 92.2 },
];

/**
 * The crop that, by least squares, brings the landmarks closest to their expected places. The error
 * is measured in the crop: measured in the picture, it would zoom in on a turned head.
 */
export function alignedView(landmarks: Landmarks): View {
  const expectedCentre = centroid(EXPECTED);
  const foundCentre = centroid(landmarks);
  let along = 0;
  let across = 0;
  let spread = 0;
  for (const [expected, found] of zip(EXPECTED, landmarks)) {
    const from = offset(expectedCentre, expected);
    const to = offset(foundCentre, found);
    along += from.x * to.x + from.y * to.y;
    across += from.x * to.y - from.y * to.x;
    spread += to.x ** 2 + to.y ** 2;
  }
  const size = { width: ALIGNED_SIDE, height: ALIGNED_SIDE };
  const fit = { scale: spread / Math.hypot(along, across), angle: Math.atan2(across, along) };
  const centre = stepFrom(foundCentre, offset(expectedCentre, middleOf(size)), fit);
  return { ...size, ...fit, centre };
}
