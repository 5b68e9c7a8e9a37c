import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

// The PIN gives a key, and the key a hash. Only the hash is stored, so a tablet can check a PIN
// offline, and later prove to the server with the key that the right one was typed.

/** As many as a cheap tablet's JavaScript can do while someone waits. */
const ROUNDS = 4096;

async function keyOf(pin: string, salt: string): Promise<string> {
  return bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: ROUNDS }));
}

function hashOf(key: string, salt: string): string {
  return `${salt}:${bytesToHex(sha256(utf8ToBytes(key)))}`;
}

function saltOf(pinHash: string): string {
  return pinHash.slice(0, pinHash.indexOf(':'));
}

export async function hashPin(pin: string, salt: string): Promise<string> {
  return hashOf(await keyOf(pin, salt), salt);
}

export function pinKeyFits(pinHash: string, pinKey: string): boolean {
  return hashOf(pinKey, saltOf(pinHash)) === pinHash;
}

/** Null for a wrong PIN. */
export async function pinKeyFor(pinHash: string, pin: string): Promise<string | null> {
  const key = await keyOf(pin, saltOf(pinHash));
  return pinKeyFits(pinHash, key) ? key : null;
}
