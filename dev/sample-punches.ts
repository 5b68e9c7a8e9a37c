import assert from 'node:assert/strict';
import { enroll } from '@paband/core/api/enrollments';
import type { Punch } from '@paband/core/api/punches';
import { replay } from '@paband/core/attendance/replay';
import { kindsNeeded } from '@paband/core/attendance/verification';
import type { BiometricKind, VerifyMode } from '@paband/core/attendance/vocabulary';
import type { ShiftSources } from '@paband/core/schedules/model';
import { scriptedSample } from '../server/test/support/scripted-matcher';
import type { ApiInput, FormField } from './api-client';
import { hire, type SampleCompany, type SampleWorker } from './sample-company';

/** A punch as it is sent, with its samples. */
export interface TestPunch extends Record<string, unknown> {
  id: string;
  at: string;
  photo?: Uint8Array;
  voice?: Uint8Array;
}

export function syncInput(punches: TestPunch[]): ApiInput {
  const files = punches.flatMap(each =>
    (['photo', 'voice'] as const).flatMap((name): FormField[] =>
      each[name] ? [[`${each.id}.${name}`, each[name]]] : [],
    ),
  );
  const body = { punches: punches.map(each => ({ ...each, photo: undefined, voice: undefined })) };
  const batch: FormField = ['batch', JSON.stringify(body)];
  return files.length > 0 ? { form: [batch, ...files] } : { body };
}

export function threeSamples(script?: object): Buffer[] {
  return [1, 2, 3].map(() => scriptedSample(script));
}

export function enrollInput(
  id: string,
  kind: BiometricKind,
  samples: Uint8Array[] = threeSamples(),
): ApiInput {
  const files = samples.map((sample): FormField => ['sample', sample]);
  return { params: { id, kind }, form: [['consent', 'true'], ...files] };
}

/** For a server whose matchers are scripted or give a fixed score. */
export async function hireEnrolled(
  company: SampleCompany,
  verify: VerifyMode,
  fields: object = {},
): Promise<SampleWorker> {
  const worker = await hire(company, { verify, ...fields });
  for (const kind of kindsNeeded(verify)) {
    await company.admin.call(enroll, enrollInput(worker.id, kind));
  }
  return worker;
}

/** For all the punches of one employee, against which there was nothing but their sequence. */
export function assertEqualsReplay(shifts: ShiftSources, punches: Punch[]): void {
  const { verdicts } = replay(
    shifts,
    punches.map(punch => ({ ...punch, at: Date.parse(punch.at) })),
  );
  for (const { punch, outcome, workDay } of verdicts) {
    const stored = `${punch.reason ?? 'accepted'} on ${punch.workDay}`;
    const replayed = `${outcome} on ${workDay}`;
    assert.equal(stored, replayed, `a punch is ${stored}, but ${replayed} in a replay`);
  }
}
