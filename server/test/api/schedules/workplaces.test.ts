import { createAssignment } from '@paband/core/api/assignments';
import { createHoliday } from '@paband/core/api/holidays';
import { createLeave } from '@paband/core/api/leaves';
import { getTimesheet } from '@paband/core/api/timesheet';
import { expect, test } from 'vitest';
import { hire, sampleCompany } from '../../../../dev/sample-company';
import { useTestServer } from '../../support/test-server';
import { addSchedule, punchAt } from './support';

const server = useTestServer();

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** One worker's December. A stint reads `06T22:00 07T06:00`. */
async function workplace(hours: object) {
  const company = await sampleCompany(server.api, hours);
  const { admin } = company;
  const worker = await hire(company);
  const assign = (body: object) => admin.call(createAssignment, { params: worker, body });

  async function work(...stints: string[]) {
    for (const [start, end] of stints.map(stint => stint.split(' '))) {
      await punchAt(server, worker, 'in', `2026-12-${start}`);
      await punchAt(server, worker, 'out', `2026-12-${end}`);
    }
  }

  /** Worked, late and overtime minutes, or why there are none. */
  async function days(from: string, to: string) {
    const query = { employeeId: worker.id, from: `2026-12-${from}`, to: `2026-12-${to}` };
    const { items } = await admin.call(getTimesheet, { query });
    return items.map(day =>
      day.status === 'present' ? [day.workedMin, day.lateMin, day.otMin] : day.status,
    );
  }
  return { company, admin, worker, assign, work, days };
}

test('a mill rotates from nights straight into mornings, and then to evenings', async () => {
  const shift = (start: string, end: string) => ({ weekdays: EVERY_DAY, start, end, breakMin: 30 });
  const { company, assign, work, days } = await workplace(shift('06:00', '14:00'));
  const order = [
    await addSchedule(company, shift('22:00', '06:00')),
    company.schedule,
    await addSchedule(company, shift('14:00', '22:00')),
  ];
  await assign({
    from: '2026-11-26',
    rotation: order.map(({ id }) => ({ scheduleId: id, days: 7 })),
  });
  await work('02T00:20 02T06:00', '02T21:50 03T06:00', '03T06:00 03T14:00', '10T14:15 10T23:00');

  expect(await days('01', '04')).toEqual([[310, 130, 0], [460, 0, 10], [450, 0, 0], 'absent']);
  expect(await days('10', '10')).toEqual([[495, 5, 45]]);
});

test("a restaurant's split shift closes after midnight, on the eve of a holiday and a day off", async () => {
  const { admin, work, days } = await workplace({
    start: '12:00',
    end: '01:00',
    gap: { start: '16:00', end: '20:00' },
    breakMin: 0,
  });
  await work(
    '03T12:00 03T16:00',
    '03T20:00 04T01:40',
    '04T20:00 05T01:00',
    '05T12:30 05T16:00',
    '05T20:00 06T01:00',
  );
  await admin.call(createHoliday, { body: { date: '2026-12-04', name: 'Eid' } });

  expect(await days('03', '06')).toEqual([[580, 0, 40], [300, 0, 300], [510, 20, 0], 'off']);
});

test('an office has a long Friday break, and gets it back after Ramadan hours', async () => {
  const friday = { weekday: 5, start: '09:00', end: '18:00', breakMin: 120 };
  const { company, assign, work, days } = await workplace({ overrides: [friday] });
  const ramadan = await addSchedule(company, {
    start: '08:00',
    end: '14:00',
    breakMin: 0,
    overrides: [{ weekday: 5, start: '08:00', end: '12:30', breakMin: 0 }],
  });
  await work(
    '02T09:00 02T18:00',
    '03T08:20 03T14:00',
    '04T08:00 04T13:00',
    '10T09:00 10T18:00',
    '11T09:00 11T18:00',
  );
  await assign({ scheduleId: ramadan.id, from: '2026-12-03', to: '2026-12-09' });

  expect(await days('02', '04')).toEqual([
    [480, 0, 0],
    [340, 10, 0],
    [300, 0, 30],
  ]);
  expect(await days('10', '11')).toEqual([
    [480, 0, 0],
    [420, 0, 0],
  ]);
});

test('a guard works 24 hours on and 24 off, through Sundays and a late relief', async () => {
  const { company, admin, worker, assign, work, days } = await workplace({
    start: '08:00',
    end: '08:00',
    breakMin: 360,
  });
  await assign({
    from: '2026-12-04',
    everyDay: true,
    rotation: [{ scheduleId: company.schedule.id, days: 1 }, { days: 1 }],
  });
  await work('04T07:45 05T08:00', '06T08:30 07T09:30');
  await admin.call(createLeave, {
    body: { employeeId: worker.id, from: '2026-12-09', to: '2026-12-11', paid: true },
  });

  expect(await days('04', '11')).toEqual([
    [1095, 0, 15],
    'off',
    [1140, 20, 60],
    'off',
    'absent',
    'off',
    'leave',
    'off',
  ]);
});
