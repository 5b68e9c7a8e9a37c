import { fromByteArray } from 'base64-js';

import type { Sample } from './types';

export function imageSource({ bytes, mediaType }: Sample): { uri: string } {
  return { uri: `data:${mediaType};base64,${fromByteArray(bytes)}` };
}
