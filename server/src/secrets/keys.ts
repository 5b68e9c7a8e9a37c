import { hkdfSync } from 'node:crypto';

export interface Keys {
  /** Signs access tokens. */
  tokens: Buffer;
  /** Hashes short codes, which a plain hash would not protect. */
  codes: Buffer;
  /** Encrypts photos, recordings, templates and badge tokens. */
  storage: Buffer;
}

function keyFor(secret: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, 'paband', purpose, 32));
}

/** Tells one secret from another without giving it away. */
export function fingerprintOf(secret: string): string {
  return keyFor(secret, 'fingerprint').toString('base64url');
}

/** One key for each purpose, all from the operator's one secret. */
export function deriveKeys(secret: string): Keys {
  return {
    tokens: keyFor(secret, 'tokens'),
    codes: keyFor(secret, 'codes'),
    storage: keyFor(secret, 'storage'),
  };
}
