import { centroid, offset, pointIn, type Box, type Point } from './geometry';
import type { Network } from './networks';
import { smoothCrop, toGrey, type Picture } from './sampling';

const SIDE = 64;
const SECOND_PASS_MARGIN = 1.3;

/** Left and right are as seen in the picture. */
export type Landmarks = [
  leftEye: Point,
  rightEye: Point,
  nose: Point,
  mouthLeft: Point,
  mouthRight: Point,
];

/** The model is most exact on a level face, so a first pass only serves to level the second. */
export async function findLandmarks(
  network: Network,
  picture: Picture,
  face: Box,
): Promise<Landmarks> {
  async function outlineIn(centre: Point, extent: number, angle: number): Promise<Point[]> {
    const view = { width: SIDE, height: SIDE, centre, scale: extent / SIDE, angle };
    const input = toGrey(smoothCrop(picture, view)).map(value => value / 256);
    const pairs = (await network(input, [1, SIDE, SIDE]))[0]!;
    return Array.from({ length: pairs.length / 2 }, (_, i) =>
      pointIn(view, pairs[2 * i]!, pairs[2 * i + 1]!),
    );
  }

  const rough = await outlineIn(face.centre, face.height, 0);
  const { centre, width, height } = bounds(rough);
  const eyes = eyeLine(landmarksOf(rough));
  const extent = SECOND_PASS_MARGIN * Math.max(width, height);
  return landmarksOf(await outlineIn(centre, extent, Math.atan2(eyes.y, eyes.x)));
}

function eyeLine([leftEye, rightEye]: Landmarks): Point {
  return offset(leftEye, rightEye);
}

// The indices are those of the common 68-point face outline.
function landmarksOf(outline: Point[]): Landmarks {
  const amid = (...indices: number[]) => centroid(indices.map(index => outline[index]!));
  return [amid(37, 38, 40, 41), amid(43, 44, 46, 47), amid(30), amid(48, 60), amid(54, 64)];
}

function bounds(points: Point[]): Box {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const from = { x: Math.min(...xs), y: Math.min(...ys) };
  const to = { x: Math.max(...xs), y: Math.max(...ys) };
  return { centre: centroid([from, to]), width: to.x - from.x, height: to.y - from.y };
}
