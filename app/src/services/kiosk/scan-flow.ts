import { looksLikeBadge } from '@paband/core/attendance/badges';
import type { PunchType, VerifyMode } from '@paband/core/attendance/vocabulary';
import { SECOND } from '@paband/core/time/dates';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { queryClient } from '../api/query-client';
import type { Fix } from '../location/types';
import { waitAtMost } from '../punching/patience';
import { draftPunch, submitPunch, type PunchOutcome } from '../punching/submit-punch';
import { trueTime } from '../punching/true-time';
import { useQueue } from '../queue/device-queue';
import { badgeRefresh, refreshBadges, useBadgeCache } from './badge-cache';
import { answerTo, judgeScan, type Answer, type Greeting, type Scan } from './judge-scan';
import { reportMissedScan, type MissedBecause } from './missed-scans';

const ANSWER_SHOWN = 2.2 * SECOND;
const WAIT_FOR_BADGES = 4 * SECOND;
/** A code that has not been read for this long has been taken away. */
const OUT_OF_VIEW = 1.5 * SECOND;

export interface Verifying {
  step: 'verifying';
  scan: Scan;
  verify: Exclude<VerifyMode, 'none'>;
}

export type KioskView =
  { step: 'scanning' } | { step: 'waiting'; name?: string } | Greeting | Verifying | Answer;

const NOT_VALID: Answer = { step: 'answer', kind: 'invalid_badge' };

export const useKioskView = create<KioskView>(() => ({ step: 'scanning' }));

let stepTimer: ReturnType<typeof setTimeout> | undefined;
/** The code that was dealt with last, for as long as it stays before the camera. */
let lingering: { code: string; timer: ReturnType<typeof setTimeout> } | undefined;

/** How long a person has to choose another button. */
export function greetingMs({ question, choices }: Greeting): number {
  if (question) return 12 * SECOND;
  return choices[0] === 'out' ? 3 * SECOND : 2 * SECOND;
}

/** Gives a way to ask whether the view is still on screen. */
function show(next: KioskView): () => boolean {
  const view = { ...next };
  clearTimeout(stepTimer);
  useKioskView.setState(view, true);
  if (view.step === 'answer') stepTimer = setTimeout(backToScanner, ANSWER_SHOWN);
  if (view.step === 'greeting') stepTimer = setTimeout(() => goUnchosen(view), greetingMs(view));
  return () => useKioskView.getState() === view;
}

export function backToScanner(): void {
  show({ step: 'scanning' });
}

export function finishScan(scan: Scan, outcome: PunchOutcome): void {
  show(answerTo(scan, outcome));
}

export function choosePunch(type: PunchType): void {
  const view = useKioskView.getState();
  if (view.step !== 'greeting') return;
  const { name, verify } = view;
  const { punch, stamp } = view.scan.draft;
  const scan = { ...view.scan, draft: { punch: { ...punch, type }, stamp, name } };
  if (verify !== 'none') return void show({ step: 'verifying', scan, verify });
  const isCurrent = show({ step: 'waiting', name });
  void submitPunch(scan.draft).then(outcome => isCurrent() && finishScan(scan, outcome));
}

function goUnchosen({ scan, name, question, choices }: Greeting): void {
  if (!question) choosePunch(choices[0]);
  else if (question === 'near_shift_end') passToManager(scan, 'unanswered', name);
  else show({ step: 'answer', kind: 'no_punch', name });
}

function passToManager(scan: Scan, kind: MissedBecause, name?: string): void {
  const isCurrent = show({ step: 'answer', kind, name });
  reportMissedScan(scan, kind).catch((error: unknown) => {
    if (isCurrent()) show({ step: 'answer', kind: 'not_saved', name, error });
  });
}

function judge(scan: Scan): Greeting | Answer {
  const { cache } = useBadgeCache.getState();
  const { entries } = useQueue.getState();
  return cache ? judgeScan(scan, { cache, entries, online: onlineManager.isOnline() }) : NOT_VALID;
}

function refusalIn(verdict: Greeting | Answer): 'invalid_badge' | 'not_enrolled' | null {
  if (verdict.step === 'greeting') return null;
  return verdict.kind === 'invalid_badge' || verdict.kind === 'not_enrolled' ? verdict.kind : null;
}

/** Answers from the cache at once, and corrects itself if the server knows better in time. */
async function admit(scan: Scan, verdict: Greeting | Answer): Promise<void> {
  const isCurrent = show(verdict);
  if (!onlineManager.isOnline()) return;
  await queryClient.prefetchQuery(badgeRefresh);
  const fresh = judge(scan);
  if (isCurrent() && JSON.stringify(fresh) !== JSON.stringify(verdict)) conclude(scan, fresh, true);
}

/** Nobody is turned away on an old cache while the server can be asked. */
async function lookAgain(scan: Scan): Promise<void> {
  const isCurrent = show({ step: 'waiting' });
  const confirmed = await waitAtMost(
    WAIT_FOR_BADGES,
    refreshBadges().catch(() => false),
  );
  if (isCurrent()) conclude(scan, judge(scan), !!confirmed);
}

function conclude(scan: Scan, verdict: Greeting | Answer, confirmed: boolean): void {
  const refusal = refusalIn(verdict);
  if (refusal === 'not_enrolled') passToManager(scan, refusal, verdict.name);
  else if (refusal && !confirmed) passToManager(scan, 'unknown_badge');
  else show(verdict);
}

function keepInView(code: string): void {
  clearTimeout(lingering?.timer);
  lingering = { code, timer: setTimeout(() => (lingering = undefined), OUT_OF_VIEW) };
}

export function stopScanning(): void {
  clearTimeout(lingering?.timer);
  lingering = undefined;
  backToScanner();
}

/** Takes every reading of the camera, several a second. */
export function readCode(code: string, fix?: Fix): void {
  const { step } = useKioskView.getState();
  const { cache } = useBadgeCache.getState();
  const stillInView = lingering?.code === code;
  const ready = step === 'scanning' || (step === 'answer' && !stillInView);
  if (ready || stillInView) keepInView(code);
  if (!ready || !cache) return;

  const draft = draftPunch('in', { ...fix, qrToken: code });
  const scan = {
    qrToken: code,
    draft,
    at: trueTime(cache, Date.parse(draft.punch.at), draft.stamp),
  };
  const verdict = judge(scan);
  // A badge that was never taken away must not punch again, nor undo a cancel.
  if (stillInView && !(verdict.step === 'answer' && verdict.kind === 'repeat')) return;
  if (!looksLikeBadge(code)) show(NOT_VALID);
  else void (refusalIn(verdict) ? lookAgain(scan) : admit(scan, verdict));
}
