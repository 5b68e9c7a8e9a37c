import { createHoliday } from '@paband/core/api/holidays';
import { createLeave } from '@paband/core/api/leaves';
import { pick } from 'es-toolkit';
import { expect, test } from 'vitest';
import { PAYROLL_CASES } from '../../../../core/test/support/cases';
import { hire, sampleCompany } from '../../../../dev/sample-company';
import { useTestServer } from '../../support/test-server';
import { enter, finalize, issued, preview, setRules } from './support';

const server = useTestServer();

test.each(PAYROLL_CASES)('previews and issues the worked case: $name', async worked => {
  const company = await sampleCompany(server.api, worked.schedules[0]);
  const worker = await hire(
    company,
    pick(worked, ['monthlySalaryPaisa', 'joinedOn', 'leftOn', 'trackedFrom']),
  );
  await setRules(company, worked.rules);
  for (const date of worked.holidays ?? []) {
    await company.admin.call(createHoliday, { body: { date, name: 'Iqbal Day' } });
  }
  for (const leave of worked.leaves ?? []) {
    await company.admin.call(createLeave, { body: { ...leave, employeeId: worker.id } });
  }
  await enter(company, worker, ...worked.punches);

  const { items, digest } = await preview(company, worked.month);
  expect(items).toMatchObject([{ employeeId: worker.id, ...worked.expect }]);
  await finalize(company, { month: worked.month, digest });
  expect(await issued(company, worked.month)).toEqual(items);
});
