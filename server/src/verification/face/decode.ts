import sharp, { type Metadata } from 'sharp';
import { SampleRefused, type KeptSample } from '../matcher';
import type { Picture } from './sampling';

const MAX_BYTES = 10 * 1024 * 1024;
const MAX_PIXELS = 50_000_000;
// A progressive JPEG or interlaced PNG is unpacked whole, at up to 8 bytes a pixel, before it shrinks.
const MAX_PROGRESSIVE_PIXELS = 16_000_000;
const LONGEST_SIDE = 640;

// Uploads never reach the parsers of other formats, SVG's among them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// No photo is decoded twice, so a cache would only keep faces in memory.
sharp.cache(false);

/** Reads no more than the header. A file without one is left for `decodePhoto` to turn down. */
export async function refuseOversized(photo: Uint8Array): Promise<void> {
  if (photo.length > MAX_BYTES) throw new SampleRefused('The photo is larger than 10 MB');
  const header = await headerOf(photo);
  const limit = header?.isProgressive ? MAX_PROGRESSIVE_PIXELS : MAX_PIXELS;
  if (header && header.width * header.height > limit) {
    throw new SampleRefused(`The photo has more than ${limit / 1_000_000} megapixels`);
  }
}

async function headerOf(photo: Uint8Array): Promise<Metadata | null> {
  try {
    return await sharp(photo, { limitInputPixels: false }).metadata();
  } catch {
    return null;
  }
}

/** The photo upright and at working size, or null unless it is a whole JPEG, PNG or WebP. */
export async function decodePhoto(photo: Uint8Array): Promise<Picture | null> {
  try {
    const { data, info } = await sharp(photo, { limitInputPixels: MAX_PIXELS })
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten()
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { rgb: data, width: info.width, height: info.height };
  } catch {
    return null;
  }
}

/** Made from the pixels alone, so none of the upload's metadata survives. */
export async function encodePhoto({ rgb, width, height }: Picture): Promise<KeptSample> {
  const bytes = await sharp(rgb, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 85, optimiseCoding: false })
    .toBuffer();
  return { bytes, mediaType: 'image/jpeg' };
}
