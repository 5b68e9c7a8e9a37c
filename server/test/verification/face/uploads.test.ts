import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { createFaceMatcher } from '../../../src/verification/face/face-matcher';
import { SampleRefused } from '../../../src/verification/matcher';
import { builtAssets } from './built-assets';

const matcher = createFaceMatcher({ assetsDir: await builtAssets(), workers: 1 });
afterAll(() => matcher.close());

const UNREADABLE = { score: 0, hint: 'unreadable', possibleSpoof: false, keep: null };
const match = (photo: Uint8Array) => matcher.match(photo, new Float32Array(512), { urgent: true });
const wall = (width = 640, height = 480, background = '#b8c4cc') =>
  sharp({ create: { width, height, channels: 3, background } });

/** A small JPEG whose header claims another size. */
async function jpegClaiming(width: number, height: number) {
  const jpeg = await wall().jpeg().toBuffer();
  const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, frameHeader + 5);
  jpeg.writeUInt16BE(width, frameHeader + 7);
  return jpeg;
}

describe('an unreadable upload scores 0', () => {
  test.each([
    ['empty', () => new Uint8Array()],
    ['text', () => Buffer.from('not a photo')],
    ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['GIF', () => wall().gif().toBuffer()],
    ['TIFF', () => wall().tiff().toBuffer()],
    ['a header without its pixels', () => jpegClaiming(7000, 7000)],
  ])('%s', async (_, make) => {
    expect(await match(await make())).toEqual(UNREADABLE);
  });

  test.each(['jpeg', 'png', 'webp'] as const)('half a %s', async format => {
    const whole = await wall().toFormat(format).toBuffer();
    expect(await match(whole.subarray(0, whole.length / 2))).toEqual(UNREADABLE);
  });
});

test.each([
  ['10 MB', () => new Uint8Array(10 * 1024 * 1024 + 1)],
  ['50 megapixels', () => jpegClaiming(10_000, 5001)],
  ['50 megapixels', () => jpegClaiming(65_000, 65_000)],
  ['16 megapixels', () => wall(4001, 4000).jpeg({ progressive: true }).toBuffer()],
  ['16 megapixels', () => wall(4001, 4000).png({ progressive: true }).toBuffer()],
])('refuses a photo over %s', async (limit, make) => {
  const photo = await make();
  await expect(match(photo)).rejects.toThrow(limit);
  await expect(matcher.enroll([photo, photo, photo])).rejects.toThrow(SampleRefused);
});

test.each([
  ['a progressive JPEG', () => wall().jpeg({ progressive: true })],
  ['a grey JPEG', () => wall().toColourspace('b-w').jpeg()],
  ['a CMYK JPEG', () => wall().toColourspace('cmyk').jpeg()],
  ['a 16-bit PNG with alpha', () => wall().ensureAlpha().toColourspace('rgb16').png()],
  ['a WebP', () => wall().webp()],
  ['a single pixel', () => wall(1, 1).png()],
  ['a thin strip', () => wall(5000, 2).png()],
])('reads %s and finds no face on a bare wall', async (_, make) => {
  expect(await match(await make().toBuffer())).toMatchObject({
    score: 0,
    hint: 'no_face',
    keep: { mediaType: 'image/jpeg' },
  });
});

test('blames the light when an unlit room shows no face', async () => {
  const photo = await wall(640, 480, '#0a0a0c').jpeg().toBuffer();
  expect(await match(photo)).toMatchObject({ score: 0, hint: 'too_dark' });
});

test('keeps an upright JPEG of at most 640 px without EXIF', async () => {
  const photo = await wall(2000, 1500)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Model: 'Phone' }, IFD3: { GPSLatitude: '24/1 51/1 36/1' } })
    .jpeg()
    .toBuffer();
  const kept = await sharp((await match(photo)).keep?.bytes).metadata();
  expect(kept).toMatchObject({ format: 'jpeg', width: 480, height: 640 });
  expect(kept.exif).toBeUndefined();
});
