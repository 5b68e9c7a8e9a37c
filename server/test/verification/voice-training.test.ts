import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { fitMixture } from '../../../scripts/voice/fit-mixture';
import { seededRandom } from '../../../scripts/voice/rooms';
import { FEATURE_SIZE } from '../../src/verification/voice/features';

describe('training the background model', () => {
  it('gives a small group of speakers as much weight as a large one', () => {
    const random = seededRandom(1);
    const speechAround = (centre: number, length: number) =>
      Array.from({ length }, () => new Float32Array(FEATURE_SIZE).map(() => centre + random()));

    const mixture = fitMixture([speechAround(1, 400), speechAround(-2, 2000)]);

    const ofSmallGroup = mixture.filter(({ means }) => means[0] > 0);
    expect(sumBy(mixture, ({ weight }) => weight)).toBeCloseTo(1);
    expect(sumBy(ofSmallGroup, ({ weight }) => weight)).toBeCloseTo(0.5);
  });
});
