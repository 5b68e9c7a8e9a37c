import {
  acceptInvite,
  changePassword,
  getMe,
  refreshSession,
  signIn,
  signOut,
} from '@paband/core/api/auth';
import { getClockFacts } from '@paband/core/api/clock';
import { getCompany } from '@paband/core/api/company';
import { requestCorrection, type CorrectionInput } from '@paband/core/api/corrections';
import type { Endpoint } from '@paband/core/api/endpoint';
import { getHealth } from '@paband/core/api/health';
import { listLeaves } from '@paband/core/api/leaves';
import { syncPunches, type SentPunch } from '@paband/core/api/sync';
import { periodHolding } from '@paband/core/payroll/periods';
import { localDate, toIso, type Instant } from '@paband/core/time/dates';
import canned from './canned.json';

/** Laid over the canned records. */
export interface Overrides {
  employee?: object;
  result?: object;
}

export type Answer = (body: unknown, now: Instant) => unknown;

/** Judges nothing. It only remembers what it was handed, so that Clock shows the state it led to. */
export function cannedAnswers(overrides: Overrides): Map<Endpoint, Answer> {
  const punches = new Map<string, object>();
  const corrections = new Map<string | undefined, object>();
  const signedIn = (): object => ({
    accessToken: 'stand-in',
    refreshToken: 'stand-in',
    user: canned.user,
  });

  function takePunch({ id, type, at }: SentPunch, now: Instant): object {
    const result = { ...canned.result, id, at, ...overrides.result };
    const workDay = localDate(Date.parse(result.at));
    punches.set(id, { ...canned.punch, ...result, type, workDay, receivedAt: toIso(now) });
    return result;
  }

  function takePunches(body: unknown, now: Instant): object {
    return { results: (body as { punches: SentPunch[] }).punches.map(one => takePunch(one, now)) };
  }

  function takeCorrection(body: unknown, now: Instant): object {
    const correction = {
      ...canned.correction,
      ...(body as CorrectionInput),
      createdAt: toIso(now),
    };
    corrections.set(correction.id, correction);
    return correction;
  }

  function clockFacts(_body: unknown, now: Instant): object {
    const { from, to } = periodHolding(localDate(now), 1, []);
    return {
      ...canned.clock,
      employee: { ...canned.clock.employee, ...overrides.employee },
      serverTime: toIso(now),
      period: { from, to },
      punches: [...punches.values()],
      corrections: [...corrections.values()],
    };
  }

  return new Map<Endpoint, Answer>([
    [getHealth, (_body, now) => ({ status: 'ok', time: toIso(now) })],
    [signIn, signedIn],
    [acceptInvite, signedIn],
    [refreshSession, signedIn],
    [signOut, () => undefined],
    [changePassword, () => undefined],
    [getMe, () => canned.user],
    [getCompany, () => canned.company],
    [listLeaves, () => ({ items: [], nextCursor: null })],
    [syncPunches, takePunches],
    [requestCorrection, takeCorrection],
    [getClockFacts, clockFacts],
  ]);
}
