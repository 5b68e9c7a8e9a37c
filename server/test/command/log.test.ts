import { acceptInvite, getMe, refreshSession, signIn } from '@paband/core/api/auth';
import { createEmployee, listEmployees } from '@paband/core/api/employees';
import { syncPunches } from '@paband/core/api/sync';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { hire, sampleCompany, sampleEmployee, TEST_PASSWORD } from '../../../dev/sample-company';
import { badgeOf, pairKiosk } from '../../../dev/sample-kiosk';
import { openPostOffice } from '../api/messaging/post-office';
import { inDatabase, newDataFolder, punchNow, serve } from './support';

const PERSON = {
  name: 'Nasreen Akhtar',
  cnic: '3520276543218',
  phone: '03007654321',
  email: 'nasreen@example.com',
};
const POSITION = { lat: 31.520371, lng: 74.350419 };

test("the built server's log holds nothing personal or secret after a run full of failures", async () => {
  const office = await openPostOffice();
  onTestFinished(office.close);
  office.smsStatus = 503;
  office.beforeMail = () => Promise.reject(new Error(`No mailbox for ${PERSON.email}`));
  const settings = newDataFolder();
  const senders = { SMTP_URL: office.smtpUrl, MAIL_FROM: 'a@example.com', SMS_URL: office.smsUrl };
  const server = await serve({ ...settings, ...senders, SMS_TOKEN: 'gateway-token' });

  const company = await sampleCompany(server.api);
  const [worker, kiosk] = [await hire(company), await pairKiosk(company)];
  const qrToken = await badgeOf(company, worker);
  const person = sampleEmployee(company, PERSON);
  const { inviteCode } = await company.admin.call(createEmployee, { body: person });
  await Promise.all([server.printed(/"channel":"email"/), server.printed(/"channel":"phone"/)]);

  // A database that fails, and repeats what it was given.
  await inDatabase(settings, async db => {
    await sql`create trigger no_punches before insert on punches
      begin select raise(abort, 'Refused ' || new.lat || ' ' || new.lng); end`.execute(db);
    await sql`create trigger no_employees before insert on employees
      begin select raise(abort, 'Refused ' || new.cnic || ' ' || quote(new.name)); end`.execute(db);
  });
  const punches = [punchNow('in', { ...POSITION, qrToken })];
  const namesake = sampleEmployee(company, { name: PERSON.name, cnic: '3520276543219' });
  const replies = await Promise.all([
    worker.api.send(syncPunches, { body: { punches } }),
    kiosk.api.send(syncPunches, { body: { punches } }),
    company.admin.send(createEmployee, { body: namesake }),
    company.admin.send(createEmployee, { body: person }),
    company.admin.send(listEmployees, { query: { search: PERSON.cnic, cursor: qrToken } }),
    server.api.send(acceptInvite, { body: { code: inviteCode, password: 'chai at' } }),
    server.api.send(signIn, { body: { email: PERSON.email, password: TEST_PASSWORD } }),
    server.api.send(refreshSession, { body: { refreshToken: worker.api.accessToken } }),
    server.api.as(worker.refreshToken).send(getMe),
    fetch(`${server.url}/auth/signin`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: `{"password": ${TEST_PASSWORD}}`,
    }),
    fetch(`${server.url}/employees/%ff${PERSON.cnic}`),
    fetch(`${server.url}/nowhere/${PERSON.cnic}?token=${worker.refreshToken}`),
  ]);
  expect(replies.map(reply => reply.status)).toEqual([
    500, 500, 500, 422, 422, 422, 401, 401, 401, 400, 400, 404,
  ]);

  await server.stop();
  const log = server.output();
  expect(log.match(/Refused/g)).toHaveLength(3);
  const personal = ['Nasreen', 'nasreen', '7654321', '520371', '350419', worker.cnic, worker.phone];
  const secret = ['eyJ', 'chai at', 'argon2', 'gateway-token', qrToken, inviteCode];
  for (const words of [...personal, ...secret]) expect(log).not.toContain(words);
});
