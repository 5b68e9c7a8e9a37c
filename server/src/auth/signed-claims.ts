import { attempt, memoize } from 'es-toolkit';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Keys } from '../secrets/keys';

export interface SessionKey {
  companyId: string;
  sessionId: string;
}

/** An access token has `exp` and a refresh token `generation`, so neither passes as the other. */
type Claims = SessionKey & { exp?: number; generation?: number };

const codecFor = memoize(({ tokens: key }: Keys) => ({
  sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
  // Expiry is judged by the clock that the server was handed.
  verify: createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true }),
}));

/** The same claims always give the same token. */
export function signClaims(keys: Keys, claims: Claims): string {
  return codecFor(keys).sign(claims);
}

export function readClaims(keys: Keys, token: string): Claims | null {
  const [, claims] = attempt(() => codecFor(keys).verify(token) as Claims);
  return claims;
}
