import { attemptsLeft, kindsNeeded } from '@paband/core/attendance/verification';
import type { PunchFlag } from '@paband/core/attendance/vocabulary';
import type { Instant } from '@paband/core/time/dates';
import { without } from 'es-toolkit';
import { fromJson, toJson } from '../../database/columns';
import type { SampleCheck } from '../../verification/check-samples';
import { enrolledKinds } from '../../verification/enrolled-kinds';
import { forgetMismatches, recentMismatches, saveMismatches } from '../../verification/mismatches';
import { claimHashes } from '../../verification/sample-hashes';
import { discardSamples, keepSamples } from '../../verification/samples';
import type { Evidence, Requirements } from '../../verification/weigh-samples';
import type { Ledger, PunchDraft } from '../ledger';
import type { Retry } from './outcome';

const COLUMNS = {
  face: { score: 'faceScore', ref: 'photoRef' },
  voice: { score: 'voiceScore', ref: 'voiceRef' },
} as const;

export interface Verified {
  punch: PunchDraft;
  retry?: Retry;
}

export async function requirementsOf(
  { tx, employee }: Ledger,
  checks: SampleCheck[],
): Promise<Requirements> {
  const needed = kindsNeeded(employee.verify);
  const kinds = await enrolledKinds(tx, needed.length > 0 ? [employee.id] : []);
  const claims = checks.flatMap(({ result, punchId }) =>
    typeof result === 'string' ? [] : result.identity.map(hash => ({ hash, ownerId: punchId })),
  );
  return {
    needed,
    enrolled: kinds.get(employee.id) ?? [],
    hashOwners: await claimHashes(tx, claims),
  };
}

/** The latest samples, with their scores and flags, take the place of an earlier attempt's. */
async function withEvidence(
  { tx }: Ledger,
  draft: PunchDraft,
  evidence: Evidence,
): Promise<PunchDraft> {
  if (evidence.findings.length === 0) return draft;
  const otherFlags = without<PunchFlag>(fromJson(draft.flags), 'possible_spoof', 'sample_reused');
  const punch = { ...draft, flags: toJson([...otherFlags, ...evidence.flags]) };
  for (const { kind, score, file } of evidence.findings) {
    const columns = COLUMNS[kind];
    punch[columns.score] = score;
    if (!file) continue;
    const replaced = punch[columns.ref];
    if (replaced) await discardSamples(tx, 'ref', [replaced]);
    punch[columns.ref] = file.ref;
    await keepSamples(tx, [file], 'punch');
  }
  return punch;
}

interface Attempt {
  evidence: Evidence;
  canRetry: boolean;
  /** Samples of this punch that were counted as an attempt before. */
  counted: string[];
  now: Instant;
}

async function retryAfter({ tx, employee }: Ledger, attempt: Attempt): Promise<Retry | undefined> {
  const { evidence, canRetry, counted, now } = attempt;
  const [mismatch] = evidence.mismatches;
  // No camera takes the same photo twice, so a reused one is not a mishap to try again.
  if (!mismatch || evidence.flags.includes('sample_reused')) return undefined;

  const isNew = evidence.mismatches.some(({ hash }) => !counted.includes(hash));
  const earlier = await recentMismatches(tx, employee.id, now);
  const count = isNew ? earlier + 1 : Math.max(1, earlier);
  const left = attemptsLeft(count, canRetry);
  if (left === 0) return undefined;
  if (isNew) await saveMismatches(tx, employee.id, count, now);
  return { attemptsLeft: left, hint: mismatch.hint };
}

/** Adds the verdict on who made it to a punch whose time and place have been judged. */
export async function verify(
  ledger: Ledger,
  draft: PunchDraft,
  attempt: Attempt,
): Promise<Verified> {
  const { tx, employee } = ledger;
  if (employee.verify === 'none') return { punch: { ...draft, verifyResult: 'skipped' } };

  const { obstacle, mismatches } = attempt.evidence;
  const checked = await withEvidence(ledger, draft, attempt.evidence);
  const waiting = { ...checked, syncState: 'pending', verifyResult: null } as const;
  if (obstacle === 'matcher_unavailable') return { punch: { ...waiting, reason: obstacle } };

  const failed = mismatches.length > 0;
  if (obstacle) {
    const reason = draft.reason ?? obstacle;
    const verifyResult = failed ? 'failed' : null;
    return { punch: { ...checked, syncState: 'rejected', reason, verifyResult } };
  }

  // A punch that is rejected anyway gets no retry, and does not wipe the count of attempts.
  if (draft.reason === null) {
    const retry = await retryAfter(ledger, attempt);
    if (retry) return { punch: { ...waiting, reason: 'no_match' }, retry };
    await forgetMismatches(tx, employee.id);
  }
  return { punch: { ...checked, verifyResult: failed ? 'failed' : 'passed' } };
}
