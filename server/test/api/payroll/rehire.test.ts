import { deactivateEmployee, reactivateEmployee } from '@paband/core/api/employees';
import { expect, test } from 'vitest';
import { hire, sampleCompany } from '../../../../dev/sample-company';
import { useTestServer } from '../../support/test-server';
import { finalize, issued } from './support';

const server = useTestServer();

test('taking a leaver back cannot drop them from a period that was skipped', async () => {
  const company = await sampleCompany(server.api);
  const { admin } = company;
  const { id } = await hire(company, { trackedFrom: '2026-12-14' });
  await admin.call(deactivateEmployee, { params: { id }, body: { leftOn: '2026-11-10' } });
  await finalize(company, { month: '2026-09' });
  await finalize(company, { month: '2026-11' });
  const takeBack = () => admin.send(reactivateEmployee, { params: { id }, body: {} });
  expect(await takeBack()).toMatchObject({
    status: 422,
    body: { errors: { rejoinedOn: expect.anything() } },
  });

  await finalize(company, { month: '2026-10' });
  expect(await takeBack()).toMatchObject({ body: { joinedOn: '2026-12-14' } });
  expect(await issued(company, '2026-10')).toMatchObject([{ netPaisa: 6_000_000 }]);
});
