import { normalizeIP } from '@fastify/rate-limit';
import { HOUR, MINUTE, SECOND, type Instant } from '@paband/core/time/dates';
import { Problem } from '../http/problem';
import type { Arrival } from '../http/route';
import { countUp } from './counters';
import { keyedHash } from './keyed-hash';

interface Limit {
  window: number;
  perAccount?: number;
  /** Far higher, since a whole factory shares one Wi-Fi address. */
  perAddress: number;
}

const LIMITS = {
  password: { window: 15 * MINUTE, perAccount: 10, perAddress: 300 },
  pin: { window: 15 * MINUTE, perAccount: 5, perAddress: 100 },
  code: { window: 10 * MINUTE, perAddress: 60 },
  pairing: { window: 10 * MINUTE, perAddress: 20 },
  resetRequest: { window: HOUR, perAccount: 5, perAddress: 100 },
  signUp: { window: HOUR, perAddress: 20 },
} satisfies Record<string, Limit>;

interface Attempt {
  kind: keyof typeof LIMITS;
  account?: string;
}

interface Counter {
  id: string;
  max: number;
}

function countersOf({ services, request }: Arrival, { kind, account }: Attempt): Counter[] {
  const { perAccount, perAddress }: Limit = LIMITS[kind];
  const counter = (whose: string, max: number): Counter => ({
    id: keyedHash(services.keys, `${kind} ${whose}`),
    max,
  });
  const byAddress = counter(`from ${normalizeIP(request.ip)}`, perAddress);
  return account && perAccount ? [counter(`for ${account}`, perAccount), byAddress] : [byAddress];
}

function tooMany(resetsAt: Instant, now: Instant): Problem {
  return new Problem(429, 'too_many_attempts', {
    values: { minutes: Math.ceil((resetsAt - now) / MINUTE) },
    retryAfterSeconds: Math.ceil((resetsAt - now) / SECOND),
  });
}

/** Counts one attempt, and refuses it if that is one too many. */
export async function countAttempt(arrival: Arrival, attempt: Attempt): Promise<void> {
  const { services, now } = arrival;
  const { window } = LIMITS[attempt.kind];
  for (const { id, max } of countersOf(arrival, attempt)) {
    const { count, resetsAt } = await countUp(services.database, id, window, now);
    if (count > max) throw tooMany(resetsAt, now);
  }
}

async function assertTriesLeft(arrival: Arrival, attempt: Attempt): Promise<void> {
  for (const { id, max } of countersOf(arrival, attempt)) {
    const spent = await arrival.services.database.acrossCompanies
      .selectFrom('attemptCounts')
      .select('resetsAt')
      .where('id', '=', id)
      .where('count', '>=', max)
      .where('resetsAt', '>', arrival.now)
      .executeTakeFirst();
    if (spent) throw tooMany(spent.resetsAt, arrival.now);
  }
}

/**
 * Checks a guess, and counts a falsy result as a failure. `check` must change nothing, and
 * neither it nor this may run inside a transaction.
 */
export async function limitFailures<T>(
  arrival: Arrival,
  attempt: Attempt,
  check: () => Promise<T>,
): Promise<T> {
  await assertTriesLeft(arrival, attempt);
  const result = await check();
  // Guesses sent together all pass the first look. Past the limit, a right one among them must
  // get the same answer as the wrong ones.
  await (result ? assertTriesLeft : countAttempt)(arrival, attempt);
  return result;
}
