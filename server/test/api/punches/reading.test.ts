import { getClockFacts } from '@paband/core/api/clock';
import { getPunch, getPunchPhoto, getPunchRecording, listPunches } from '@paband/core/api/punches';
import { createSchedule } from '@paband/core/api/schedules';
import { MINUTE, SECOND } from '@paband/core/time/dates';
import { expect, test } from 'vitest';
import { hire, OFFICE_HOURS, sampleCompany, SHOP } from '../../../../dev/sample-company';
import { hireEnrolled } from '../../../../dev/sample-punches';
import { scriptedSample } from '../../support/scripted-matcher';
import { useTestServer } from '../../support/test-server';
import { lockMonth, punch, storedPunches, sync, timeAt, TODAY, workplace } from './punching';

const server = useTestServer();

test('shows a punch and its samples to its employee, their manager and the admin only', async () => {
  const company = await sampleCompany(server.api);
  const manager = await hire(company, { role: 'manager' });
  const worker = await hireEnrolled(company, 'face_voice', { managerId: manager.id });
  const sent = punch('in', '09:00', { photo: scriptedSample(), voice: scriptedSample() });
  await sync(worker.api, sent);

  for (const api of [worker.api, manager.api, company.admin]) {
    expect(await storedPunches(api)).toMatchObject([{ id: sent.id, employeeName: worker.name }]);
    expect(await api.call(getPunchPhoto, { params: sent })).toEqual(sent.photo);
    const recording = await api.send(getPunchRecording, { params: sent });
    expect([recording.body, recording.headers.get('content-type')]).toEqual([
      sent.voice,
      'audio/wav',
    ]);
    expect(await api.call(getPunch, { params: sent })).toMatchObject({
      location: SHOP,
      hasEnrollmentPhoto: true,
      hasRecording: true,
    });
  }

  const colleagues = [await hire(company), await hire(company, { role: 'manager' })];
  const query = { from: TODAY, to: TODAY, employeeId: worker.id };
  for (const api of [
    ...colleagues.map(each => each.api),
    (await sampleCompany(server.api)).admin,
  ]) {
    expect(await storedPunches(api)).toEqual([]);
    expect((await api.send(listPunches, { query })).status).toBe(404);
    expect((await api.send(getPunch, { params: sent })).status).toBe(404);
    expect((await api.send(getPunchPhoto, { params: sent })).status).toBe(404);
    expect((await api.send(getPunchRecording, { params: sent })).status).toBe(404);
  }
});

test.each(['admin', 'phone'] as const)(
  'pages through a range of work days for the %s',
  async who => {
    const place = await workplace(server);
    const sent = ['11', '12', '13'].flatMap(day => [
      punch('in', `2026-12-${day}T09:00`),
      punch('out', `2026-12-${day}T18:00`),
    ]);
    await sync(place.phone, ...sent);

    const query = { from: '2026-12-12', to: '2026-12-13', limit: 3 };
    const first = await place[who].call(listPunches, { query });
    const rest = await place[who].call(listPunches, {
      query: { ...query, cursor: first.nextCursor! },
    });
    expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(
      sent.slice(2).map(({ id }) => id),
    );
    expect(rest.nextCursor).toBeNull();
  },
);

test('gives a phone all that it needs offline, and only its own schedules', async () => {
  const { company, admin, worker, phone } = await workplace(server, 'face');
  await admin.call(createSchedule, { body: { ...OFFICE_HOURS, name: 'Not theirs' } });
  await lockMonth(server, worker.companyId, '2026-10');
  for (const day of ['11-24', '11-25', '12-02']) {
    server.clock.set(`2026-${day}T09:00`);
    await sync(phone, punch('in', `2026-${day}T09:00`, { photo: scriptedSample() }));
  }

  const facts = await phone.call(getClockFacts);
  expect(facts).toMatchObject({
    serverTime: timeAt('2026-12-02T09:00'),
    employee: { id: worker.id, verify: 'face', enrolled: ['face'] },
    location: { ...SHOP, radiusM: 150 },
    period: { from: '2026-12-01', to: '2026-12-31' },
    lockedRanges: [{ from: '2026-10-01', to: '2026-10-31' }],
    punches: [{ workDay: '2026-11-25' }, { workDay: '2026-12-02' }],
  });
  expect(Object.keys(facts.calendar.schedules)).toEqual([company.schedule.id]);
});

test('for a week, shows a phone its own punch that a reset clock dated 2020', async () => {
  const { company, phone } = await workplace(server);
  const sent = punch('in', '2020-01-01T05:00');
  await sync(phone, sent);
  await sync((await hire(company)).api, punch('in', '2020-01-01T05:00'));
  expect((await phone.call(getClockFacts)).punches).toMatchObject([
    { id: sent.id, reason: 'too_old' },
  ]);
  server.clock.set('2026-12-22T09:00');
  expect((await phone.call(getClockFacts)).punches).toEqual([]);
});

test('notes when a phone was last heard from, without a write for each call', async () => {
  const { phone, db } = await workplace(server);
  const employee = () =>
    db.selectFrom('employees').select(['lastHeardAt', 'version']).executeTakeFirstOrThrow();
  const { version } = await employee();

  server.clock.advance(MINUTE);
  const lastHeardAt = server.clock.now;
  await phone.call(getClockFacts);
  server.clock.advance(10 * SECOND);
  await phone.call(getClockFacts);
  expect(await employee()).toEqual({ lastHeardAt, version });

  server.clock.advance(MINUTE);
  await sync(phone);
  expect(await employee()).toEqual({ lastHeardAt: server.clock.now, version });

  server.clock.advance(SECOND);
  await sync(phone, punch('in', '09:02'));
  expect(await employee()).toMatchObject({ lastHeardAt: server.clock.now });
});
