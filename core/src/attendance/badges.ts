import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const BADGE_TOKEN_BYTES = 16;

/** Capitals and digits make the coarsest QR code, which a cheap camera reads from furthest. */
export function badgeToken(random: Uint8Array): string {
  return `PB${bytesToHex(random).toUpperCase()}`;
}

/** Tells a badge from a menu or a payment code, whose text a kiosk must not keep or send. */
export function looksLikeBadge(text: string): boolean {
  return /^PB[0-9A-F]{32}$/.test(text);
}

export function badgeHash(qrToken: string): string {
  return bytesToHex(sha256(utf8ToBytes(qrToken)));
}
