import type { Punch } from '@paband/core/api/punches';
import { workDayOf } from '@paband/core/attendance/clock';
import type { PunchType, VerifyMode } from '@paband/core/attendance/vocabulary';
import { SECOND, type Instant } from '@paband/core/time/dates';
import { create } from 'zustand';
import { device } from '../device/device';
import { takeFreshFix } from '../location/fresh-fix';
import type { Fix, FixOutcome } from '../location/types';
import { currentOwner, useQueue } from '../queue/device-queue';
import type { PunchDraft } from '../queue/entries';
import { ownerOf, useSession } from '../session/session';
import { refreshEnded, refreshFacts } from '../sync/refresh-facts';
import { takeStamp } from '../uptime/stamp';
import { accountFault, placeObstacle, type Obstacle } from './obstacle';
import { ownRecord, type OwnRecord } from './own-record';
import { WAIT_FOR_ANSWER, waitAtMost } from './patience';
import { canPunch, standingOf } from './standing';
import type { CorrectionRequest } from './submit-correction';
import { draftPunch, msLeftForSamples, submitPunch, type PunchOutcome } from './submit-punch';
import { isClockRight, trueTime } from './true-time';

/** Offline a punch is saved between the two halves of a double tap, whose second would undo it. */
const DEAF_AFTER_PUNCH = 2 * SECOND;

export type PunchStep =
  | { name: 'idle' }
  /** Passed through when the tap turns out to have been on an outdated state. */
  | { name: 'outdated' }
  | { name: 'locating' | 'saving'; draft: PunchDraft }
  | { name: 'stopped'; draft: PunchDraft; obstacle: Obstacle }
  | { name: 'verifying'; draft: PunchDraft; verify: Exclude<VerifyMode, 'none'> }
  | { name: 'done'; draft: PunchDraft; outcome: PunchOutcome };

interface PunchFlow {
  step: PunchStep;
  /** When the person said that another device had clocked them in. */
  saidInAt: Instant | null;
}

const AT_REST: PunchFlow = { step: { name: 'idle' }, saidInAt: null };

export const usePunchFlow = create<PunchFlow>(() => AT_REST);

useSession.subscribe((state, before) => {
  if (ownerOf(state.session) !== ownerOf(before.session)) usePunchFlow.setState(AT_REST);
});

function enter(step: PunchStep): () => boolean {
  usePunchFlow.setState({ step });
  return () => usePunchFlow.getState().step === step;
}

export function trueNow(): Instant {
  const { saved } = useQueue.getState();
  return saved ? trueTime(saved, Date.now(), takeStamp()) : Date.now();
}

export function trueTimeOf({ punch, stamp }: PunchDraft): Instant {
  const { saved } = useQueue.getState();
  return saved ? trueTime(saved, Date.parse(punch.at), stamp) : Date.parse(punch.at);
}

export function currentRecord(): OwnRecord | null {
  const { saved, entries } = useQueue.getState();
  return saved && ownRecord(saved, entries);
}

/** What to ask for in a rejected punch's place. It cannot have been made after it arrived. */
export function requestedTimeOf(punch: Punch): Pick<CorrectionRequest, 'date' | 'requestedAt'> {
  const record = currentRecord();
  const at = Date.parse(punch.receivedAt);
  if (!record || Date.parse(punch.at) <= at) return { date: punch.workDay, requestedAt: punch.at };
  const date = workDayOf(record.calendar, record.sequence, { id: punch.id, type: punch.type, at });
  return { date, requestedAt: punch.receivedAt };
}

export function sayAlreadyIn(): void {
  usePunchFlow.setState({ saidInAt: trueNow() });
}

export function abandonPunch(): void {
  enter({ name: 'idle' });
}

export function finishPunch(draft: PunchDraft, outcome: PunchOutcome): void {
  const isCurrent = enter({ name: 'done', draft, outcome });
  if (outcome.status === 'cancelled') abandonPunch();
  else setTimeout(() => isCurrent() && abandonPunch(), DEAF_AFTER_PUNCH);
}

async function verifyAndSave(draft: PunchDraft): Promise<void> {
  const verify = currentRecord()?.employee.verify ?? 'none';
  if (verify !== 'none') return void enter({ name: 'verifying', draft, verify });
  const isCurrent = enter({ name: 'saving', draft });
  const outcome = await submitPunch(draft);
  if (isCurrent()) finishPunch(draft, outcome);
}

/** Nobody is turned away on old facts while the server can say whether they still hold. */
async function onFreshFacts<Fault>(
  record: OwnRecord,
  find: (facts: OwnRecord) => Fault | null,
): Promise<Fault | null> {
  if (!find(currentRecord() ?? record)) return null;
  await waitAtMost(
    WAIT_FOR_ANSWER,
    refreshFacts(currentOwner()).catch(() => undefined),
  );
  return find(currentRecord() ?? record);
}

function canPunchNow(record: OwnRecord, type: PunchType): boolean {
  return canPunch(standingOf(record, trueNow(), usePunchFlow.getState().saidInAt), type);
}

/** Timers stop in a pocket, so a tap made at home could otherwise get its fix at work. */
async function locate(tap: PunchDraft): Promise<FixOutcome> {
  const outcome = await takeFreshFix();
  return msLeftForSamples(tap) > 0 ? outcome : { problem: 'timed_out' };
}

function withFindings({ punch, stamp }: PunchDraft, fix: Fix | undefined): PunchDraft {
  const { saved } = useQueue.getState();
  const clockChecked = !!saved && isClockRight(saved, Date.parse(punch.at), stamp);
  return { punch: { ...punch, ...fix, clockChecked }, stamp };
}

async function attempt(record: OwnRecord, type: PunchType, retried: boolean): Promise<void> {
  const tap = draftPunch(type);
  const isCurrent = enter({ name: 'locating', draft: tap });
  const reason = await onFreshFacts(record, facts => accountFault(facts, device.platform));
  if (!isCurrent()) return;
  if (reason) return void enter({ name: 'stopped', draft: tap, obstacle: { reason } });

  // People tap as the app opens, before it has heard of their punch at the kiosk.
  const [located] = await Promise.all([locate(tap), waitAtMost(WAIT_FOR_ANSWER, refreshEnded())]);
  if (!isCurrent()) return;
  if (!canPunchNow(currentRecord() ?? record, type)) {
    enter({ name: 'outdated' });
    return abandonPunch();
  }

  const draft = withFindings(tap, located.fix);
  const judge = (facts: OwnRecord): Obstacle | null => placeObstacle(facts, located, retried);
  // After a time-out they have waited long enough.
  const obstacle =
    located.problem === 'timed_out' ? judge(record) : await onFreshFacts(record, judge);
  if (!isCurrent()) return;
  if (obstacle) enter({ name: 'stopped', draft, obstacle });
  else await verifyAndSave(draft);
}

/** False when the sequence refuses this type. A tap during another punch is ignored. */
export function startPunch(type: PunchType): boolean {
  const { step } = usePunchFlow.getState();
  const record = currentRecord();
  if (step.name !== 'idle' || !record) return true;
  if (!canPunchNow(record, type)) return false;
  void attempt(record, type, false);
  return true;
}

export function retryPunch(): void {
  const { step } = usePunchFlow.getState();
  const record = currentRecord();
  if (step.name === 'stopped' && record) void attempt(record, step.draft.punch.type, true);
}

export function saveAnyway(): void {
  const { step } = usePunchFlow.getState();
  if (step.name !== 'stopped') return;
  if (msLeftForSamples(step.draft) > 0) void verifyAndSave(step.draft);
  else retryPunch();
}
