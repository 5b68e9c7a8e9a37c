import { looksLikeBadge } from '@paband/core/attendance/badges';
import type { PunchType, VerifyMode } from '@paband/core/attendance/vocabulary';
import { SECOND, type Instant } from '@paband/core/time/dates';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { queryClient } from '../api/query-client';
import type { Fix } from '../location/types';
import { waitAtMost } from '../punching/patience';
import { draftPunch, submitPunch, type PunchOutcome } from '../punching/submit-punch';
import { trueTime } from '../punching/true-time';
import { useQueue } from '../queue/device-queue';
import { badgeRefresh, refreshBadges, useBadgeCache } from './badge-cache';
import { forgetCodesInView, isInView, keepInView } from './codes-in-view';
import { answerTo, judgeScan, type Answer, type Greeting, type Scan } from './judge-scan';
import { reportMissedScan, type MissedBecause } from './missed-scans';

const ANSWER_SHOWN = 2.2 * SECOND;
const WAIT_FOR_BADGES = 4 * SECOND;
/** How long good news, and a question, stay up while the next badge is waiting. */
const WHEN_PRESSED = { goodNews: 0.7 * SECOND, question: 4 * SECOND };

interface Verifying {
  step: 'verifying';
  scan: Scan;
  verify: Exclude<VerifyMode, 'none'>;
}

export type KioskView =
  { step: 'scanning' } | { step: 'waiting'; name?: string } | Greeting | Verifying | Answer;

const NOT_VALID: Answer = { step: 'answer', kind: 'invalid_badge' };

export const useKioskView = create<KioskView>(() => ({ step: 'scanning' }));

let stepTimer: ReturnType<typeof setTimeout> | undefined;
let shownAt: Instant = 0;
/** The code whose turn it is, and the badges that were shown during that turn. */
let serving: string | undefined;
const line = new Map<string, Scan>();

/** How long a person has to choose another button. */
export function greetingMs({ question, choices }: Greeting): number {
  if (question) return 12 * SECOND;
  return choices[0] === 'out' ? 3 * SECOND : 2 * SECOND;
}

/** Any other answer is shown in full, or its owner would leave thinking that all is well. */
function isGoodNews(view: KioskView): boolean {
  return view.step === 'answer' && ['synced', 'queued', 'repeat'].includes(view.kind);
}

function answerMs(answer: Answer): number {
  return line.size > 0 && isGoodNews(answer) ? WHEN_PRESSED.goodNews : ANSWER_SHOWN;
}

/** Gives a way to ask whether the view is still on screen. */
function show(next: KioskView): () => boolean {
  const view = { ...next };
  clearTimeout(stepTimer);
  shownAt = Date.now();
  useKioskView.setState(view, true);
  if (view.step === 'answer') stepTimer = setTimeout(backToScanner, answerMs(view));
  if (view.step === 'greeting') stepTimer = setTimeout(() => goUnchosen(view), greetingMs(view));
  return () => useKioskView.getState() === view;
}

export function backToScanner(): void {
  const [next] = line.values();
  if (next) serve(next, judge(next));
  else show({ step: 'scanning' });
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

/** Samples are taken by themselves, so a check that got none had no camera or microphone. */
export function giveUpCheck(scan: Scan): void {
  const { punch, name } = scan.draft;
  if (useQueue.getState().entries.some(({ id }) => id === punch.id)) backToScanner();
  else passToManager(scan, 'unchecked', name);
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

function serve(scan: Scan, verdict: Greeting | Answer): void {
  serving = scan.qrToken;
  line.delete(serving);
  if (!looksLikeBadge(serving)) show(NOT_VALID);
  else void (refusalIn(verdict) ? lookAgain(scan) : admit(scan, verdict));
}

function joinLine(scan: Scan, verdict: Greeting | Answer): void {
  // Whoever is checked must be at the camera when their turn comes, so they show the badge then.
  if (verdict.step === 'greeting' && verdict.verify !== 'none') return;
  keepInView(scan.qrToken);
  if (!line.has(scan.qrToken)) line.set(scan.qrToken, scan);
}

/** If its owner has walked on, the next person must not answer it in their name. */
function dropStaleQuestion(view: KioskView): void {
  const isStale = Date.now() - shownAt >= WHEN_PRESSED.question;
  if (view.step === 'greeting' && view.question && isStale) goUnchosen(view);
}

export function stopScanning(): void {
  forgetCodesInView();
  line.clear();
  backToScanner();
}

/** Takes every reading of the camera, several a second. */
export function readCode(code: string, fix?: Fix): void {
  const view = useKioskView.getState();
  const { cache } = useBadgeCache.getState();
  if (!cache) return;
  const draft = draftPunch('in', { ...fix, qrToken: code });
  const at = trueTime(cache, Date.parse(draft.punch.at), draft.stamp);
  const scan = { qrToken: code, draft, at };
  const verdict = judge(scan);
  const idle = view.step === 'scanning';

  if (isInView(code) && !line.has(code)) {
    // A badge that was never taken away must not punch again, nor undo a cancel.
    keepInView(code);
    if (idle && verdict.step === 'answer' && verdict.kind === 'repeat') serve(scan, verdict);
  } else if (idle || (looksLikeBadge(code) && isGoodNews(view) && line.size === 0)) {
    keepInView(code);
    serve(scan, verdict);
  } else if (looksLikeBadge(code) && code !== serving) {
    joinLine(scan, verdict);
    dropStaleQuestion(view);
  }
}
