import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// Sealed bytes are: format (1), nonce (12), tag (16), ciphertext.
const FORMAT = 1;
const TAG_START = 13;
const BODY_START = 29;

/** Encrypts for one `owner`, such as a file's name, so that it cannot be passed off as another's. */
export function seal(key: Buffer, owner: string, plain: Uint8Array): Buffer {
  const nonce = randomBytes(TAG_START - 1);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(owner));
  const body = [cipher.update(plain), cipher.final()];
  return Buffer.concat([Buffer.of(FORMAT), nonce, cipher.getAuthTag(), ...body]);
}

/** Throws for another key or owner, and for bytes that were changed. */
export function unseal(key: Buffer, owner: string, sealed: Uint8Array): Buffer {
  if (sealed[0] !== FORMAT) throw new Error('The encrypted data is of an unknown format');
  const nonce = sealed.subarray(1, TAG_START);
  const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: 16 })
    .setAAD(Buffer.from(owner))
    .setAuthTag(sealed.subarray(TAG_START, BODY_START));
  return Buffer.concat([decipher.update(sealed.subarray(BODY_START)), decipher.final()]);
}
