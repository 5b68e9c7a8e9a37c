import { maxBy } from 'es-toolkit';
import { centroid, middleOf, offset, pointIn, type Box, type Point, type View } from './geometry';
import type { Network } from './networks';
import { centreOn, crop, type Picture } from './sampling';

const INPUT = { width: 320, height: 240 };
const MIN_CONFIDENCE = 0.6;
const MAX_OVERLAP = 0.3;

interface Candidate extends Box {
  confidence: number;
}

/** The face of the person at the camera. Bystanders are ignored. */
export async function detectFace(network: Network, picture: Picture): Promise<Box | null> {
  const scale = Math.max(picture.width / INPUT.width, picture.height / INPUT.height);
  const view = { ...INPUT, centre: middleOf(picture), scale, angle: 0 };
  const input = centreOn(127, crop(picture, view));
  const [scores, corners] = await network(input, [3, INPUT.height, INPUT.width]);
  const faces = distinctFaces(candidates(scores!, corners!, view));
  return maxBy(faces, face => prominence(face, view.centre)) ?? null;
}

// Someone leaning in at the edge must not win by being a little larger, nor someone far behind by
// standing in the middle. So a face's size counts in full at the middle, and for nothing in a corner.
function prominence(face: Box, middle: Point): number {
  const { x, y } = offset(middle, face.centre);
  return face.height * (1 - Math.hypot(x, y) / Math.hypot(middle.x, middle.y));
}

function candidates(scores: Float32Array, corners: Float32Array, view: View): Candidate[] {
  const found: Candidate[] = [];
  for (let i = 0; i < scores.length / 2; i++) {
    const confidence = scores[2 * i + 1]!;
    if (confidence <= MIN_CONFIDENCE) continue;
    const from = pointIn(view, corners[4 * i]!, corners[4 * i + 1]!);
    const to = pointIn(view, corners[4 * i + 2]!, corners[4 * i + 3]!);
    const size = { width: to.x - from.x, height: to.y - from.y };
    found.push({ ...size, centre: centroid([from, to]), confidence });
  }
  return found;
}

function distinctFaces(found: Candidate[]): Box[] {
  const faces: Box[] = [];
  for (const candidate of found.toSorted((a, b) => b.confidence - a.confidence)) {
    if (faces.every(face => overlap(face, candidate) <= MAX_OVERLAP)) faces.push(candidate);
  }
  return faces;
}

function area(box: Box): number {
  return box.width * box.height;
}

/** Intersection over union. */
function overlap(a: Box, b: Box): number {
  const shared =
    sharedLength(a.width, b.width, a.centre.x - b.centre.x) *
    sharedLength(a.height, b.height, a.centre.y - b.centre.y);
  return shared / (area(a) + area(b) - shared);
}

function sharedLength(a: number, b: number, betweenCentres: number): number {
  return Math.max(0, Math.min(a, b, (a + b) / 2 - Math.abs(betweenCentres)));
}
