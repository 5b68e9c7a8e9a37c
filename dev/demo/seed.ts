import { updateEmployee } from '@paband/core/api/employees';
import { enroll } from '@paband/core/api/enrollments';
import { addPayLine } from '@paband/core/api/pay-lines';
import { finalizePayroll, savePayrollRules } from '@paband/core/api/payroll';
import { periodHolding, regularPeriod } from '@paband/core/payroll/periods';
import { addDays, DAY, instantAt, localDate, type Instant } from '@paband/core/time/dates';
import { addMonths, type Month } from '@paband/core/time/months';
import { enrollInput } from '../sample-punches';
import { deliveries, usualTurns } from './attendance';
import { openBackstage, type Backstage } from './backstage';
import { foundMill, type Mill } from './founding';
import { addIncidents, grantDaysOff } from './incidents';
import { portrait } from './portrait';

const RULES = {
  basisDays: 'calendar',
  latePolicy: 'three_lates_one_day',
  absenceDeduct: true,
  otMultiplier: 2,
};

async function enrollFaces({ admin, people }: Mill): Promise<void> {
  for (const { id, serial, woman, checksFace } of Object.values(people)) {
    if (!checksFace) continue;
    const photos = await Promise.all(
      [1, 2, 3].map(take => portrait(serial, !!woman, 3 * serial + take)),
    );
    await admin.call(enroll, enrollInput(id, 'face', photos));
    await admin.call(updateEmployee, { params: { id }, body: { verify: 'face' } });
  }
}

async function pay({ admin, people }: Mill, month: Month): Promise<void> {
  for (const line of [
    { employeeId: people.bilal.id, label: 'Sales bonus', amountPaisa: 800_000 },
    { employeeId: people.ayesha.id, label: 'Advance repaid', amountPaisa: -500_000 },
  ]) {
    await admin.call(addPayLine, { body: { month, ...line } });
  }
  await admin.call(finalizePayroll, { body: { month, acknowledgeWarnings: true } });
}

async function playHistory(stage: Backstage): Promise<void> {
  const { present, dials } = stage;
  const today = localDate(present);
  // In a month's first days, pay runs from the 21st: the open period must have days to show.
  const cutoffDay = Number(today.slice(8)) < 7 ? 21 : 1;
  const lastMonth = addMonths(periodHolding(today, cutoffDay, []).month, -1);
  const { from, to } = regularPeriod(lastMonth, cutoffDay);

  dials.now = instantAt(from);
  const mill = await foundMill(stage, from);
  await mill.admin.call(savePayrollRules, { body: { ...RULES, cutoffDay } });
  await grantDaysOff(mill, from, today);

  const turns = await usualTurns(mill, { from, to: today });
  const requests = addIncidents(mill, turns, present);
  const facesFrom = present - 2.5 * DAY;
  const history = [
    ...requests,
    ...deliveries(stage, mill, turns, facesFrom),
    { at: facesFrom, happen: () => enrollFaces(mill) },
    { at: instantAt(addDays(to, 4), '15:00'), happen: () => pay(mill, lastMonth) },
  ];
  for (const { at, happen } of history.sort((a, b) => a.at - b.at)) {
    dials.now = at;
    await happen();
  }
}

/** Fills an empty data folder with the demo company, from last month up to `present`. */
export async function seedDemo(folder: string, present: Instant): Promise<void> {
  const stage = await openBackstage(folder, present);
  await playHistory(stage).finally(stage.close);
}
