import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { lacksSharedData, sharedPath } from '../../../dev/shared-data';
import { readSpeakers } from '../../../scripts/voice/speakers';
import {
  BACKGROUND_MODEL_FILE,
  readBackgroundModel,
} from '../../src/verification/voice/background-model';
import { createVoiceMatcher } from '../../src/verification/voice/voice-matcher';
import { builtMatcher, take, templateOf } from './voice-support';

const NOW = { urgent: true };
const HALF_SECOND_BYTES = 16_000;

describe.skipIf(lacksSharedData('voices'))('voice matching', () => {
  const { matcher, assetsDir } = builtMatcher();

  it('passes each speaker as themselves and as nobody else', async () => {
    const speakers = ['01m', '02m', '04m', '12f', '26f', '36f'];
    for (const claimed of speakers) {
      const template = await templateOf(matcher, claimed);
      for (const speaker of speakers) {
        const { score } = await matcher.match(take(speaker, 4), template, NOW);
        expect(score >= 0.75, `${speaker} as ${claimed}: ${score}`).toBe(speaker === claimed);
      }
    }
  });

  it('compares templates on the scale of a match', async () => {
    const template = await templateOf(matcher, '01m');
    const { score } = await matcher.match(take('01m', 5), template, NOW);
    expect(matcher.compare(await templateOf(matcher, '01m', [5]), template)).toBe(score);
  });

  it('scores lower when the operator asks for a closer likeness', async () => {
    const strict = createVoiceMatcher({ assetsDir, workers: 1, passCosine: 0.5 });
    const first = await templateOf(matcher, '12f', [1]);
    const later = await templateOf(matcher, '12f', [6]);
    expect(strict.compare(first, later)).toBeLessThan(matcher.compare(first, later));
  });

  it('enrols every honest speaker and keeps their three recordings', async () => {
    for (const { name, takes } of readSpeakers(sharedPath('voices'))) {
      const enrolled = await matcher.enroll(takes.slice(0, 3));
      expect(enrolled.ok && enrolled.keep.length, name).toBe(3);
    }
  });

  it('names the enrollment recording that is someone else', async () => {
    const enrolled = await matcher.enroll([take('01m', 1), take('02m', 2), take('01m', 3)]);
    expect(enrolled).toEqual({ ok: false, hints: [null, 'no_match', null] });
  });

  it('refuses an enrollment by three different people', async () => {
    const enrolled = await matcher.enroll([take('01m', 1), take('02m', 1), take('12f', 1)]);
    expect(enrolled).toEqual({ ok: false, hints: ['no_match', 'no_match', 'no_match'] });
  });

  it('says what is wrong with each enrollment recording, and blames no good one', async () => {
    const short = take('01m', 2).subarray(0, HALF_SECOND_BYTES);
    const enrolled = await matcher.enroll([take('01m', 1), short, new Uint8Array()]);
    expect(enrolled).toEqual({ ok: false, hints: [null, 'too_short', 'unreadable'] });
  });

  it('rebuilds from any recordings that it can read', async () => {
    const samples = [take('01m', 1), take('02m', 1), take('01m', 2).subarray(0, HALF_SECOND_BYTES)];
    expect((await matcher.enroll(samples, { rebuild: true })).ok).toBe(true);
    expect((await matcher.enroll([new Uint8Array()], { rebuild: true })).ok).toBe(false);
    expect((await matcher.enroll([], { rebuild: true })).ok).toBe(false);
  });
});

describe('the voice matcher', () => {
  const { matcher, assetsDir } = builtMatcher();

  it('changes its model id when the background model changes, and only then', () => {
    const currentId = () => createVoiceMatcher({ assetsDir, workers: 1 }).modelId;
    const shippedId = matcher.modelId;
    expect(currentId()).toBe(shippedId);

    const model = readBackgroundModel(assetsDir);
    model.mixture[0].means[0] += 0.01;
    writeFileSync(path.join(assetsDir, BACKGROUND_MODEL_FILE), JSON.stringify(model));
    expect(currentId()).not.toBe(shippedId);
  });

  it('fails instead of blaming the recording when its worker is missing', async () => {
    const broken = createVoiceMatcher({ assetsDir: path.join(assetsDir, 'missing'), workers: 1 });
    await expect(broken.match(new Uint8Array(8), new Float32Array(), NOW)).rejects.toThrow();
    await broken.close();
  });

  it.each([0, 0.6, NaN])('will not start with a pass cosine of %d', passCosine => {
    expect(() => createVoiceMatcher({ assetsDir, workers: 1, passCosine })).toThrow(/pass cosine/);
  });
});
