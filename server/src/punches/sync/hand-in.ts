import type { SyncResult } from '@paband/core/api/sync';
import { ATTEMPT_WINDOW } from '@paband/core/attendance/verification';
import { messageText } from '@paband/core/messages/catalog';
import type { Instant } from '@paband/core/time/dates';
import { groupBy, mapValues, maxBy } from 'es-toolkit';
import { isKiosk, type Caller } from '../../access/caller';
import type { Visit } from '../../http/route';
import { checkSamples, type SampleJob } from '../../verification/check-samples';
import { transactionWithFiles, type SampleFile } from '../../verification/samples';
import { noteContact } from '../last-contact';
import { identify, type Claim } from './identify';
import { presentOutcome } from './outcome';
import type { Batch } from './read-batch';
import { recordClaims, type CheckedClaim } from './record';

/** Only one person can be at a device's camera, whatever the rest of its batch says. */
function jobsOf(claims: Claim[], now: Instant): SampleJob[] {
  const live = claims.filter(({ sent, time }) => sent.canRetry && now - time.at < ATTEMPT_WINDOW);
  const atCamera = maxBy(live, ({ time }) => time.at);
  return claims.flatMap(claim =>
    claim.samples.map(sample => ({
      ...sample,
      punchId: claim.sent.id,
      employeeId: claim.employeeId,
      urgent: claim === atCamera,
    })),
  );
}

async function withChecks(
  { services, db, now }: Visit<Caller>,
  claims: Claim[],
): Promise<CheckedClaim[]> {
  const checks = await checkSamples(services, db, jobsOf(claims, now));
  const checksOf = groupBy(checks, ({ punchId }) => punchId);
  return claims.map(claim => ({ ...claim, checks: checksOf[claim.sent.id] ?? [] }));
}

function filesOf(claims: CheckedClaim[]): SampleFile[] {
  return claims
    .flatMap(({ checks }) => checks)
    .flatMap(({ result }) => (typeof result === 'string' ? [] : (result.file ?? [])));
}

/** Throws if anything cannot be stored, so the device keeps its punches and sends them again. */
export async function handIn(visit: Visit<Caller>, batch: Batch): Promise<SyncResult[]> {
  const { services, db, caller, language } = visit;
  const { claims, outcomes } = await identify(visit, batch.punches);
  const checked = await withChecks(visit, claims);

  for (const [employeeId, own] of Object.entries(groupBy(checked, claim => claim.employeeId))) {
    const recorded = await transactionWithFiles(services, db, filesOf(own), tx =>
      recordClaims(visit, tx, employeeId, own),
    );
    for (const [id, outcome] of recorded) outcomes.set(id, outcome);
  }

  // A phone's contact is otherwise noted by the lock that its punches took.
  if (isKiosk(caller) || claims.length === 0) await noteContact(visit);
  return batch.places.map(({ sentId, id, errors }) => ({
    ...presentOutcome(sentId, (id && outcomes.get(id)) || 'invalid', language),
    errors: errors && mapValues(errors, code => messageText(code, language)),
  }));
}
