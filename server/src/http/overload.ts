import { randomInt } from 'node:crypto';
import { SECOND } from '@paband/core/time/dates';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { accountOf } from '../access/caller';
import { Problem } from './problem';
import { MEGABYTE } from './uploads';

// Overload is judged by what is held in memory, not by delay: a slow machine refuses nothing.
const MAX_REQUESTS = 1000;
/** Bodies up to this size, such as a face punch, have room that no backlog can take. */
const SMALL_BODY = MEGABYTE / 4;
const ROOM = { small: 64 * MEGABYTE, large: 104 * MEGABYTE };
const SHARE = { company: 1 / 2, sender: 1 / 4 };
/** The most that a route reads before it answers 413. */
const LARGEST = { json: MEGABYTE, upload: 26 * MEGABYTE };

interface Claim {
  pool: string;
  amount: number;
  limit: number;
}

declare module 'fastify' {
  interface FastifyRequest {
    claims: Claim[] | null;
  }
}

/** Devices are told different times, so that they do not all come back together. */
export function tryLater(): Problem {
  return new Problem(503, 'overloaded', { retryAfterSeconds: randomInt(2, 11) });
}

// A flood of sign-ins, each waiting for its password hash, must leave room for punches.
function turnOf({ routeOptions }: FastifyRequest): Claim {
  const { endpoint } = routeOptions.config;
  const signingIn = endpoint?.allow === 'anyone' && endpoint.method === 'POST';
  return { pool: signingIn ? 'sign-ins' : 'requests', amount: 1, limit: MAX_REQUESTS };
}

function roomForBody({ headers, routeOptions }: FastifyRequest): Claim {
  const declared = headers['transfer-encoding'] ? Infinity : Number(headers['content-length'] ?? 0);
  const amount = Math.min(
    declared,
    LARGEST[routeOptions.config.endpoint?.upload ? 'upload' : 'json'],
  );
  const pool = amount <= SMALL_BODY ? 'small' : 'large';
  return { pool, amount, limit: ROOM[pool] };
}

function shareOf({ pool, amount, limit }: Claim, holder: string, share: number): Claim {
  return { pool: `${pool} ${holder}`, amount, limit: limit * share };
}

/** No company, account or address may take the room of all the others. */
function claimsOfCaller(request: FastifyRequest): Claim[] {
  const { caller } = request;
  const sender = caller ? accountOf(caller) : request.ip;
  const [turn, body] = [turnOf(request), roomForBody(request)];
  const claims = [
    shareOf(turn, sender, SHARE.sender),
    body,
    shareOf(body, sender, SHARE.sender),
    shareOf(body, caller?.companyId ?? 'signed out', SHARE.company),
  ];
  if (caller) claims.push(shareOf(turn, caller.companyId, SHARE.company));
  return claims.filter(({ amount }) => amount > 0);
}

/** Answers 503 to a request that there is no room for, before its body is read. */
export function shedOverload(server: FastifyInstance): void {
  const pools = new Map<string, number>();
  const used = (pool: string): number => pools.get(pool) ?? 0;

  function take(request: FastifyRequest, claims: Claim[]): Problem | undefined {
    if (claims.some(({ pool, amount, limit }) => used(pool) + amount > limit)) return tryLater();
    if (!request.claims) return tryLater();
    for (const { pool, amount } of claims) pools.set(pool, used(pool) + amount);
    request.claims.push(...claims);
    return undefined;
  }

  function release(request: FastifyRequest): void {
    for (const { pool, amount } of request.claims ?? []) {
      if (used(pool) === amount) pools.delete(pool);
      else pools.set(pool, used(pool) - amount);
    }
    request.claims = null;
  }

  server.decorateRequest('claims', null);
  server.addHook('onRequest', (request, _reply, done) => {
    request.claims = [];
    done(take(request, [turnOf(request)]));
  });
  server.addHook('preParsing', (request, _reply, _body, done) => {
    done(take(request, claimsOfCaller(request)));
  });
  server.addHook('onSend', (request, _reply, _answer, done) => {
    release(request);
    done();
  });
  // A request whose device hung up may never be answered. If it had all arrived, though, its
  // handler is still at work and holds its memory.
  server.addHook('onRequestAbort', (request, done) => {
    if (request.raw.complete) setTimeout(release, 30 * SECOND, request).unref();
    else release(request);
    done();
  });
}
