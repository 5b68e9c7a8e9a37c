import { createHmac } from 'node:crypto';
import type { Keys } from '../secrets/keys';

/** For text so short that anyone with the database could guess it from a plain hash. */
export function keyedHash(keys: Keys, text: string): string {
  return createHmac('sha256', keys.codes).update(text).digest('base64url');
}
