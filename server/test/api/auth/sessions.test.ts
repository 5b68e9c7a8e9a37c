import { changePassword, getMe, refreshSession, signIn, signOut } from '@paband/core/api/auth';
import { deactivateEmployee, updateEmployee } from '@paband/core/api/employees';
import { updateCompany } from '@paband/core/api/company';
import { DAY, HOUR, MINUTE } from '@paband/core/time/dates';
import { describe, expect, it } from 'vitest';
import { ApiClient } from '../../../../dev/api-client';
import { hire, sampleCompany, TEST_PASSWORD } from '../../../../dev/sample-company';
import { useTestServer } from '../../support/test-server';
import { NEW_PASSWORD, trySignIn } from './accounts';

const server = useTestServer();

const refresh = (refreshToken: string) =>
  server.api.call(refreshSession, { body: { refreshToken } });

async function refreshStatus(refreshToken: string) {
  return (await server.api.send(refreshSession, { body: { refreshToken } })).status;
}

/** Through a plain client, since the tests' own renews its token as the clock moves. */
async function accessStatus(accessToken: string) {
  return (await new ApiClient(server.url, accessToken).send(getMe)).status;
}

async function ownerOnTwoPhones() {
  const { owner } = await sampleCompany(server.api);
  const enter = () =>
    server.api.call(signIn, { body: { email: owner.email, password: TEST_PASSWORD } });
  return { owner, phone: await enter(), other: await enter() };
}

describe('tokens', () => {
  it('let in for 15 minutes, and then need a refresh', async () => {
    const { phone, owner } = await ownerOnTwoPhones();
    server.clock.advance(14 * MINUTE);
    expect(await accessStatus(phone.accessToken)).toBe(200);
    server.clock.advance(MINUTE);
    expect(await accessStatus(phone.accessToken)).toBe(401);

    const fresh = await refresh(phone.refreshToken);
    expect(fresh.user).toEqual(owner);
    expect(fresh.refreshToken).not.toBe(phone.refreshToken);
    expect(await accessStatus(fresh.accessToken)).toBe(200);
  });

  it('keep a phone signed in whose replies were lost, days apart', async () => {
    const { phone } = await ownerOnTwoPhones();
    for (let lost = 0; lost < 2; lost++) {
      await refresh(phone.refreshToken);
      server.clock.advance(5 * DAY);
    }
    const heard = await refresh(phone.refreshToken);
    expect(await refreshStatus(heard.refreshToken)).toBe(200);
  });

  it('survive a duplicate request that arrives late', async () => {
    const { phone } = await ownerOnTwoPhones();
    const heard = await refresh(phone.refreshToken);
    await Promise.all([refresh(phone.refreshToken), refresh(phone.refreshToken)]);
    expect(await refreshStatus(heard.refreshToken)).toBe(200);
  });

  it('refuse a token whose successor was used, and leave the phone signed in', async () => {
    const { phone } = await ownerOnTwoPhones();
    const second = await refresh(phone.refreshToken);
    const third = await refresh(second.refreshToken);
    expect(await refreshStatus(phone.refreshToken)).toBe(401);
    expect(await refreshStatus(third.refreshToken)).toBe(200);
  });

  it('last until 90 days pass without a refresh', async () => {
    const { phone, other } = await ownerOnTwoPhones();
    server.clock.advance(89 * DAY);
    const fresh = await refresh(phone.refreshToken);
    server.clock.advance(DAY);
    expect(await refreshStatus(other.refreshToken)).toBe(401);
    expect(await refreshStatus(fresh.refreshToken)).toBe(200);
  });

  it('cannot stand in for one another, or be cut short', async () => {
    const { phone } = await ownerOnTwoPhones();
    expect(await accessStatus(phone.refreshToken)).toBe(401);
    expect(await refreshStatus(phone.accessToken)).toBe(401);
    expect(await refreshStatus(phone.refreshToken.slice(0, -4))).toBe(401);
  });
});

describe('a change takes effect at once', () => {
  it('on signing out, for that phone only', async () => {
    const { phone, other } = await ownerOnTwoPhones();
    await server.api.as(phone.accessToken).call(signOut);
    expect(await accessStatus(phone.accessToken)).toBe(401);
    expect(await refreshStatus(phone.refreshToken)).toBe(401);
    expect(await accessStatus(other.accessToken)).toBe(200);
  });

  it('on a new password, for every other phone', async () => {
    const { phone, other, owner } = await ownerOnTwoPhones();
    const change = (currentPassword: string) =>
      server.api
        .as(phone.accessToken)
        .send(changePassword, { body: { currentPassword, newPassword: NEW_PASSWORD } });
    expect(await change('a wrong guess')).toMatchObject({
      status: 422,
      body: { errors: { currentPassword: 'That is not your password.' } },
    });
    expect(await accessStatus(other.accessToken)).toBe(200);

    await change(TEST_PASSWORD);
    expect(await accessStatus(phone.accessToken)).toBe(200);
    expect(await accessStatus(other.accessToken)).toBe(401);
    expect(await refreshStatus(other.refreshToken)).toBe(401);
    expect((await trySignIn(server.api, owner.email)).status).toBe(401);
    expect((await trySignIn(server.api, owner.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('on a new role', async () => {
    const company = await sampleCompany(server.api);
    const deputy = await hire(company, { role: 'admin' });
    await company.admin.call(updateEmployee, { params: deputy, body: { role: 'employee' } });
    expect((await deputy.api.send(updateCompany, { body: { name: 'Mine' } })).status).toBe(403);
    expect((await deputy.api.call(getMe)).role).toBe('employee');
  });

  it('on deactivation, which leaves 72 hours to hand in punches', async () => {
    const company = await sampleCompany(server.api);
    const leaver = await hire(company);
    await company.admin.call(deactivateEmployee, { params: leaver, body: {} });
    expect((await leaver.api.send(getMe)).status).toBe(403);

    server.clock.advance(72 * HOUR - MINUTE);
    const last = await refresh(leaver.refreshToken);
    expect(last.user?.status).toBe('disabled');
    expect((await trySignIn(server.api, leaver.phone)).status).toBe(200);
    expect(await accessStatus(last.accessToken)).toBe(403);

    server.clock.advance(MINUTE);
    expect(await accessStatus(last.accessToken)).toBe(401);
    expect(await refreshStatus(last.refreshToken)).toBe(401);
    expect((await trySignIn(server.api, leaver.phone)).body).toMatchObject({
      code: 'account_closed',
    });
  });
});
