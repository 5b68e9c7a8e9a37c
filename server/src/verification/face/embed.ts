import { normalise } from '../vectors';
import { ALIGNED_SIDE } from './align';
import type { Network } from './networks';
import { centreOn, toBgr, type Planes } from './sampling';

/** A unit vector that lies close to those of the same person's other photos. */
export async function embedFace(network: Network, aligned: Planes): Promise<Float32Array> {
  const input = centreOn(127.5, toBgr(aligned));
  const [features] = await network(input, [3, ALIGNED_SIDE, ALIGNED_SIDE]);
  return normalise(features!);
}
