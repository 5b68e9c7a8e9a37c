import { MINUTE, SECOND, type Instant } from '@paband/core/time/dates';
import { attempt, memoize } from 'es-toolkit';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Keys } from '../secrets/keys';

const LIFETIME = 15 * MINUTE;

export interface SessionKey {
  companyId: string;
  sessionId: string;
}

const codecFor = memoize(({ tokens: key }: Keys) => ({
  sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
  // Expiry is judged below, by the clock that the server was handed.
  verify: createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true }),
}));

export function signAccessToken(keys: Keys, session: SessionKey, now: Instant): string {
  return codecFor(keys).sign({ ...session, exp: Math.floor((now + LIFETIME) / SECOND) });
}

export function readAccessToken(keys: Keys, token: string, now: Instant): SessionKey | null {
  const [, claims] = attempt(() => codecFor(keys).verify(token) as SessionKey & { exp: number });
  return claims && claims.exp * SECOND > now ? claims : null;
}
