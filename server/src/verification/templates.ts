import type { BiometricKind } from '@paband/core/attendance/vocabulary';
import type { CompanyDb } from '../database/company-db';
import type { Keys } from '../secrets/keys';
import { seal, unseal } from '../secrets/seal';
import type { Services } from '../services';
import type { Template } from './matcher';
import type { EnrollmentRow } from './tables';

type Sealed = Pick<EnrollmentRow, 'id' | 'modelId' | 'sealedTemplate'>;

export function sealTemplate(keys: Keys, id: string, modelId: string, template: Template): Sealed {
  const bytes = new Uint8Array(template.buffer, template.byteOffset, template.byteLength);
  const sealedTemplate = seal(keys.storage, `${id}/${modelId}`, bytes).toString('base64');
  return { id, modelId, sealedTemplate };
}

export function unsealTemplate(keys: Keys, { id, modelId, sealedTemplate }: Sealed): Template {
  const bytes = unseal(keys.storage, `${id}/${modelId}`, Buffer.from(sealedTemplate, 'base64'));
  return new Float32Array(new Uint8Array(bytes).buffer);
}

async function rebuild(
  { media, matchers, keys, log }: Services,
  db: CompanyDb,
  id: string,
  kind: BiometricKind,
): Promise<Template | null> {
  const rows = await db
    .selectFrom('samples')
    .select('ref')
    .where('ownerId', '=', id)
    .orderBy('position')
    .execute();
  const files = await Promise.all(rows.map(({ ref }) => media.get(ref)));
  const samples = files.filter(file => file !== null);
  const made = samples.length > 0 ? await matchers[kind].enroll(samples, { rebuild: true }) : null;

  const enrollment = db.update('enrollments').where('id', '=', id);
  if (!made?.ok) {
    log.warn({ enrollmentId: id, kind }, 'A template could not be rebuilt for the current model');
    await enrollment.set({ status: 'failed' }).execute();
    return null;
  }
  await enrollment.set(sealTemplate(keys, id, matchers[kind].modelId, made.template)).execute();
  return made.template;
}

/** The template for today's model, rebuilt from the enrollment's samples if another one made it. */
export async function currentTemplate(
  services: Services,
  db: CompanyDb,
  employeeId: string,
  kind: BiometricKind,
): Promise<Template | null> {
  const enrollment = await db
    .selectFrom('enrollments')
    .select(['id', 'modelId', 'sealedTemplate'])
    .where('employeeId', '=', employeeId)
    .where('kind', '=', kind)
    .where('status', '=', 'enrolled')
    .executeTakeFirst();
  if (!enrollment) return null;
  return enrollment.modelId === services.matchers[kind].modelId
    ? unsealTemplate(services.keys, enrollment)
    : rebuild(services, db, enrollment.id, kind);
}
