import type { Sample } from './types';

/** For browsers only: React Native cannot make a Blob from bytes. */
export function toBlob({ bytes, mediaType }: Sample): Blob {
  return new Blob([new Uint8Array(bytes)], { type: mediaType });
}
