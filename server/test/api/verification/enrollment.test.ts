import { deactivateEmployee, getEmployee } from '@paband/core/api/employees';
import {
  checkEnrollmentSample,
  deleteEnrollment,
  enroll,
  getEnrollmentPhoto,
  listEnrollments,
} from '@paband/core/api/enrollments';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { hire } from '../../../../dev/sample-company';
import { enrollInput, hireEnrolled, threeSamples } from '../../../../dev/sample-punches';
import { scriptedSample } from '../../support/scripted-matcher';
import { useTestServer } from '../../support/test-server';
import {
  filesOnDisk,
  punch,
  storedPunches,
  sync,
  syncOne,
  timeAt,
  workplace,
} from '../punches/punching';

const server = useTestServer();

afterEach(() => {
  Object.assign(server.matchers.face, { down: false, modelId: 'scripted-1' });
  vi.restoreAllMocks();
});

const clockIn = () => punch('in', '09:00', { photo: scriptedSample() });

test('records the consent, and starts tracking from the next shift', async () => {
  const { company, admin, db } = await workplace(server);
  const { id } = await hire(company, { verify: 'face', trackedFrom: null });
  const samples = threeSamples();
  server.clock.set('2026-12-15T11:00');
  expect(await admin.call(enroll, enrollInput(id, 'face', samples))).toMatchObject({
    employeeId: id,
    kind: 'face',
    status: 'enrolled',
    samples: 3,
    consentAt: timeAt('2026-12-15T11:00'),
    consentTakenBy: 'Test Owner',
  });
  expect(await admin.call(getEmployee, { params: { id } })).toMatchObject({
    enrolled: ['face'],
    trackedFrom: '2026-12-16',
  });
  expect(await admin.call(getEnrollmentPhoto, { params: { id } })).toEqual(samples[0]);
  const audit = await db.selectFrom('auditEntries').select(['action', 'subjectId']).execute();
  expect(audit).toContainEqual({ action: 'enrollment_added', subjectId: id });
});

test('needs consent and exactly three samples', async () => {
  const { admin, worker } = await workplace(server);
  const { params, form } = enrollInput(worker.id, 'face');
  const cases: [string, typeof form][] = [
    ['consent', form.slice(1)],
    ['consent', [['consent', 'false'], ...form.slice(1)]],
    ['sample', form.slice(0, 3)],
    ['sample', [...form, ['sample', scriptedSample()]]],
  ];
  for (const [field, faulty] of cases) {
    const reply = await admin.send(enroll, { params, form: faulty });
    expect(reply).toMatchObject({ status: 422, body: { errors: { [field]: expect.any(String) } } });
  }
  expect(filesOnDisk(server, worker.companyId)).toEqual([]);
});

test('checks one sample ahead of enrollment, with consent, and stores nothing', async () => {
  const { admin, worker } = await workplace(server);
  const check = (...samples: Buffer[]) =>
    admin.send(checkEnrollmentSample, enrollInput(worker.id, 'face', samples));
  expect((await check(scriptedSample())).body).toEqual({ hint: null });
  expect((await check(scriptedSample({ hint: 'too_dark' }))).body).toEqual({ hint: 'too_dark' });
  expect((await check(scriptedSample({ refuse: true }))).status).toBe(413);
  expect((await check()).status).toBe(422);
  expect((await check(...threeSamples())).status).toBe(422);

  const { params, form } = enrollInput(worker.id, 'face', [scriptedSample()]);
  const unasked = await admin.send(checkEnrollmentSample, { params, form: form.slice(1) });
  expect(unasked.body.errors).toHaveProperty('consent');
  expect(filesOnDisk(server, worker.companyId)).toEqual([]);
  expect((await admin.call(listEnrollments, { params })).items).toEqual([]);
});

test('keeps the old enrollment when a new one fails, and says why it failed', async () => {
  const { admin, worker } = await workplace(server, 'face');
  const params = { id: worker.id };
  const before = await admin.call(listEnrollments, { params });
  const again = (script: object) =>
    admin.send(
      enroll,
      enrollInput(worker.id, 'face', threeSamples().with(1, scriptedSample(script))),
    );

  expect(await again({ hint: 'blurred' })).toMatchObject({
    status: 422,
    body: {
      code: 'enrollment_failed',
      hints: [null, 'blurred', null],
      detail: 'Please take these again. 2: the photo is blurred',
    },
  });
  expect(await again({ refuse: true })).toMatchObject({ status: 413 });
  server.matchers.face.down = true;
  expect(await again({})).toMatchObject({ status: 503 });
  expect(await admin.call(listEnrollments, { params })).toEqual(before);
  expect(filesOnDisk(server, worker.companyId)).toHaveLength(3);
});

