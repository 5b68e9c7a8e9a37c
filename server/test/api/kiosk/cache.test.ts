import { enterPunch } from '@paband/core/api/corrections';
import { deactivateEmployee, reactivateEmployee, updateEmployee } from '@paband/core/api/employees';
import { enroll } from '@paband/core/api/enrollments';
import type { BadgeGroup } from '@paband/core/api/kiosk';
import { voidPunch } from '@paband/core/api/review';
import { createSchedule } from '@paband/core/api/schedules';
import { badgeHash } from '@paband/core/attendance/badges';
import { keyBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { hire, OFFICE_HOURS } from '../../../../dev/sample-company';
import { badgeOf } from '../../../../dev/sample-kiosk';
import { enrollInput } from '../../../../dev/sample-punches';
import { useTestServer } from '../../support/test-server';
import { punch, sync, timeAt } from '../punches/punching';
import { cacheOf, gate } from './gate';

const server = useTestServer();

test("holds a badge's hash, name, check, shifts and latest stint, for its own company only", async () => {
  await gate(server);
  const { company, worker, phone, kiosk, qrToken } = await gate(server);
  await hire(company);
  await sync(
    phone,
    punch('in', '2026-12-13T09:00'),
    punch('out', '2026-12-13T18:00'),
    punch('in', '09:00'),
  );

  expect((await cacheOf(kiosk)).holders).toEqual([
    {
      tokenHash: badgeHash(qrToken),
      name: worker.name,
      verify: 'none',
      enrolled: true,
      assignments: [expect.objectContaining({ scheduleId: company.schedule.id })],
      punches: [{ type: 'in', at: Date.parse(timeAt('09:00')), pinnedDay: null }],
    },
  ]);
});

test('a refresh brings only the group that changed, and leaves the same cache as a full one', async () => {
  const { company, admin, worker, phone, kiosk } = await gate(server);
  const params = { id: worker.id };
  const arrival = punch('in', '08:00');
  const other = await admin.call(createSchedule, { body: { ...OFFICE_HOURS, name: 'Late' } });
  const changes = {
    punch: () => sync(phone, arrival),
    entry: () =>
      admin.call(enterPunch, {
        body: { employeeId: worker.id, type: 'out', at: timeAt('08:30'), reason: 'Left' },
      }),
    void: () => admin.call(voidPunch, { params: arrival, body: { reviewNote: 'Not them' } }),
    name: () => admin.call(updateEmployee, { params, body: { name: 'Renamed' } }),
    schedule: () => admin.call(updateEmployee, { params, body: { scheduleId: other.id } }),
    verify: () => admin.call(updateEmployee, { params, body: { verify: 'face' } }),
    enroll: () => admin.call(enroll, enrollInput(worker.id, 'face')),
    badge: () => badgeOf(company, worker),
    deactivate: () => admin.call(deactivateEmployee, { params, body: {} }),
    reactivate: () => admin.call(reactivateEmployee, { params, body: {} }),
    hire: async () => badgeOf(company, await hire(company)),
  };
  const byId = (groups: BadgeGroup[]) => keyBy(groups, ({ id }) => id);

  let held = await cacheOf(kiosk);
  for (const [name, change] of Object.entries(changes)) {
    const tags = held.groups.map(({ tag }) => tag);
    expect((await cacheOf(kiosk, tags)).groups, name).toEqual([]);
    await change();
    const [{ groups }, full] = [await cacheOf(kiosk, tags), await cacheOf(kiosk)];
    expect(groups, name).toHaveLength(1);
    expect(full.holders, name).not.toEqual(held.holders);
    expect(byId([...held.groups, ...groups]), name).toEqual(byId(full.groups));
    held = full;
  }
});

test('a group that the server no longer has is emptied', async () => {
  const { worker, kiosk } = await gate(server);
  const id = worker.id.startsWith('00') ? '01' : '00';
  expect((await cacheOf(kiosk, [`${id}.3`])).groups).toContainEqual({
    id,
    tag: `${id}.0`,
    holders: [],
  });
});
