import { randomUUID } from 'node:crypto';
import { ENROLLMENT_SAMPLES } from '@paband/core/api/enrollments';
import type { BiometricKind, SampleHint } from '@paband/core/attendance/vocabulary';
import { messageText } from '@paband/core/messages/catalog';
import type { Language } from '@paband/core/messages/translation';
import type { FastifyRequest } from 'fastify';
import { recordAudit } from '../audit/record';
import { lockEmployee } from '../company/locks';
import { toJson } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import { invalidField, Problem } from '../http/problem';
import type { Visit } from '../http/route';
import { MEGABYTE, readUpload } from '../http/uploads';
import { newMediaRef } from '../media/media-store';
import { startTrackingIfAble } from '../people/tracking';
import { findDoubles } from './doubles';
import { removeEnrollment } from './enrollments';
import { SampleRefused, type Enrolled } from './matcher';
import { claimHashes, hashOf } from './sample-hashes';
import { keepSamples, transactionWithFiles, type SampleFile } from './samples';
import type { EnrollmentRow } from './tables';
import { sealTemplate } from './templates';

// Room for a few files too many, so that the answer can say how many are needed.
const LIMITS = { files: 3 * ENROLLMENT_SAMPLES, totalBytes: ENROLLMENT_SAMPLES * 10 * MEGABYTE };

async function readSamples(request: FastifyRequest): Promise<Buffer[]> {
  const { fields, files } = await readUpload(request, LIMITS);
  const consent = fields.get('consent');
  const given = typeof consent === 'string' ? consent.trim().toLowerCase() === 'true' : consent;
  if (given !== true) throw invalidField('consent', 'consent_required');
  return files.filter(({ field }) => field === 'sample').map(({ bytes }) => bytes);
}

function enrollmentFailed(hints: (SampleHint | null)[], language: Language): Problem {
  const faults = hints.flatMap((hint, i) =>
    hint ? `${i + 1}: ${messageText(hint, language)}` : [],
  );
  return new Problem(422, 'enrollment_failed', {
    errors: { sample: 'enrollment_failed' },
    values: { faults: faults.join('; ') },
    extra: { hints },
  });
}

function learn({ services }: Visit, kind: BiometricKind, samples: Buffer[]): Promise<Enrolled> {
  return services.matchers[kind].enroll(samples).catch((err: unknown) => {
    if (err instanceof SampleRefused) throw new Problem(413, 'sample_too_large');
    services.log.warn({ err, kind }, 'An enrollment could not be checked');
    throw new Problem(503, 'overloaded', { retryAfterSeconds: 5 });
  });
}

/** Why enrollment would turn this one sample down, so that it is retaken on the spot. */
export async function faultInSample(visit: Visit, kind: BiometricKind): Promise<SampleHint | null> {
  const samples = await readSamples(visit.request);
  if (samples.length !== 1) throw invalidField('sample', 'one_sample');
  const made = await learn(visit, kind, samples);
  return made.ok ? null : made.hints[0]!;
}

async function saveEnrollment(
  visit: Visit,
  tx: CompanyDb,
  row: EnrollmentRow,
  files: SampleFile[],
): Promise<void> {
  const { employeeId, kind } = row;
  const { name, deactivatedAt } = await lockEmployee(tx, employeeId);
  if (deactivatedAt !== null) throw new Problem(409, 'leaver_not_enrollable');

  await removeEnrollment(tx, employeeId, kind);
  await tx.insert('enrollments', row).execute();
  await keepSamples(tx, files, 'enrollment');
  await startTrackingIfAble(tx, employeeId, visit.now);
  await recordAudit(tx, visit, {
    action: 'enrollment_added',
    subject: { id: employeeId, name },
    after: { kind },
  });
}

/** An earlier enrollment is replaced only once the new one is good. */
export async function enrollEmployee(
  visit: Visit,
  employeeId: string,
  kind: BiometricKind,
): Promise<EnrollmentRow> {
  const { services, db, caller, now } = visit;
  const samples = await readSamples(visit.request);
  if (samples.length !== ENROLLMENT_SAMPLES) throw invalidField('sample', 'three_samples');
  const made = await learn(visit, kind, samples);
  if (!made.ok) throw enrollmentFailed(made.hints, visit.language);
  const { template, keep } = made;
  // Voices are alike too often for such a warning to mean anything.
  const doubles = kind === 'face' ? await findDoubles(services, db, employeeId, template) : [];

  const row: EnrollmentRow = {
    ...sealTemplate(services.keys, randomUUID(), services.matchers[kind].modelId, template),
    companyId: db.companyId,
    employeeId,
    kind,
    status: 'enrolled',
    enrolledAt: now,
    consentTakenBy: caller.userId,
    possibleDoubles: toJson(doubles),
  };
  const files = keep.map((kept, position) => {
    return { ...kept, ref: newMediaRef(db.companyId), employeeId, kind, ownerId: row.id, position };
  });
  const claims = [...samples, ...keep.map(({ bytes }) => bytes)].map(bytes => ({
    hash: hashOf(bytes),
    ownerId: row.id,
  }));
  await transactionWithFiles(services, db, files, async tx => {
    await saveEnrollment(visit, tx, row, files);
    await claimHashes(tx, claims);
  });
  return row;
}