test('matches against the newest template, and keeps only its samples', async () => {
  const { admin, worker, phone } = await workplace(server, 'face');
  await admin.call(enroll, enrollInput(worker.id, 'face', threeSamples({ person: 7 })));
  expect(filesOnDisk(server, worker.companyId)).toHaveLength(3);
  const match = vi.spyOn(server.services.matchers.face, 'match');
  await sync(phone, clockIn());
  expect(match.mock.calls[0]?.[1]).toEqual(Float32Array.of(7));
});

test('shows a possible double within the company to admins, without blocking', async () => {
  const elsewhere = await workplace(server);
  const { company, admin, worker } = await workplace(server);
  const brother = await hire(company);
  const sameFace = (id: string) => enrollInput(id, 'face', threeSamples({ person: 1 }));
  await elsewhere.admin.call(enroll, sameFace(elsewhere.worker.id));
  await admin.call(enroll, sameFace(worker.id));
  expect((await admin.call(enroll, sameFace(worker.id))).possibleDoubles).toEqual([]);

  const made = await admin.call(enroll, sameFace(brother.id));
  expect(made.possibleDoubles).toEqual([{ employeeId: worker.id, name: worker.name }]);
  const params = { id: brother.id };
  expect((await admin.call(listEnrollments, { params })).items).toEqual([made]);
  expect((await brother.api.call(listEnrollments, { params })).items).toEqual([
    { ...made, possibleDoubles: [] },
  ]);
});

test("enrolls neither a leaver nor another company's employee", async () => {
  const { admin, worker } = await workplace(server);
  const stranger = (await workplace(server)).admin;
  expect((await stranger.send(enroll, enrollInput(worker.id, 'face'))).status).toBe(404);
  await admin.call(deactivateEmployee, { params: { id: worker.id }, body: {} });
  expect((await admin.send(enroll, enrollInput(worker.id, 'face'))).status).toBe(409);
  expect(filesOnDisk(server, worker.companyId)).toEqual([]);
});

describe('withdrawing consent', () => {
  test('deletes the template and samples, and sends later punches to review', async () => {
    const { admin, worker, phone, db } = await workplace(server, 'face');
    await phone.call(deleteEnrollment, { params: { id: worker.id, kind: 'face' } });
    await sync(phone, clockIn());
    expect(filesOnDisk(server, worker.companyId)).toEqual([]);
    expect(await db.selectFrom('enrollments').select('id').execute()).toEqual([]);
    expect(await storedPunches(admin)).toMatchObject([
      { reason: 'not_enrolled', review: 'needed' },
    ]);
    const audit = await db.selectFrom('auditEntries').select(['action', 'actorName']).execute();
    expect(audit).toContainEqual({ action: 'enrollment_removed', actorName: worker.name });
  });

  test('is not for a colleague or a manager to do', async () => {
    const { company, phone } = await workplace(server);
    const manager = await hire(company, { role: 'manager' });
    const { id } = await hireEnrolled(company, 'face', { managerId: manager.id });
    const input = { params: { id, kind: 'face' } };
    expect((await phone.send(deleteEnrollment, input)).status).toBe(404);
    expect((await manager.api.send(deleteEnrollment, input)).status).toBe(403);
  });
});

describe('after a change of model', () => {
  test('rebuilds the template once, from the stored samples', async () => {
    const { admin, worker, phone } = await workplace(server, 'face');
    const samples = threeSamples();
    await admin.call(enroll, enrollInput(worker.id, 'face', samples));
    server.matchers.face.modelId = 'scripted-2';
    const rebuild = vi.spyOn(server.services.matchers.face, 'enroll');
    await sync(phone, clockIn(), clockIn());
    expect(await syncOne(phone, clockIn())).toMatchObject({ verifyResult: 'passed' });
    expect(rebuild.mock.calls).toEqual([[samples, { rebuild: true }]]);
  });

  test('shows an enrollment that cannot be rebuilt as failed', async () => {
    const { admin, worker, phone } = await workplace(server, 'face');
    server.matchers.face.modelId = 'scripted-2';
    vi.spyOn(server.matchers.face, 'enroll').mockResolvedValue({ ok: false, hints: [] });
    expect(await syncOne(phone, clockIn())).toMatchObject({ reason: 'not_enrolled' });
    const { items } = await admin.call(listEnrollments, { params: { id: worker.id } });
    expect(items).toMatchObject([{ status: 'failed' }]);
  });
});
