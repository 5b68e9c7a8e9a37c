import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from '../../src/startup/settings';

test('with nothing set, it stays on this machine and uses the real matchers', () => {
  expect({ ...readSettings({ PORT: '', DATABASE_URL: ' ' }) }).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUSTED_PROXIES: [],
    DATABASE_URL: undefined,
    MATCHERS_MODULE: undefined,
  });
});

test.each([
  ['PORT', ' 8080 ', 8080],
  ['HOST', '::', '::'],
  ['TRUSTED_PROXIES', '127.0.0.1, 10.0.0.0/8,::1', ['127.0.0.1', '10.0.0.0/8', '::1']],
  ['DATABASE_URL', 'postgresql:///paband?host=/run', 'postgresql:///paband?host=/run'],
  ['VOICE_PASS_COSINE', '0.3', 0.3],
] as const)('reads %s=%s', (name, typed, value) => {
  expect(readSettings({ [name]: typed })[name]).toEqual(value);
});

test.each([
  ['PORT', '3000a'],
  ['PORT', '70000'],
  ['HOST', 'localhost:3000'],
  ['PUBLIC_URL', 'paband.example.org'],
  ['PUBLIC_URL', 'https://example.org/paband'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['TRUSTED_PROXIES', '10.0.0.0/33'],
  ['PABAND_SECRET', 'hunter2'],
  ['DATABASE_URL', 'mysql://root:hunter2@db/paband'],
  ['DATABASE_URL', 'postgres://root:hunter#2@db/paband'],
  ['S3_URL', 's3://photos'],
  ['SMTP_URL', 'mail.example.org:587'],
  ['MAIL_FROM', 'The office'],
  ['SMS_URL', 'https://me:hunter2@sms.example.org'],
  ['SMS_TOKEN', 'Bearer hunter2'],
  ['RATE_LIMIT_PER_MIN', '1,200'],
  ['MATCHER_WORKERS', '1.5'],
  ['VOICE_PASS_COSINE', '0.75'],
  ['LOG_LEVEL', 'loud'],
])('refuses %s=%s by name, without repeating the value', (name, typed) => {
  const read = () => readSettings({ [name]: typed });
  expect(read).toThrow(new RegExp(`^${name} must be (?!set)`));
  expect(read).not.toThrow(typed);
});

test('names everything that half-given groups lack', () => {
  expect(() =>
    readSettings({ S3_ACCESS_KEY_ID: 'id', MAIL_FROM: 'a@example.com', SMS_TOKEN: 't' }),
  ).toThrow(
    [
      'S3_URL must be set, because S3_ACCESS_KEY_ID is',
      'S3_SECRET_ACCESS_KEY must be set, because S3_ACCESS_KEY_ID is',
      'SMTP_URL must be set, because MAIL_FROM is',
      'SMS_URL must be set, because SMS_TOKEN is',
    ].join('\n'),
  );
});

test('the manual lists every setting', () => {
  const manual = readFileSync(
    path.join(import.meta.dirname, '../../../docs/running-a-server.md'),
    'utf8',
  );
  expect(Object.keys(readSettings({})).filter(name => !manual.includes(`| \`${name}\``))).toEqual(
    [],
  );
});
