import { range, sumBy, unzip } from 'es-toolkit';
import { FEATURE_SIZE } from '../../server/src/verification/voice/features';
import { shareOut, type Gaussian, type Share } from '../../server/src/verification/voice/mixture';

const GAUSSIANS = 64;
const ROUNDS_PER_SIZE = 3;
const FINAL_ROUNDS = 8;
const SPLIT_DEVIATIONS = 0.2;
const MIN_VARIANCE = 0.01;

/** Fits a mixture by repeated splitting. Each group counts equally, however much it spoke. */
export function fitMixture(groups: Float32Array[][]): Gaussian[] {
  const features = range(FEATURE_SIZE);
  let mixture = [{ weight: 1, means: features.map(() => 0), variances: features.map(() => 1) }];
  while (mixture.length < GAUSSIANS) {
    mixture = mixture.flatMap(split);
    const rounds = mixture.length < GAUSSIANS ? ROUNDS_PER_SIZE : FINAL_ROUNDS;
    for (let round = 0; round < rounds; round++) mixture = improve(mixture, groups);
  }
  return mixture;
}

function split({ weight, means, variances }: Gaussian): Gaussian[] {
  return [-SPLIT_DEVIATIONS, SPLIT_DEVIATIONS].map(shift => ({
    weight: weight / 2,
    means: means.map((mean, i) => mean + shift * Math.sqrt(variances[i]!)),
    variances,
  }));
}

/** One round of expectation-maximisation. */
function improve(mixture: Gaussian[], groups: Float32Array[][]): Gaussian[] {
  const sharesByGroup = groups.map(speech => {
    const frameWeight = 1 / (speech.length * groups.length);
    return shareOut(mixture, speech).map(share => ({ ...share, frameWeight }));
  });
  return unzip(sharesByGroup).map(estimate);
}

function estimate(shares: (Share & { frameWeight: number })[]): Gaussian {
  const weight = sumBy(shares, share => share.frameWeight * share.frames);
  const moment = (i: number): number =>
    sumBy(shares, share => share.frameWeight * share.moments[i]!) / weight;
  const means = range(FEATURE_SIZE).map(moment);
  const variances = means.map((mean, i) =>
    Math.max(MIN_VARIANCE, moment(FEATURE_SIZE + i) - mean ** 2),
  );
  return { weight, means, variances };
}
