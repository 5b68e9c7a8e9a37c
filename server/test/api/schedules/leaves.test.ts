import {
  approveLeave,
  cancelLeave,
  createLeave,
  listLeaves,
  rejectLeave,
  withdrawLeave,
} from '@paband/core/api/leaves';
import { expect, test } from 'vitest';
import { hire, sampleCompany } from '../../../../dev/sample-company';
import { refusal } from '../../support/refusal';
import { useTestServer } from '../../support/test-server';
import { faultyFields, finalize, weekOf } from './support';

const server = useTestServer();

const DATES = { from: '2026-12-15', to: '2026-12-17' };

async function setUp() {
  const company = await sampleCompany(server.api);
  const manager = await hire(company, { role: 'manager' });
  const worker = await hire(company, { managerId: manager.id });
  const request = (dates = DATES) => worker.api.call(createLeave, { body: dates });
  return { company, admin: company.admin, manager, worker, request };
}

test('a request counts once it is approved, as paid or unpaid as the manager says', async () => {
  const { company, manager, worker, request } = await setUp();
  const leave = await request();
  expect(leave).toMatchObject({ employeeId: worker.id, status: 'pending', paid: true });
  expect(await weekOf(company, worker, '2026-12-14')).not.toContain('leave');

  await manager.api.call(approveLeave, { params: leave, body: { paid: false } });
  expect((await worker.api.call(listLeaves)).items).toMatchObject([
    { status: 'approved', paid: false },
  ]);
  expect(await weekOf(company, worker, '2026-12-14')).toBe(
    '09:00 leave leave leave 09:00 09:00 off',
  );
});

test('a rejection needs a reason, which the employee sees', async () => {
  const { manager, worker, request } = await setUp();
  const params = await request();
  expect(faultyFields(await manager.api.send(rejectLeave, { params, body: {} }))).toEqual([
    'reviewNote',
  ]);
  await manager.api.call(rejectLeave, { params, body: { reviewNote: 'Stock count' } });
  expect((await worker.api.call(listLeaves)).items).toMatchObject([
    { status: 'rejected', reviewNote: 'Stock count' },
  ]);
});

test("a manager decides for their team, but not their own leave or a stranger's", async () => {
  const { company, admin, manager, worker } = await setUp();
  const stranger = await hire(company);
  const enter = (employeeId: string) =>
    manager.api.send(createLeave, { body: { ...DATES, employeeId } });
  expect((await enter(worker.id)).body).toMatchObject({ status: 'approved' });
  expect((await enter(stranger.id)).status).toBe(404);

  const theirs = await stranger.api.call(createLeave, { body: DATES });
  expect((await manager.api.send(approveLeave, { params: theirs })).status).toBe(404);
  const own = await manager.api.call(createLeave, { body: DATES });
  expect(await manager.api.send(approveLeave, { params: own })).toMatchObject(
    refusal(403, 'own_record'),
  );
  await admin.call(approveLeave, { params: own });
  expect(await manager.api.send(cancelLeave, { params: own })).toMatchObject(
    refusal(403, 'own_record'),
  );

  const decidable = await manager.api.call(listLeaves, { query: { decidable: true } });
  expect(decidable.items).toMatchObject([{ employeeId: worker.id }]);
  expect((await worker.api.call(listLeaves)).items).toHaveLength(1);
});

test('only its owner withdraws a request, which frees its dates', async () => {
  const { admin, worker, request } = await setUp();
  const params = await request();
  const overlapping = { body: { employeeId: worker.id, from: '2026-12-17', to: '2026-12-18' } };
  expect(await admin.send(createLeave, overlapping)).toMatchObject(
    refusal(409, 'leave_already_requested'),
  );
  expect((await admin.send(withdrawLeave, { params })).status).toBe(403);

  await worker.api.call(withdrawLeave, { params });
  expect(await admin.send(approveLeave, { params })).toMatchObject(
    refusal(409, 'leave_not_pending'),
  );
  expect(await admin.call(createLeave, overlapping)).toMatchObject({ status: 'approved' });
  expect(await admin.send(createLeave, overlapping)).toMatchObject(refusal(409, 'leave_overlaps'));
});

test('of two who ask or decide at once, one is refused', async () => {
  const { admin, manager, worker } = await setUp();
  const asked = await Promise.all([1, 2].map(() => worker.api.send(createLeave, { body: DATES })));
  expect(asked.map(reply => reply.status).sort()).toEqual([201, 409]);

  const [params] = (await admin.call(listLeaves)).items;
  const replies = await Promise.all([
    admin.send(approveLeave, { params }),
    manager.api.send(rejectLeave, { params, body: { reviewNote: 'Too busy' } }),
  ]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
  expect((await admin.call(listLeaves)).items).toEqual([
    replies.find(reply => reply.status === 200)?.body,
  ]);
});

test('finalized days keep their leave, while the days after them can be cancelled', async () => {
  const { company, admin, worker, request } = await setUp();
  const waiting = await request({ from: '2026-11-10', to: '2026-11-10' });
  const params = await request({ from: '2026-11-30', to: '2026-12-03' });
  await admin.call(approveLeave, { params });
  await finalize(company, '2026-11');

  const locked = refusal(409, 'period_locked');
  expect(
    await worker.api.send(createLeave, { body: { from: '2026-10-31', to: '2026-11-02' } }),
  ).toMatchObject(locked);
  expect(await admin.send(approveLeave, { params: waiting })).toMatchObject(locked);
  await admin.call(rejectLeave, { params: waiting, body: { reviewNote: 'Already paid' } });
  expect(await admin.send(cancelLeave, { params })).toMatchObject(locked);
  await admin.call(cancelLeave, { params, body: { from: '2026-12-02' } });
  expect(await weekOf(company, worker, '2026-11-30')).toBe(
    'leave leave 09:00 09:00 09:00 09:00 off',
  );
});

test('cancelled leave no longer counts, and stays in a list that is paged latest first', async () => {
  const { company, admin, worker, request } = await setUp();
  const params = await request();
  await request({ from: '2027-01-04', to: '2027-01-04' });
  await admin.call(approveLeave, { params });
  await admin.call(cancelLeave, { params });
  expect(await weekOf(company, worker, '2026-12-14')).not.toContain('leave');

  const { items, nextCursor } = await admin.call(listLeaves, { query: { limit: 1 } });
  const rest = await admin.call(listLeaves, { query: { cursor: nextCursor! } });
  expect([...items, ...rest.items].map(leave => leave.status)).toEqual(['pending', 'cancelled']);
});
