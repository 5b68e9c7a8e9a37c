import { PASS_MARKS } from '@paband/core/attendance/verification';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { afterAll, assert, beforeAll, describe, expect, test } from 'vitest';
import { lacksSharedData, sharedEntries } from '../../../../dev/shared-data';
import { createFaceMatcher } from '../../../src/verification/face/face-matcher';
import { builtAssets } from './built-assets';

const matcher = createFaceMatcher({ assetsDir: await builtAssets(), workers: 1 });
afterAll(() => matcher.close());

const photoOf = (folder: string, index: number) =>
  readFileSync(sharedEntries('faces', folder)[index]!);
const worker = (index: number) => photoOf('lfw/Abdullah_Gul', index);
const colleague = (index: number) => photoOf('lfw/Adrien_Brody', index);

const dark = (photo: Buffer) => sharp(photo).linear(0.2, 0).toBuffer();
const blurred = (photo: Buffer) => sharp(photo).blur(4).toBuffer();
const distant = (photo: Buffer) => scene({ photo, side: 95, left: 270 });

async function scene(...people: { photo: Buffer; side: number; left: number }[]) {
  const layers = people.map(async ({ photo, side, left }) => ({
    input: await sharp(photo).resize(side).toBuffer(),
    left,
    top: Math.round(240 - side / 2),
  }));
  return sharp({ create: { width: 640, height: 480, channels: 3, background: '#999' } })
    .composite(await Promise.all(layers))
    .jpeg()
    .toBuffer();
}

async function enrolled(photos: Uint8Array[], rebuild = false) {
  const result = await matcher.enroll(photos, { rebuild });
  assert(result.ok, 'The photos did not enrol');
  return result;
}

describe.skipIf(lacksSharedData('faces'))('with real faces', () => {
  let template: Float32Array;
  const match = (photo: Uint8Array) => matcher.match(photo, template, { urgent: true });
  const passes = async (photo: Uint8Array) => (await match(photo)).score >= PASS_MARKS.face;

  beforeAll(async () => {
    ({ template } = await enrolled([0, 1, 2].map(worker)));
  });

  test('passes the enrolled person and not a colleague', async () => {
    expect(await passes(worker(3))).toBe(true);
    expect(await passes(colleague(3))).toBe(false);
    expect((await match(colleague(3))).hint).toBe('no_match');
  });

  test('passes a photo stored sideways with an EXIF orientation', async () => {
    const sideways = await sharp(worker(3)).rotate(270).toBuffer();
    const tagged = await sharp(sideways).withMetadata({ orientation: 6 }).toBuffer();
    expect(await passes(tagged)).toBe(true);
  });

  test.each([
    ['PNG with alpha', () => sharp(worker(3)).ensureAlpha().png()],
    ['16-bit PNG', () => sharp(worker(3)).toColourspace('rgb16').png()],
    ['WebP', () => sharp(worker(3)).webp()],
    ['grey JPEG', () => sharp(worker(3)).toColourspace('b-w')],
    ['Display P3 JPEG', () => sharp(worker(3)).withIccProfile('p3')],
    ['mirrored selfie', () => sharp(worker(3)).flop()],
  ])('passes a %s', async (_, make) => {
    expect(await passes(await make().toBuffer())).toBe(true);
  });

  test.each([-25, 25])('passes a head tilted by %i degrees', async degrees => {
    expect(await passes(await sharp(worker(3)).rotate(degrees).toBuffer())).toBe(true);
  });

  test('judges the person at the camera, not one behind them', async () => {
    const pair = (front: Buffer, behind: Buffer) =>
      scene({ photo: front, side: 400, left: 80 }, { photo: behind, side: 200, left: 440 });
    expect(await passes(await pair(worker(3), colleague(3)))).toBe(true);
    expect(await passes(await pair(colleague(3), worker(3)))).toBe(false);
  });

  test('judges a person who stands off-centre, not one in the middle behind them', async () => {
    const head = sharp(worker(3)).extract({ left: 45, top: 45, width: 160, height: 160 });
    const photo = await scene(
      { photo: colleague(3), side: 150, left: 260 },
      { photo: await head.toBuffer(), side: 260, left: 30 },
    );
    expect(await passes(photo)).toBe(true);
  });

  test('ignores a larger face at the edge', async () => {
    const photo = await scene(
      { photo: colleague(3), side: 270, left: 370 },
      { photo: worker(3), side: 210, left: 205 },
    );
    expect(await passes(photo)).toBe(true);
  });

  describe.each([
    ['too_dark', dark],
    ['blurred', blurred],
    ['too_far', distant],
  ])('a photo that is %s', (hint, spoil) => {
    test('explains a mismatch', async () => {
      expect((await match(await spoil(colleague(3)))).hint).toBe(hint);
    });

    test('must be retaken at enrollment', async () => {
      const result = await matcher.enroll([worker(0), await spoil(worker(1)), worker(2)]);
      expect(result).toEqual({ ok: false, hints: [null, hint, null] });
    });
  });

  test('passes a dark photo that still shows the person', async () => {
    expect(await passes(await dark(worker(3)))).toBe(true);
  });

  test('flags a printed photo without lowering its score', async () => {
    const own = await enrolled([0, 1, 2].map(index => photoOf('live/0001', index)));
    const check = (photo: Buffer) => matcher.match(photo, own.template, { urgent: true });
    const print = await check(photoOf('printed/0001', 0));
    expect(print.possibleSpoof).toBe(true);
    expect(print.score).toBeGreaterThan(PASS_MARKS.face);
    expect((await check(photoOf('live/0001', 3))).possibleSpoof).toBe(false);
  });

  test.each([0, 1, 2])('points at enrollment photo %i when it shows someone else', async odd => {
    const result = await matcher.enroll([0, 1, 2].map(worker).with(odd, colleague(0)));
    const hints = [0, 1, 2].map(index => (index === odd ? 'no_match' : null));
    expect(result).toEqual({ ok: false, hints });
  });

  test('points at every enrollment photo when they show three people', async () => {
    const result = await matcher.enroll([worker(0), colleague(0), photoOf('lfw/Al_Gore', 0)]);
    expect(result).toEqual({ ok: false, hints: ['no_match', 'no_match', 'no_match'] });
  });

  test('rebuilds a template from the photos that it kept', async () => {
    const first = await enrolled([0, 1, 2].map(colleague));
    const rebuilt = await enrolled(
      first.keep.map(({ bytes }) => bytes),
      true,
    );
    expect(matcher.compare(rebuilt.template, first.template)).toBeGreaterThan(0.99);
    expect(matcher.compare(rebuilt.template, template)).toBeLessThan(PASS_MARKS.face);
  });

  test('rebuilds from poor photos as long as one shows a face', async () => {
    const lost = new Uint8Array();
    const rebuilt = await enrolled([await dark(worker(0)), lost, worker(2)], true);
    expect(matcher.compare(rebuilt.template, template)).toBeGreaterThan(PASS_MARKS.face);
    expect(await matcher.enroll([lost], { rebuild: true })).toEqual({
      ok: false,
      hints: ['unreadable'],
    });
  });
});
