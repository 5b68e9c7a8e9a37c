import { randomInt, randomUUID } from 'node:crypto';
import { listAuditEntries } from '@paband/core/api/audit';
import { acceptInvite, confirmReset, getMe, requestReset } from '@paband/core/api/auth';
import { deactivateEmployee, inviteEmployee } from '@paband/core/api/employees';
import { CODE_ALPHABET, CODE_LENGTH } from '@paband/core/input/identifiers';
import { DAY, HOUR } from '@paband/core/time/dates';
import { describe, expect, it, vi } from 'vitest';
import { hire, sampleCompany } from '../../../../dev/sample-company';
import { issueInvites } from '../../../src/auth/invites';
import { issueResetCodes } from '../../../src/auth/resets';
import { sweepAccounts } from '../../../src/auth/sweep';
import { useTestServer } from '../../support/test-server';
import { invite, NEW_PASSWORD, newVisitor, trySignIn } from './accounts';

vi.mock('node:crypto', async original => {
  const crypto = await original<typeof import('node:crypto')>();
  return { ...crypto, randomInt: vi.fn(crypto.randomInt) };
});

const server = useTestServer();

const REFUSED = { status: 422, body: { code: 'code_invalid' } };

const accept = (code: unknown, password = NEW_PASSWORD) =>
  server.api.send(acceptInvite, { body: { code, password }, headers: newVisitor() });

describe('an invite', () => {
  it('works as people type it, and is stored only as a hash', async () => {
    const { inviteCode, id, companyId } = await invite(await sampleCompany(server.api));
    expect(inviteCode).toMatch(new RegExp(`^[${CODE_ALPHABET}]{8}$`));
    const db = server.services.database.forCompany(companyId);
    const stored = await db.selectFrom('codes').selectAll().executeTakeFirstOrThrow();
    expect(JSON.stringify(stored)).not.toContain(inviteCode);

    const reply = await accept(inviteCode?.toLowerCase().replace(/^.{4}/, ' $&-'));
    expect(reply.body).toMatchObject({ user: { employeeId: id, status: 'active' } });
  });

  it('is not used up by a password that is too short', async () => {
    const { inviteCode } = await invite(await sampleCompany(server.api));
    expect((await accept(inviteCode, 'short')).status).toBe(422);
    expect((await accept(inviteCode)).status).toBe(200);
  });

  it('admits one of several who use it at once, with that one’s password', async () => {
    const { inviteCode, phone } = await invite(await sampleCompany(server.api));
    const passwords = ['first password', 'second password', 'third password'];
    const replies = await Promise.all(passwords.map(password => accept(inviteCode, password)));
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 422, 422]);
    const winner = passwords[replies.findIndex(reply => reply.status === 200)];
    expect((await trySignIn(server.api, phone, winner)).status).toBe(200);
  });

  it('lasts 7 days', async () => {
    const company = await sampleCompany(server.api);
    const [prompt, late] = [await invite(company), await invite(company)];
    server.clock.advance(7 * DAY - 1);
    expect((await accept(prompt.inviteCode)).status).toBe(200);
    server.clock.advance(1);
    expect(await accept(late.inviteCode)).toMatchObject(REFUSED);
  });

  it('ends with the next invite, or with deactivation', async () => {
    const company = await sampleCompany(server.api);
    const employee = await invite(company);
    const second = await company.admin.call(inviteEmployee, { params: employee });
    expect(await accept(employee.inviteCode)).toMatchObject(REFUSED);
    await company.admin.call(deactivateEmployee, { params: employee, body: {} });
    expect(await accept(second.inviteCode)).toMatchObject(REFUSED);
  });

  it('resets a forgotten password, and signs the old phone out only once used', async () => {
    const company = await sampleCompany(server.api);
    const worker = await hire(company);
    const { inviteCode } = await company.admin.call(inviteEmployee, { params: worker });
    expect((await worker.api.send(getMe)).status).toBe(200);

    await accept(inviteCode);
    expect((await worker.api.send(getMe)).status).toBe(401);
    expect((await trySignIn(server.api, worker.phone, NEW_PASSWORD)).status).toBe(200);
    const log = await company.admin.call(listAuditEntries, { query: { action: 'password_reset' } });
    expect(log.items).toMatchObject([{ subjectId: worker.id }]);
  });

  it('is issued in bulk, and drawn again when two come out alike', async () => {
    const { owner } = await sampleCompany(server.api);
    const { services, clock } = server;
    const ids = Array.from({ length: 600 }, () => randomUUID());
    for (let i = 0; i < 2 * CODE_LENGTH; i++) vi.mocked(randomInt).mockImplementationOnce(() => 0);
    const codes = await services.database.forCompany(owner.companyId).transaction(async tx => {
      await tx.insertMany(
        'users',
        ids.map(id => ({ id, role: 'employee', name: 'Worker' })),
      );
      return issueInvites(tx, { services, now: clock.now }, ids);
    });

    expect(codes.get(ids[0]!)).toBe('33333333');
    expect(new Set(codes.values()).size).toBe(600);
    for (const id of [ids[0]!, ids[1]!, ids[599]!]) {
      expect((await accept(codes.get(id))).body).toMatchObject({ user: { id } });
    }
  });
});

describe('without mail or SMS', () => {
  it('a reset request says that nothing can be sent', async () => {
    const answer = await server.api.call(requestReset, { body: { email: 'a@example.com' } });
    expect(answer).toEqual({ canSend: false });
  });

  it('the operator gives an owner a code that lasts an hour', async () => {
    const { owner } = await sampleCompany(server.api);
    const issue = () => issueResetCodes(server.services, owner.email!.toUpperCase());
    const confirm = (code?: string) =>
      server.api.send(confirmReset, { body: { code, password: NEW_PASSWORD } });

    const [stale] = await issue();
    server.clock.advance(HOUR);
    expect(await confirm(stale?.code)).toMatchObject(REFUSED);

    const [reset] = await issue();
    expect(reset).toMatchObject({ name: 'Test Owner', companyName: 'Ravi Textiles' });
    expect((await confirm(reset?.code)).body).toMatchObject({ user: owner });
    expect(await issueResetCodes(server.services, 'nobody@example.com')).toEqual([]);
  });
});

it('the sweep deletes what has expired and nothing else', async () => {
  const { companyId } = await invite(await sampleCompany(server.api));
  await trySignIn(server.api, 'nobody@example.com');
  const { database } = server.services;
  const db = database.forCompany(companyId);
  async function leftAfter(wait: number) {
    server.clock.advance(wait);
    await sweepAccounts(server.services);
    const rows = [
      await database.acrossCompanies.selectFrom('attemptCounts').selectAll().execute(),
      await db.selectFrom('codes').selectAll().execute(),
      await db.selectFrom('sessions').selectAll().execute(),
    ];
    return rows.map(kept => kept.length > 0);
  }
  expect(await leftAfter(0)).toEqual([true, true, true]);
  expect(await leftAfter(8 * DAY)).toEqual([false, false, true]);
  expect(await leftAfter(90 * DAY)).toEqual([false, false, false]);
});
