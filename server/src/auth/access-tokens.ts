import { MINUTE, SECOND, type Instant } from '@paband/core/time/dates';
import type { Keys } from '../secrets/keys';
import { readClaims, signClaims, type SessionKey } from './signed-claims';

const LIFETIME = 15 * MINUTE;

export function signAccessToken(keys: Keys, session: SessionKey, now: Instant): string {
  return signClaims(keys, { ...session, exp: Math.floor((now + LIFETIME) / SECOND) });
}

export function readAccessToken(keys: Keys, token: string, now: Instant): SessionKey | null {
  const claims = readClaims(keys, token);
  return claims?.exp !== undefined && claims.exp * SECOND > now ? claims : null;
}
