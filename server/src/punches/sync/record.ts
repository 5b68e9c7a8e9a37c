import { sortBy, union } from 'es-toolkit';
import { isKiosk, type Caller } from '../../access/caller';
import type { CompanyDb } from '../../database/company-db';
import type { Visit } from '../../http/route';
import type { SampleCheck } from '../../verification/check-samples';
import { weighSamples, type Requirements } from '../../verification/weigh-samples';
import { openLedger, postPunches, type Ledger } from '../ledger';
import { readHistory, type History } from '../sequence-rows';
import type { PendingPunchRow, PunchRow } from '../tables';
import { answerToRepeat, storedAlready, type Claim } from './identify';
import { observe } from './observe';
import type { Outcome } from './outcome';
import { pendingRow, resume } from './pending';
import { requirementsOf, verify, type Verified } from './verify';

export interface CheckedClaim extends Claim {
  checks: SampleCheck[];
}

interface OpenClaim extends CheckedClaim {
  /** The punch as an earlier try left it, pending. */
  earlier?: PunchRow;
}

interface Judged extends Verified {
  isNew: boolean;
  pending?: PendingPunchRow;
}

async function judge(
  visit: Visit<Caller>,
  ledger: Ledger,
  requirements: Requirements,
  claim: OpenClaim,
): Promise<Judged> {
  const { now } = visit;
  const { sent, checks, earlier } = claim;
  const hashes = checks.map(({ hash }) => hash);
  const { draft, counted } = earlier
    ? await resume(ledger.tx, earlier, hashes, now)
    : { draft: observe(visit, ledger, claim), counted: [] };

  const evidence = weighSamples(requirements, checks);
  const canRetry = sent.canRetry === true;
  const { punch, retry } = await verify(ledger, draft, { evidence, canRetry, counted, now });
  if (punch.syncState !== 'pending') return { punch, isNew: !earlier };

  const justCounted = retry ? evidence.mismatches.map(({ hash }) => hash) : [];
  const pending = pendingRow({ draft, counted: union(counted, justCounted) }, hashes, now);
  return { punch, retry, isNew: !earlier, pending };
}

async function store(
  ledger: Ledger,
  judged: Judged[],
  history: History,
): Promise<[string, Outcome][]> {
  const add = judged.filter(({ isNew }) => isNew).map(({ punch }) => punch);
  const change = judged.filter(({ isNew }) => !isNew).map(({ punch }) => punch);
  const rows = await postPunches(ledger, { add, change }, history);
  // The ledger settles a pending punch whose day has been finalized.
  const waiting = judged.filter(({ punch }) =>
    rows.some(({ id, syncState }) => syncState === 'pending' && id === punch.id),
  );
  await ledger.tx.insertMany(
    'pendingPunches',
    waiting.flatMap(({ pending }) => pending ?? []),
  );
  const retries = new Map(waiting.map(({ punch, retry }) => [punch.id, retry]));
  return rows.map(row => [row.id, { row, retry: retries.get(row.id) }]);
}

/** Locks `employeeId`, then validates and stores `claims`. May be retried: write only through `tx`. */
export async function recordClaims(
  visit: Visit<Caller>,
  tx: CompanyDb,
  employeeId: string,
  claims: CheckedClaim[],
): Promise<[string, Outcome][]> {
  const { caller, now } = visit;
  // One round trip. The lock goes first, so the reads see all that its last holder stored.
  const [ledger, stored, history] = await Promise.all([
    openLedger(tx, employeeId, isKiosk(caller) ? undefined : now),
    storedAlready(tx, claims),
    readHistory(tx, employeeId, Math.min(...claims.map(({ time }) => time.at))),
  ]);

  const repeats: [string, Outcome][] = [];
  const open: OpenClaim[] = [];
  for (const claim of sortBy(claims, [({ sent, time }) => stored.get(sent.id)?.at ?? time.at])) {
    const earlier = stored.get(claim.sent.id);
    const known = earlier && answerToRepeat(earlier, employeeId, caller);
    if (known) repeats.push([claim.sent.id, known]);
    else open.push({ ...claim, earlier });
  }

  const checks = open.flatMap(claim => claim.checks);
  const requirements = await requirementsOf(ledger, checks);
  const judged: Judged[] = [];
  for (const claim of open) judged.push(await judge(visit, ledger, requirements, claim));
  return [...repeats, ...(await store(ledger, judged, history))];
}
