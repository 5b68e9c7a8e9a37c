import { sum } from 'es-toolkit';
import { dot } from '../vectors';
import { FEATURE_SIZE } from './features';

/** One kind of speech sound: a Gaussian with a diagonal covariance. */
export interface Gaussian {
  weight: number;
  means: number[];
  variances: number[];
}

/** The part of some speech that one Gaussian explains. */
export interface Share {
  gaussian: Gaussian;
  frames: number;
  /** The sums of the features, then the sums of their squares. */
  moments: Float32Array;
}

const NEGLIGIBLE_SHARE = 1e-4;

/** Divides each frame among the Gaussians, by how likely each is to have produced it. */
export function shareOut(mixture: Gaussian[], speech: Float32Array[]): Share[] {
  const densities = mixture.map(logDensity);
  const shares = mixture.map(gaussian => ({
    gaussian,
    frames: 0,
    moments: new Float32Array(2 * FEATURE_SIZE),
  }));
  const powers = new Float32Array(2 * FEATURE_SIZE);
  for (const frame of speech) {
    const squares = frame.map(value => value * value);
    powers.set(frame);
    powers.set(squares, FEATURE_SIZE);
    const logs = densities.map(({ constant, factors }) => constant + dot(factors, powers));
    const best = Math.max(...logs);
    const likelihoods = logs.map(log => Math.exp(log - best));
    const total = sum(likelihoods);
    shares.forEach((share, i) => addFrame(share, powers, likelihoods[i]! / total));
  }
  return shares;
}

function addFrame(share: Share, powers: Float32Array, part: number): void {
  if (part < NEGLIGIBLE_SHARE) return;
  share.frames += part;
  for (let i = 0; i < powers.length; i++) {
    share.moments[i] = share.moments[i]! + part * powers[i]!;
  }
}

/** A Gaussian's log density is linear in a frame's features and their squares. */
function logDensity(gaussian: Gaussian): { constant: number; factors: Float32Array } {
  const { weight, means, variances } = gaussian;
  const linear = Float32Array.from(variances, (variance, i) => means[i]! / variance);
  const spread = sum(variances.map(Math.log)) + dot(linear, Float32Array.from(means));
  return {
    constant: Math.log(weight) - spread / 2,
    factors: Float32Array.of(...linear, ...variances.map(variance => -0.5 / variance)),
  };
}
