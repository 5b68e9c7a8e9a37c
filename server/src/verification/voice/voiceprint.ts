import type { Template } from '../matcher';
import { normalise } from '../vectors';
import { shareOut, type Gaussian, type Share } from './mixture';

// A sound heard for this many frames moves its Gaussian halfway towards the speaker.
const RELEVANCE_FRAMES = 4;

/** The direction in which this speech pulls the background model. */
export function voiceprint(mixture: Gaussian[], speech: Float32Array[]): Template {
  return normalise(Float32Array.from(shareOut(mixture, speech).flatMap(meanShifts)));
}

function meanShifts({ gaussian, frames, moments }: Share): number[] {
  return gaussian.means.map((mean, i) => {
    const shift = (moments[i]! - frames * mean) / (frames + RELEVANCE_FRAMES);
    return shift * Math.sqrt(gaussian.weight / gaussian.variances[i]!);
  });
}
