import { clamp } from 'es-toolkit';
import type { Box } from './geometry';
import type { Network } from './networks';
import { crop, toBgr, type Picture } from './sampling';

const SIDE = 128;
// The model looks well beyond the face, where the edges of a print or a screen show.
const CONTEXT = 2.7;

/** From 0, a picture held up to the camera, to 1, a live face. */
export async function rateLiveness(network: Network, picture: Picture, face: Box): Promise<number> {
  const extent = Math.min(CONTEXT * face.height, picture.width, picture.height);
  const centre = {
    x: clamp(face.centre.x, extent / 2, picture.width - extent / 2),
    y: clamp(face.centre.y, extent / 2, picture.height - extent / 2),
  };
  const view = { width: SIDE, height: SIDE, centre, scale: extent / SIDE, angle: 0 };
  const [logits] = await network(toBgr(crop(picture, view)), [3, SIDE, SIDE]);
  const live = logits![0]!;
  return 1 / logits!.reduce((sum, logit) => sum + Math.exp(logit - live), 0);
}
