import { getBoard, listBoardPeople } from '@paband/core/api/board';
import { listCorrections, previewCorrection, rejectCorrection } from '@paband/core/api/corrections';
import { getEmployee } from '@paband/core/api/employees';
import { finalizePayroll } from '@paband/core/api/payroll';
import { getPayslip, listPayslips } from '@paband/core/api/payslips';
import { getPunch, listPunches } from '@paband/core/api/punches';
import {
  acceptPunches,
  confirmDay,
  getReviewCounts,
  listDaysToCheck,
  listPunchesInReview,
  voidPunch,
} from '@paband/core/api/review';
import { getTimesheet } from '@paband/core/api/timesheet';
import { expect, test } from 'vitest';
import type { ApiClient } from '../../../../dev/api-client';
import { hire, sampleCompany, type SampleWorker } from '../../../../dev/sample-company';
import { refusal } from '../../support/refusal';
import { useTestServer } from '../../support/test-server';
import { DOWN_THE_ROAD, punch, TODAY } from '../punches/punching';
import { approve, ask, dayOn, enter, idsOf, inReview, punchLive, team, TOMORROW } from './team';

const server = useTestServer();

const LISTS = [
  getBoard,
  listBoardPeople,
  listPunches,
  listCorrections,
  listPunchesInReview,
  listDaysToCheck,
];
const ON_THE_DAY = { date: TODAY, from: TODAY, to: TODAY, group: 'present' };

/** Leaves someone with a rejected punch, a day to check and a pending request. */
async function troubled(person: SampleWorker) {
  const blocked = punch('out', '18:00', DOWN_THE_ROAD);
  await punchLive(server, person, punch('in', '09:00'), blocked);
  server.clock.set(`${TOMORROW}T12:00`);
  return { person, blocked, request: await ask(person, 'out', '18:00') };
}

async function decisionsBy(
  api: ApiClient,
  { person, blocked, request }: Awaited<ReturnType<typeof troubled>>,
) {
  const body = { reviewNote: 'No' };
  const replies = [
    await approve(api, request),
    await api.send(rejectCorrection, { params: request, body }),
    await enter(api, person, 'out', '18:00'),
    await api.send(acceptPunches, { body: { ids: [blocked.id] } }),
    await api.send(voidPunch, { params: blocked, body }),
    await api.send(confirmDay, { body: { employeeId: person.id, date: TODAY } }),
  ];
  expect(await dayOn(person)).toMatchObject({
    workedMin: 0,
    confirmed: false,
    punches: [{}, { review: 'needed' }],
    corrections: [{ status: 'pending' }],
  });
  return [
    ...new Set(
      replies.map(({ status, body: problem }) => `${status} ${(problem as { code: string }).code}`),
    ),
  ];
}

test("a manager gets their team's attendance, and no one else's, and nobody's pay", async () => {
  const { company, manager, worker } = await team(server);
  await troubled(worker);
  const other = await troubled(await hire(company));

  for (const list of LISTS) {
    const { items } = await manager.api.call(list, { query: ON_THE_DAY });
    expect([...new Set(items.map(item => item.employeeId))], list.path).toEqual([worker.id]);
  }
  for (const list of [...LISTS, getTimesheet]) {
    const of = async ({ id }: SampleWorker) =>
      (await manager.api.send(list, { query: { ...ON_THE_DAY, employeeId: id } })).status;
    expect([await of(worker), await of(other.person)], list.path).toEqual([200, 404]);
  }
  expect((await manager.api.call(getBoard, { query: ON_THE_DAY })).counts.present).toBe(1);
  expect(await manager.api.call(getReviewCounts)).toEqual({ punches: 1, corrections: 1 });
  expect((await manager.api.send(getPunch, { params: other.blocked })).status).toBe(404);
  expect((await manager.api.send(previewCorrection, { params: other.request })).status).toBe(404);
  expect(await decisionsBy(manager.api, other)).toEqual(['404 not_found']);

  const seen = JSON.stringify(await manager.api.call(getEmployee, { params: worker }));
  expect(seen).toContain('Asif');
  expect(seen).not.toContain(worker.cnic);
  expect(seen).not.toContain(`:${worker.monthlySalaryPaisa}`);

  await company.admin.call(finalizePayroll, {
    body: { month: '2026-11', acknowledgeWarnings: true },
  });
  const [payslip] = (await worker.api.call(listPayslips)).items;
  expect((await manager.api.send(getPayslip, { params: payslip })).status).toBe(403);
  expect((await manager.api.call(listPayslips)).items).toMatchObject([{ employeeId: manager.id }]);
});

test("nobody approves their own correction, and a manager's goes to the admin", async () => {
  const { admin, manager, worker } = await team(server);
  const workers = await troubled(worker);
  const managers = await troubled(manager);
  expect(await decisionsBy(worker.api, workers)).toEqual(['403 forbidden']);
  expect(await decisionsBy(manager.api, managers)).toEqual(['403 own_record']);

  expect(await manager.api.call(getReviewCounts)).toEqual({ punches: 1, corrections: 1 });
  expect(await admin.call(getReviewCounts)).toEqual({ punches: 2, corrections: 2 });
  await approve(admin, managers.request);
  expect((await dayOn(manager)).workedMin).toBe(480);
});

test('one punch out of reach stops the acceptance of all that were sent with it', async () => {
  const { manager, worker } = await team(server);
  const punches = [(await troubled(worker)).blocked, (await troubled(manager)).blocked];
  expect(await manager.api.send(acceptPunches, { body: { ids: idsOf(punches) } })).toMatchObject(
    refusal(403, 'own_record'),
  );
  expect(await inReview(manager.api)).toHaveLength(1);
});

test("another company's admin sees and decides nothing", async () => {
  const { admin, worker } = await team(server);
  const theirs = await troubled(worker);
  const stranger = (await sampleCompany(server.api)).admin;
  for (const list of LISTS) {
    expect((await admin.call(list, { query: ON_THE_DAY })).items, list.path).not.toEqual([]);
    expect((await stranger.call(list, { query: ON_THE_DAY })).items, list.path).toEqual([]);
  }
  expect(await decisionsBy(stranger, theirs)).toEqual(['404 not_found']);
});
