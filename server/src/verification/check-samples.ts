import { kindsNeeded } from '@paband/core/attendance/verification';
import type { BiometricKind } from '@paband/core/attendance/vocabulary';
import { SECOND } from '@paband/core/time/dates';
import { memoize, orderBy } from 'es-toolkit';
import PQueue from 'p-queue';
import type { CompanyDb } from '../database/company-db';
import { newMediaRef } from '../media/media-store';
import type { Services } from '../services';
import { SampleRefused, type Match, type Template } from './matcher';
import { hashOf } from './sample-hashes';
import type { SampleFile } from './samples';
import { currentTemplate } from './templates';

/** A request answers after this long, and what has not been checked by then stays pending. */
export const MATCHING_TIME = 15 * SECOND;
// Enough to keep the workers busy, and few enough to leave room for other devices' backlogs.
const SAMPLES_AT_ONCE = 8;

export interface SampleJob {
  punchId: string;
  employeeId: string;
  kind: BiometricKind;
  bytes: Uint8Array;
  urgent: boolean;
}

export interface Finding extends Omit<Match, 'keep'> {
  file: SampleFile | null;
  /** The hashes by which a copy of this sample is known. */
  identity: string[];
}

export interface SampleCheck {
  punchId: string;
  kind: BiometricKind;
  hash: string;
  result: Finding | 'refused' | 'unchecked';
}

function findingOf(
  db: CompanyDb,
  { employeeId, kind, punchId: ownerId }: SampleJob,
  hash: string,
  { keep, ...match }: Match,
): Finding {
  // Two honest people can send the same bytes that show nobody: an empty file, a covered lens.
  const showsSomeone = keep && (match.score > 0 || match.hint === 'no_match');
  return {
    ...match,
    file: keep && {
      ...keep,
      ref: newMediaRef(db.companyId),
      employeeId,
      kind,
      ownerId,
      position: 0,
    },
    identity: showsSomeone ? [hash, hashOf(keep.bytes)] : [],
  };
}

/** Null where the employee needs no such check, so that an unasked-for sample is never kept. */
async function templateFor(
  services: Services,
  db: CompanyDb,
  { employeeId, kind }: SampleJob,
): Promise<Template | null> {
  const { verify } = await db
    .selectFrom('employees')
    .select('verify')
    .where('id', '=', employeeId)
    .executeTakeFirstOrThrow();
  return kindsNeeded(verify).includes(kind)
    ? currentTemplate(services, db, employeeId, kind)
    : null;
}

async function drainInTime(queue: PQueue): Promise<void> {
  await new Promise<void>(resolve => {
    const timer = setTimeout(resolve, MATCHING_TIME);
    void queue.onIdle().then(() => resolve(clearTimeout(timer)));
  });
  queue.clear();
}

/** Runs samples through the matchers, and gives one check for each. */
export async function checkSamples(
  services: Services,
  db: CompanyDb,
  jobs: SampleJob[],
): Promise<SampleCheck[]> {
  if (jobs.length === 0) return [];
  const templateOnce = memoize((job: SampleJob) => templateFor(services, db, job), {
    getCacheKey: ({ employeeId, kind }) => `${employeeId}/${kind}`,
  });

  async function resultOf(job: SampleJob, hash: string): Promise<SampleCheck['result']> {
    const { kind, bytes, urgent } = job;
    try {
      const template = await templateOnce(job);
      if (!template) return 'unchecked';
      const match = await services.matchers[kind].match(bytes, template, { urgent });
      return findingOf(db, job, hash, match);
    } catch (err) {
      if (err instanceof SampleRefused) return 'refused';
      services.log.warn({ err, kind }, 'A sample could not be checked, so its punch stays pending');
      return 'unchecked';
    }
  }

  const queue = new PQueue({ concurrency: SAMPLES_AT_ONCE });
  const checks = orderBy(jobs, ['urgent'], ['desc']).map(job => {
    const { punchId, kind, bytes } = job;
    const check: SampleCheck = { punchId, kind, hash: hashOf(bytes), result: 'unchecked' };
    void queue.add(async () => (check.result = await resultOf(job, check.hash)));
    return check;
  });
  await drainInTime(queue);
  // Copies, because a match that is still running will write to its check later.
  return checks.map(check => ({ ...check }));
}
