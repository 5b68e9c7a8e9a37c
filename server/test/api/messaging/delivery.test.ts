import { acceptInvite, confirmReset, getMe, requestReset } from '@paband/core/api/auth';
import { updateCompany } from '@paband/core/api/company';
import { inviteEmployee } from '@paband/core/api/employees';
import { DAY, HOUR, MINUTE } from '@paband/core/time/dates';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { sampleCompany } from '../../../../dev/sample-company';
import { httpSmsSender } from '../../../src/messaging/http-sms-sender';
import { sendOutbox } from '../../../src/messaging/outbox';
import { smtpMailer } from '../../../src/messaging/smtp-mailer';
import { useTestServer } from '../../support/test-server';
import { invite, NEW_PASSWORD, newVisitor } from '../auth/accounts';
import { openPostOffice } from './post-office';

const office = await openPostOffice();
afterAll(office.close);

const server = useTestServer(() => ({
  mail: smtpMailer({ url: office.smtpUrl, from: 'Paband <paband@example.com>' }),
  sms: httpSmsSender({ url: office.smsUrl, token: 'gateway token' }),
}));

const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 20_000 });
const outbox = () =>
  server.services.database.acrossCompanies.selectFrom('outbox').selectAll().execute();
const allSent = () => eventually(async () => expect(await outbox()).toEqual([]));

beforeEach(() => {
  Object.assign(office, { mails: [], texts: [], beforeMail: async () => {}, smsStatus: 200 });
  server.services.policy.publicUrl = 'https://paband.example.com';
});

describe('an invite', () => {
  it('goes out by mail and SMS, in English and Urdu', async () => {
    const fields = { email: 'Asma@Example.com', phone: '0300 7654321' };
    const { inviteCode } = await invite(await sampleCompany(server.api), fields);
    await allSent();

    expect(office.mails).toMatchObject([{ to: ['asma@example.com'] }]);
    expect(office.texts).toMatchObject([
      { to: '+923007654321', authorization: 'Bearer gateway token' },
    ]);
    for (const words of [office.mails[0]?.body, office.texts[0]?.text]) {
      expect(words).toContain(`good for 7 days: ${inviteCode}`);
      expect(words).toContain(`7 دن کے لیے: ${inviteCode}`);
      expect(words).toContain('https://paband.example.com/app/invite');
    }
  });

  it("keeps a company's name from becoming a header", async () => {
    const company = await sampleCompany(server.api);
    await company.admin.call(updateCompany, { body: { name: 'Mill\r\nBcc: other@example.com' } });
    await invite(company, { email: 'asma@example.com' });
    await allSent();
    expect(office.mails).toMatchObject([{ to: ['asma@example.com'] }]);
    expect(office.mails[0]?.headers).not.toMatch(/^bcc/im);
  });

  it('is answered, and sent by SMS, while the mail server stalls', async () => {
    let resume = () => {};
    const stall = new Promise<void>(resolve => (resume = resolve));
    office.beforeMail = () => stall;
    await invite(await sampleCompany(server.api), { email: 'asma@example.com' });
    await eventually(() => expect(office.texts).toHaveLength(1));
    expect(office.mails).toEqual([]);
    resume();
    await allSent();
    expect(office.mails).toHaveLength(1);
  });

  it('waits encrypted through an outage, and only its newest code is then sent, once', async () => {
    const failures = vi.spyOn(server.services.log, 'warn');
    office.beforeMail = () => Promise.reject(new Error('The disk is full'));
    office.smsStatus = 503;
    const company = await sampleCompany(server.api);
    const employee = await invite(company, { email: 'asma@example.com' });
    await eventually(() => expect(failures).toHaveBeenCalledTimes(2));
    const { inviteCode } = await company.admin.call(inviteEmployee, { params: employee });
    await eventually(() => expect(failures).toHaveBeenCalledTimes(4));
    expect(await outbox()).toHaveLength(2);
    expect(JSON.stringify([await outbox(), failures.mock.calls])).not.toContain(inviteCode);

    Object.assign(office, { beforeMail: async () => {}, smsStatus: 200 });
    server.clock.advance(2 * MINUTE);
    await Promise.all([sendOutbox(server.services), sendOutbox(server.services)]);
    await allSent();
    expect(office.mails).toMatchObject([{ body: expect.stringContaining(inviteCode) }]);
    expect(office.texts).toMatchObject([{ text: expect.stringContaining(inviteCode) }]);
  });
});

