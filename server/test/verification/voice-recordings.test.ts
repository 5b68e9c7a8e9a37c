import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { lacksSharedData } from '../../../dev/shared-data';
import { SampleRefused, type Template } from '../../src/verification/matcher';
import { builtMatcher, lacksFfmpeg, record, take, takePath, templateOf } from './voice-support';

const M4A = '-c:a aac -f ipod';
const WEBM = '-c:a libopus -f webm';
const WAV = '-f wav';
const UNREADABLE = { score: 0, hint: 'unreadable', possibleSpoof: false, keep: null };

describe.skipIf(lacksSharedData('voices') || lacksFfmpeg())('reading recordings', () => {
  const { matcher } = builtMatcher();
  const speech = takePath('01m', 4);
  let template: Template;
  const match = (bytes: Uint8Array) => matcher.match(bytes, template, { urgent: true });

  beforeAll(async () => {
    template = await templateOf(matcher, '01m');
  });

  it.each([
    ['stereo AAC', `-ar 44100 -ac 2 ${M4A}`, 'audio/mp4'],
    ['narrow AAC', '-ar 8000 -b:a 24k -c:a aac -f 3gp', 'audio/mp4'],
    ['fragmented AAC', `-ar 48000 -movflags empty_moov -frag_duration 500000 ${M4A}`, 'audio/mp4'],
    ['streamed Opus', `-ar 48000 -b:a 32k -live 1 ${WEBM}`, 'audio/webm'],
    ['stereo Opus', `-ar 48000 -ac 2 ${WEBM}`, 'audio/webm'],
    ['Opus in Ogg', '-c:a libopus -f ogg', 'audio/ogg'],
    ['Opus in MP4', '-c:a libopus -f mp4', 'audio/mp4'],
    ['narrow WAV', `-ar 8000 ${WAV}`, 'audio/wav'],
    ['24-bit stereo WAV', `-ar 48000 -ac 2 -c:a pcm_s24le ${WAV}`, 'audio/wav'],
    ['float WAV', `-ar 22050 -c:a pcm_f32le ${WAV}`, 'audio/wav'],
    ['speech on the right channel alone', `-af pan=stereo|c1=c0 ${WAV}`, 'audio/wav'],
  ])('scores %s like the original, and keeps it', async (_, options, mediaType) => {
    const bytes = record(speech, options);
    const original = await match(take('01m', 4));
    const { score, keep } = await match(bytes);
    expect(score).toBeGreaterThanOrEqual(0.75);
    expect(score).toBeCloseTo(original.score, 1);
    expect(keep?.mediaType).toBe(mediaType);
    expect(bytes.equals(keep!.bytes)).toBe(true);
  });

  describe.each([
    ['AAC', M4A],
    ['Opus', `-live 1 ${WEBM}`],
    ['WAV', WAV],
  ])('%s', (_, format) => {
    it('finds the phrase in a recording of exactly 30 seconds', async () => {
      const bytes = record(speech, `-ar 48000 -af apad=whole_dur=30 ${format}`);
      const original = await match(take('01m', 4));
      expect((await match(bytes)).score).toBeCloseTo(original.score, 1);
    });

    it('refuses 31 seconds', async () => {
      const refusal = match(record('sine=d=31:r=8000', format));
      await expect(refusal).rejects.toBeInstanceOf(SampleRefused);
      await expect(refusal).rejects.toThrow('30 seconds');
    });

    it.each([
      ['one word', speech, '-t 0.6'],
      ['silence', 'anullsrc=r=16000', '-t 3'],
      ['steady noise', 'anoisesrc=c=pink:r=16000:seed=1', '-t 3'],
    ])('finds too little speech in %s', async (_, source, length) => {
      const { score, hint } = await match(record(source, `${length} ${format}`));
      expect({ score, hint }).toEqual({ score: 0, hint: 'too_short' });
    });

    it('cannot read a file cut off before its sound', async () => {
      expect(await match(record(speech, format).subarray(0, 60))).toEqual(UNREADABLE);
    });

    it("answers for another person's damaged recording, and never passes it", async () => {
      const bytes = record(takePath('12f', 4), format);
      const damage = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { minLength: 20 });
      const neverPasses = fc.asyncProperty(damage, async changes => {
        const damaged = new Uint8Array(bytes);
        for (const [at, value] of changes) damaged[at] = value;
        const outcome = await match(damaged).catch(error => error);
        if (!(outcome instanceof SampleRefused)) expect(outcome.score).toBeLessThan(0.75);
      });
      await fc.assert(neverPasses, { seed: 1, numRuns: 15 });
    });
  });

  it.each([M4A, WEBM])('refuses a long recording with hurried timestamps (%s)', async format => {
    const bytes = record('sine=d=40:r=8000', `-bsf:a setts=ts=TS/4 ${format}`);
    await expect(match(bytes)).rejects.toThrow('30 seconds');
  });

  it('refuses more than 5 MB', async () => {
    const refusal = match(new Uint8Array(5 * 1024 * 1024 + 1));
    await expect(refusal).rejects.toBeInstanceOf(SampleRefused);
    await expect(refusal).rejects.toThrow('5 MB');
  });

  it.each([
    ['an empty file', () => new Uint8Array()],
    ['text', () => Buffer.from('four seven one nine three')],
    ['a photo', () => record('testsrc', '-frames:v 1 -f mjpeg')],
    ['a video', () => record('testsrc=d=1', '-c:v mpeg4 -f mp4')],
    ['another codec', () => record(speech, '-c:a flac -f ogg')],
    ['an M4A file that lost its end', () => record(speech, M4A).subarray(0, -2000)],
  ])('cannot read %s', async (_, make) => {
    expect(await match(make())).toEqual(UNREADABLE);
  });
});
