import type { BadgeHolder } from '@paband/core/api/kiosk';
import { badgeHash } from '@paband/core/attendance/badges';
import {
  kioskChoices,
  kioskKnowledge,
  suggestKioskPunch,
  type KioskKnowledge,
} from '@paband/core/attendance/kiosk';
import type { TimedPunch } from '@paband/core/attendance/sequence';
import type { PunchReason, PunchType, VerifyMode } from '@paband/core/attendance/vocabulary';
import type { Instant } from '@paband/core/time/dates';
import type { PunchOutcome } from '../punching/submit-punch';
import { trueTime } from '../punching/true-time';
import type { PunchDraft, PunchEntry, QueueEntry } from '../queue/entries';
import type { BadgeCache } from './badge-cache';

export interface Scan {
  qrToken: string;
  /** The punch that it may become. Its type is settled later. */
  draft: PunchDraft;
  /** The time that the server will give it. */
  at: Instant;
}

export interface Greeting {
  step: 'greeting';
  scan: Scan;
  name: string;
  verify: VerifyMode;
  /** The first goes ahead by itself, unless there is a question. */
  choices: readonly [PunchType, ...PunchType[]];
  question: 'recent_punch' | 'near_shift_end' | null;
  lastPunch: KioskKnowledge['lastPunch'];
}

export interface Answer {
  step: 'answer';
  kind:
    | 'synced'
    | 'queued'
    | 'repeat'
    | 'out_of_sequence'
    | 'unanswered'
    | 'unchecked'
    | 'no_punch'
    | 'failed'
    | 'rejected'
    | 'not_saved'
    | 'not_enrolled'
    | 'invalid_badge'
    | 'unknown_badge';
  name?: string;
  punch?: KioskKnowledge['lastPunch'];
  reason?: PunchReason | null;
  error?: unknown;
}

function holderOf({ groups }: BadgeCache, qrToken: string): BadgeHolder | undefined {
  const hash = badgeHash(qrToken);
  return groups.flatMap(({ holders }) => holders).find(({ tokenHash }) => tokenHash === hash);
}

function mayCount({ result }: PunchEntry): boolean {
  return result?.syncState !== 'rejected' || result.reason === 'bad_sequence';
}

function queuedFor(
  cache: BadgeCache,
  entries: readonly QueueEntry[],
  qrToken: string,
): TimedPunch[] {
  return entries
    .filter(entry => entry.kind === 'punch')
    .filter(entry => entry.punch.qrToken === qrToken && mayCount(entry))
    .map(({ id, punch, stamp }) => ({
      id,
      type: punch.type,
      at: trueTime(cache, Date.parse(punch.at), stamp),
    }));
}

export function judgeScan(
  scan: Scan,
  {
    cache,
    entries,
    online,
  }: { cache: BadgeCache; entries: readonly QueueEntry[]; online: boolean },
): Greeting | Answer {
  const holder = holderOf(cache, scan.qrToken);
  if (!holder) return { step: 'answer', kind: 'invalid_badge' };
  const { name, verify, enrolled, assignments } = holder;
  if (!enrolled) return { step: 'answer', kind: 'not_enrolled', name };

  const known = holder.punches.map(punch => ({ ...punch, id: '' }));
  const knowledge = kioskKnowledge(
    { schedules: cache.facts.schedules, assignments },
    [...known, ...queuedFor(cache, entries, scan.qrToken)],
    scan.at,
  );
  const lastPunch = knowledge.lastPunch && {
    type: knowledge.lastPunch.type,
    at: knowledge.lastPunch.at,
  };
  const suggestion = suggestKioskPunch(knowledge, scan.at);
  if (suggestion.kind === 'repeat')
    return { step: 'answer', kind: 'repeat', name, punch: lastPunch };

  const [first, question] =
    suggestion.kind === 'ask' ? [suggestion.choices[0], suggestion.why] : [suggestion.type, null];
  const others = kioskChoices(knowledge.state, online)
    .filter(type => type !== first)
    .filter(type => question !== 'recent_punch' || type !== lastPunch?.type);
  return { step: 'greeting', scan, name, verify, choices: [first, ...others], question, lastPunch };
}

export function answerTo({ draft, at }: Scan, outcome: PunchOutcome): Answer {
  const about = {
    step: 'answer',
    name: draft.name,
    punch: { type: draft.punch.type, at },
  } as const;
  switch (outcome.status) {
    case 'cancelled':
    case 'expired':
      return { ...about, kind: 'no_punch' };
    case 'not_saved':
      return { ...about, kind: 'not_saved', error: outcome.error };
    case 'rejected': {
      const { reason } = outcome.result;
      if (reason === 'invalid_badge') return { step: 'answer', kind: reason };
      return { ...about, kind: reason === 'bad_sequence' ? 'out_of_sequence' : 'rejected', reason };
    }
    default:
      return { ...about, kind: outcome.status };
  }
}