describe('a reset', () => {
  const ask = (email: string | null) =>
    server.api.send(requestReset, { body: { email }, headers: newVisitor() });

  it('answers everyone alike, and mails a single-use code only to an account', async () => {
    const { owner, admin } = await sampleCompany(server.api);
    for (const email of ['nobody@example.com', owner.email]) {
      expect(await ask(email)).toMatchObject({ status: 200, body: { canSend: true } });
    }
    await eventually(() => expect(office.mails).toMatchObject([{ to: [owner.email] }]));
    expect((await admin.send(getMe)).status).toBe(200);

    const body = {
      code: /1 hour: (\w{8})/.exec(office.mails[0]!.body)?.[1],
      password: NEW_PASSWORD,
    };
    expect((await server.api.call(confirmReset, { body })).user).toEqual(owner);
    expect((await admin.send(getMe)).status).toBe(401);
    expect((await server.api.send(confirmReset, { body })).status).toBe(422);
  });

  it('can be asked for five times an hour', async () => {
    for (let i = 0; i < 5; i++) expect((await ask('0345 0000000')).status).toBe(200);
    expect((await ask('+923450000000')).status).toBe(429);
    server.clock.advance(HOUR);
    expect((await ask('03450000000')).status).toBe(200);
  });

  it('says so when the login is neither an address nor a number', async () => {
    expect((await ask('0345 000')).body).toMatchObject({
      errors: { email: 'Enter an e-mail address or a mobile number.' },
    });
  });
});

describe("the day's allowance", () => {
  const waiting = (count: number) =>
    eventually(async () => {
      const tomorrow = { dueAt: server.clock.now + DAY };
      expect(await outbox()).toMatchObject(Array(count).fill(tomorrow));
    });

  async function nextDay() {
    server.clock.advance(DAY);
    await sendOutbox(server.services);
  }

  beforeEach(async () => {
    const { policy, database } = server.services;
    const { messagesPerDay } = policy;
    await database.acrossCompanies.deleteFrom('attemptCounts').execute();
    policy.messagesPerDay = { company: 2, server: 3 };
    return () => void Object.assign(policy, { messagesPerDay });
  });

  it("holds a company's further invites for later days, and their codes work at once", async () => {
    const company = await sampleCompany(server.api);
    const invited = [];
    for (let i = 0; i < 6; i++) invited.push(await invite(company, { email: `${i}@example.com` }));
    await waiting(8);
    expect([office.mails.length, office.texts.length]).toEqual([2, 2]);

    const unsent = invited.find(each => !JSON.stringify(office).includes(each.inviteCode!));
    await server.api.call(acceptInvite, {
      body: { code: unsent?.inviteCode, password: NEW_PASSWORD },
    });
    await nextDay();
    await nextDay();
    expect(await outbox()).toEqual([]);
    expect(new Set(office.mails.map(mail => mail.to[0])).size).toBe(5);
    expect(office.texts.map(({ text }) => /(\d) days/.exec(text)?.[1]).join()).toBe('7,7,6,6,5');
  });

  it('is shared by many new companies, and invites leave room for a reset code', async () => {
    const invited = [];
    for (let i = 0; i < 4; i++) invited.push(await invite(await sampleCompany(server.api)));
    await waiting(1);
    expect(office.texts).toHaveLength(3);

    const reached = invited.find(each => office.texts[0]?.text.includes(each.inviteCode!));
    await server.api.call(acceptInvite, {
      body: { code: reached?.inviteCode, password: NEW_PASSWORD },
    });
    await server.api.call(requestReset, { body: { email: reached?.phone } });
    await eventually(() => expect(office.texts[3]?.text).toContain('reset code'));
    await waiting(1);
    await nextDay();
    expect(office.texts).toHaveLength(5);
  });

  it('is not used up by retries', async () => {
    office.smsStatus = 503;
    const failures = vi.spyOn(server.services.log, 'warn').mockClear();
    await invite(await sampleCompany(server.api));
    await eventually(() => expect(failures).toHaveBeenCalled());
    for (const smsStatus of [503, 503, 200]) {
      Object.assign(office, { smsStatus });
      server.clock.advance(HOUR);
      await sendOutbox(server.services);
    }
    expect(office.texts).toHaveLength(1);
  });
});
