import type { SampleHint } from '@paband/core/attendance/vocabulary';
import type { KeptSample } from '../matcher';
import { alignedView } from './align';
import { decodePhoto, encodePhoto } from './decode';
import { detectFace } from './detect';
import { embedFace } from './embed';
import { findLandmarks } from './landmarks';
import { rateLiveness } from './liveness';
import type { Networks } from './networks';
import { measureQuality, whyNoFace, type Quality } from './quality';
import { smoothCrop, type Picture } from './sampling';

export interface ReadingTask {
  photo: Uint8Array;
  checkLiveness: boolean;
}

interface Face {
  embedding: Float32Array;
  quality: Quality;
  /** Null unless it was asked for. */
  liveness: number | null;
}

/** All that the models can tell from one photo, whoever it is meant to show. */
export type Reading =
  { face: Face; keep: KeptSample } | { face: null; keep: KeptSample | null; hint: SampleHint };

export async function readPhoto(networks: Networks, task: ReadingTask): Promise<Reading> {
  const picture = await decodePhoto(task.photo);
  if (!picture) return { face: null, keep: null, hint: 'unreadable' };
  const [keep, face] = await Promise.all([
    encodePhoto(picture),
    readFace(networks, picture, task.checkLiveness),
  ]);
  return face ? { face, keep } : { face, keep, hint: whyNoFace(picture.rgb) };
}

async function readFace(
  networks: Networks,
  picture: Picture,
  checkLiveness: boolean,
): Promise<Face | null> {
  const box = await detectFace(networks.detect, picture);
  if (!box) return null;
  const landmarks = await findLandmarks(networks.landmark, picture, box);
  const aligned = smoothCrop(picture, alignedView(landmarks));
  return {
    embedding: await embedFace(networks.feature, aligned),
    quality: measureQuality(aligned, box),
    liveness: checkLiveness ? await rateLiveness(networks.liveness, picture, box) : null,
  };
}
