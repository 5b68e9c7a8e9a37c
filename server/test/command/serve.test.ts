import { once } from 'node:events';
import {
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { request } from 'node:http';
import { connect } from 'node:net';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { confirmReset, requestReset, signIn } from '@paband/core/api/auth';
import { createEmployee } from '@paband/core/api/employees';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../../dev/free-port';
import {
  hire,
  sampleCompany,
  sampleEmployee,
  SHOP,
  TEST_PASSWORD,
} from '../../../dev/sample-company';
import { DIST, runCommand } from '../../../dev/server-process';
import { version } from '../../../package.json';
import { openPostOffice } from '../api/messaging/post-office';
import { syncOne } from '../api/punches/punching';
import {
  filesIn,
  inDatabase,
  newDataFolder,
  newSecret,
  PATIENTLY,
  punchNow,
  refusal,
  scratchFolder,
  serve,
} from './support';

test('--help lists the commands, and --version gives the release', async () => {
  expect(await runCommand(['--help'], { PORT: 'wrong' })).toMatch(
    /serve.*backup.*restore.*reset-password/s,
  );
  expect(await runCommand(['--version'], {})).toBe(`${version}\n`);
});

test('says which setting keeps it from starting', async () => {
  const file = path.join(scratchFolder(), 'paband.env');
  writeFileSync(file, '\uFEFFMATCHER_WORKERS=many\r\nPORT=overridden\r\n');
  const failure = (settings: object) => refusal(['serve'], { ...newDataFolder(), ...settings });

  expect(await failure({ PABAND_SETTINGS: file })).toBe(
    'MATCHER_WORKERS must be a whole number from 1 to 256\n',
  );
  expect(await failure({ PABAND_DATA: path.join(file, 'data') })).toMatch(
    /^Cannot write to .*PABAND_DATA/,
  );
  expect(await failure({ MATCHERS_MODULE: `${file}.js` })).toMatch(
    /^MATCHERS_MODULE cannot be loaded/m,
  );

  const { port } = new URL((await serve(newDataFolder())).url);
  expect(await failure({ PORT: port })).toContain(`Port ${port} is in use`);

  const unreachable = await failure({
    DATABASE_URL: `postgres://paband:hunter2@127.0.0.1:${await freePort()}/paband`,
  });
  expect(unreachable).toMatch(/DATABASE_URL.*ECONNREFUSED/);
  expect(unreachable).not.toContain('hunter2');
});

test('keeps its data private, and refuses it with another key, store or an older release', async () => {
  const settings = newDataFolder();
  const inData = (name: string) => path.join(settings.PABAND_DATA, name);
  await (await serve(settings)).stop();
  expect(filesIn(inData('.')).map(name => statSync(inData(name)).mode & 0o777)).toEqual([
    0o600, 0o600, 0o600,
  ]);

  expect(await refusal(['serve'], { ...settings, PABAND_SECRET: newSecret() })).toMatch(
    /^PABAND_SECRET is not the key/,
  );
  for (const [name, message] of [
    ['secret.key', 'secret.key is missing'],
    ['media', 'recordings are not in the folder'],
  ]) {
    renameSync(inData(name), inData('aside'));
    expect(await refusal(['serve'], settings)).toContain(message);
    expect(existsSync(inData(name))).toBe(false);
    renameSync(inData('aside'), inData(name));
  }
  await (
    await serve({ ...settings, PABAND_SECRET: readFileSync(inData('secret.key'), 'utf8') })
  ).stop();

  await inDatabase(settings, db =>
    sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(db),
  );
  expect(await refusal(['serve'], settings)).toContain('a newer release');
});

test.each(['SIGTERM', 'SIGINT'] as const)(
  '%s lets a punch that is on its way finish',
  async signal => {
    const settings = newDataFolder();
    const server = await serve(settings);
    const worker = await hire(await sampleCompany(server.api));
    const unused = connect(Number(new URL(server.url).port), '127.0.0.1');
    await once(unused, 'connect');
    const upload = request(`${server.url}/punches/sync`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${worker.api.accessToken}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(upload, 'continue');

    const exited = server.stop(signal);
    await once(unused.resume(), 'close');
    const [response] = await once(
      upload.end(JSON.stringify({ punches: [punchNow('in')] })),
      'response',
    );
    expect(await json(response)).toMatchObject({ results: [{ syncState: 'synced' }] });
    expect(await exited).toBe(0);
    expect(server.output()).not.toContain('did not finish');
    expect(filesIn(settings.PABAND_DATA)).not.toContain('paband.sqlite-wal');
  },
);

test('sends mail and SMS, tries again after a restart, and logs nothing personal', async () => {
  const office = await openPostOffice();
  onTestFinished(office.close);
  const settings = {
    ...newDataFolder(),
    SMTP_URL: office.smtpUrl,
    MAIL_FROM: 'Paband <paband@example.com>',
    SMS_URL: office.smsUrl,
    SMS_TOKEN: 'gateway-token',
    PUBLIC_URL: 'https://paband.example.com/',
  };
  const first = await serve(settings);
  const company = await sampleCompany(first.api);
  const email = company.owner.email!;
  await company.admin.call(createEmployee, {
    body: sampleEmployee(company, { phone: '03001234567' }),
  });
  await expect
    .poll(() => office.texts, PATIENTLY)
    .toMatchObject([
      {
        to: '+923001234567',
        authorization: 'Bearer gateway-token',
        text: expect.stringContaining('https://paband.example.com/app'),
      },
    ]);
  const worker = await hire(company);
  await syncOne(worker.api, punchNow('in'));

  office.beforeMail = () => Promise.reject(new Error(`The mailbox of ${email} is full`));
  await first.api.call(requestReset, { body: { email } });
  await first.printed(/will be tried again/);
  await first.stop();
  for (const personal of [email, TEST_PASSWORD, worker.cnic, worker.api.accessToken, SHOP.lng]) {
    expect(first.output()).not.toContain(String(personal));
  }

  office.beforeMail = async () => {};
  await inDatabase(settings, db => db.updateTable('outbox').set({ dueAt: 0 }).execute());
  await serve(settings);
  await expect
    .poll(() => office.mails, PATIENTLY)
    .toMatchObject([
      {
        to: [email],
        headers: expect.stringContaining('From: Paband <paband@example.com>'),
        body: expect.stringMatching(/\b[A-Z\d]{4}-?[A-Z\d]{4}\b/),
      },
    ]);
});

test("reset-password gives a code that replaces an owner's password", async () => {
  const settings = newDataFolder();
  expect(await refusal(['reset-password', 'a@example.com'], settings)).toContain('no Paband data');
  expect(filesIn(settings.PABAND_DATA)).toEqual([]);

  const { api } = await serve(settings);
  const email = (await sampleCompany(api)).owner.email!;
  expect(await refusal(['reset-password', 'a@example.com'], settings)).toContain(
    'No active account',
  );
  const printed = await runCommand(['reset-password', email.toUpperCase()], settings);
  const code = /Ravi Textiles: (.+)/.exec(printed)![1];
  await api.call(confirmReset, { body: { code, password: 'a brand new password' } });
  const signInWith = async (password: string) =>
    (await api.send(signIn, { body: { email, password } })).status;
  expect([await signInWith(TEST_PASSWORD), await signInWith('a brand new password')]).toEqual([
    401, 200,
  ]);
});

test('serves the console precompressed', async () => {
  const { url } = await serve(newDataFolder());
  const assets = path.join(DIST, 'web/assets');
  const script = readdirSync(assets).find(name => /^index-.*\.js$/.test(name))!;
  for (const [encoding, extension] of Object.entries({ br: 'br', gzip: 'gz' })) {
    const response = await fetch(`${url}/app/assets/${script}`, {
      headers: { 'accept-encoding': encoding },
    });
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-encoding': encoding,
      'content-length': String(statSync(path.join(assets, `${script}.${extension}`)).size),
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      vary: expect.stringMatching(/accept-encoding/i),
    });
    expect(await response.text()).toBe(readFileSync(path.join(assets, script), 'utf8'));
  }
});
