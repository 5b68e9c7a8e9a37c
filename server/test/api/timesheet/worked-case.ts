import { randomUUID } from 'node:crypto';
import { createAssignment } from '@paband/core/api/assignments';
import { createHoliday } from '@paband/core/api/holidays';
import { createLeave } from '@paband/core/api/leaves';
import { createSchedule } from '@paband/core/api/schedules';
import type { WorkedCase } from '../../../../core/test/support/cases';
import { hire, type SampleCompany } from '../../../../dev/sample-company';

/** A new employee who has a worked example's calendar, and no punches yet. */
export async function hireForCase(company: SampleCompany, worked: WorkedCase) {
  const { admin } = company;
  const { schedules, holidays = [], leaves = [], joinedOn, leftOn } = worked;
  const assignments = [];
  for (const { from, ...hours } of schedules) {
    const { id } = await admin.call(createSchedule, { body: { name: randomUUID(), ...hours } });
    assignments.push({ scheduleId: id, from });
  }
  const [first, ...later] = assignments;
  const worker = await hire(company, { scheduleId: first?.scheduleId, joinedOn, leftOn });
  for (const body of later) await admin.call(createAssignment, { params: worker, body });
  for (const date of holidays) await admin.call(createHoliday, { body: { date, name: 'Holiday' } });
  for (const leave of leaves)
    await admin.call(createLeave, { body: { ...leave, employeeId: worker.id } });
  return worker;
}
