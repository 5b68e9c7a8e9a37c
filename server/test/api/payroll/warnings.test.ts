import { approveCorrection, requestCorrection } from '@paband/core/api/corrections';
import { approveLeave, createLeave } from '@paband/core/api/leaves';
import { acceptPunches, confirmDay } from '@paband/core/api/review';
import { expect, test } from 'vitest';
import { hire, sampleCompany, type SampleCompany } from '../../../../dev/sample-company';
import { badgeOf, pairKiosk } from '../../../../dev/sample-kiosk';
import { scriptedSample } from '../../support/scripted-matcher';
import { refusal } from '../../support/refusal';
import { pkTime, useTestServer } from '../../support/test-server';
import { punch, sync, syncOne, workplace } from '../punches/punching';
import { addLine, enter, finalize, preview, tryFinalize } from './support';

const server = useTestServer();

const warningsOf = async (company: SampleCompany) =>
  (await preview(company)).warnings.map(({ code, date }) => `${code} ${date}`);

test('a badge used by someone else is listed in the payroll preview’s warnings', async () => {
  const { company, admin, worker } = await workplace(server, 'face');
  const kiosk = await pairKiosk(company);
  const scan = punch('in', '09:00', { qrToken: await badgeOf(company, worker), canRetry: true });
  const attempt = () => syncOne(kiosk.api, { ...scan, photo: scriptedSample({ score: 0.2 }) });
  const aboutTheScan = async () =>
    (await preview(company, '2026-12')).warnings.filter(({ recordId }) => recordId === scan.id);

  await attempt();
  await attempt();
  expect(await aboutTheScan()).toMatchObject([{ code: 'punch_pending' }]);
  expect(await attempt()).toMatchObject({ syncState: 'synced', verifyResult: 'failed' });
  expect(await aboutTheScan()).toMatchObject([
    { code: 'punch_in_review', employeeId: worker.id, name: worker.name, date: '2026-12-14' },
  ]);
  await admin.call(acceptPunches, { body: { ids: [scan.id] } });
  expect(await aboutTheScan()).toEqual([]);
});

test('each warning names its day, stops finalizing, and goes once it is settled', async () => {
  const { company, admin, worker, phone } = await workplace(server);
  await enter(
    company,
    worker,
    'in 2026-11-02T09:00',
    'out 2026-11-02T12:00',
    'in 2026-11-03T09:00',
  );
  const correction = await phone.call(requestCorrection, {
    body: {
      date: '2026-11-03',
      requestedType: 'out',
      requestedAt: pkTime('2026-11-03T18:00'),
      reason: 'Forgot',
    },
  });
  const leave = await phone.call(createLeave, {
    body: { from: '2026-10-30', to: '2026-11-01', paid: true },
  });
  expect(await warningsOf(company)).toEqual([
    'correction_pending 2026-11-03',
    'leave_pending 2026-11-01',
    'day_to_check 2026-11-02',
    'day_to_check 2026-11-03',
  ]);
  const unacknowledged = { acknowledgeWarnings: undefined };
  expect(await tryFinalize(company, unacknowledged)).toMatchObject(
    refusal(409, 'warnings_unacknowledged'),
  );

  await admin.call(approveCorrection, { params: correction });
  await admin.call(approveLeave, { params: leave });
  await admin.call(confirmDay, { body: { employeeId: worker.id, date: '2026-11-02' } });
  expect((await finalize(company, unacknowledged)).period.status).toBe('finalized');
});

test('untracked days and work before joining are pointed out', async () => {
  const company = await sampleCompany(server.api);
  const worker = await hire(company, { joinedOn: '2026-11-10', trackedFrom: '2026-11-13' });
  await enter(company, worker, 'in 2026-11-09T09:00', 'out 2026-11-09T18:00');
  expect((await preview(company)).warnings).toMatchObject([
    { code: 'worked_unemployed', date: '2026-11-09', days: 1 },
    { code: 'untracked_days', date: '2026-11-10', days: 3 },
  ]);
});

test('someone added after their first period was finalized is pointed out until paid', async () => {
  const company = await sampleCompany(server.api);
  const dates = { joinedOn: '2026-10-28', trackedFrom: '2026-11-01' };
  await hire(company, dates);
  await finalize(company, { month: '2026-10' });
  const missed = await hire(company, dates);
  await hire(company, { ...dates, joinedOn: '2019-03-01' });
  await addLine(company, missed, 'Advance', -100_000);
  expect((await preview(company)).warnings).toMatchObject([
    { code: 'joined_unpaid', employeeId: missed.id, date: '2026-10-28' },
  ]);

  await addLine(company, missed, 'Arrears for October', 774_200);
  expect(await warningsOf(company)).toEqual([]);
});

test('a silent kiosk and an absent person’s silent phone warn until they are heard from', async () => {
  server.clock.set('2026-11-27T18:00');
  const { company, worker, phone } = await workplace(server);
  const kiosk = await pairKiosk(company);
  await sync(
    phone,
    punch('in', '2026-11-27T09:00', { ageMs: 9 * 3_600_000 }),
    punch('out', '2026-11-27T18:00'),
  );
  server.clock.set('2026-12-01T09:00');
  expect(await warningsOf(company)).toEqual(['kiosk_silent 2026-11-27', 'phone_silent 2026-11-28']);

  await sync(phone, punch('in', '2026-12-01T09:00'));
  expect(await warningsOf(company)).toEqual(['kiosk_silent 2026-11-27']);
  await sync(
    kiosk.api,
    punch('in', '2026-12-01T09:00', { qrToken: await badgeOf(company, worker) }),
  );
  expect(await warningsOf(company)).toEqual([]);
});
