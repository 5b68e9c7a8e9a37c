import { hkdfSync } from 'node:crypto';

export interface Keys {
  /** Signs access tokens. */
  tokens: Buffer;
  /** Hashes short codes, which a plain hash would not protect. */
  codes: Buffer;
  /** Encrypts photos, recordings, templates and badge tokens. */
  storage: Buffer;
}

/** One key for each purpose, all from the operator's one secret. */
export function deriveKeys(secret: string): Keys {
  const keyFor = (purpose: string): Buffer =>
    Buffer.from(hkdfSync('sha256', secret, 'paband', purpose, 32));
  return { tokens: keyFor('tokens'), codes: keyFor('codes'), storage: keyFor('storage') };
}
