import { existsSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { cleanEnv, str, type CleanedEnv } from 'envalid';
import { clamp, mapValues } from 'es-toolkit';
import { explaining, OperatorError } from './operator-error';
import { address, filePath, matching, networks, numberBetween, wholeNumber } from './setting-kinds';

const OPTIONAL = { default: undefined };

const SETTINGS = {
  PORT: wholeNumber(0, 65_535)({ default: 3000 }),
  HOST: matching(
    /^([\w.-]+|[\da-f]*:[\da-f]*:[\da-f:.]*)$/i,
    'a name or an IP address without a port, such as 0.0.0.0',
  )({ default: '127.0.0.1' }),
  PUBLIC_URL: address(/^https?:\/\/[^/?#@]+\/?$/, 'https://paband.example.com')(OPTIONAL),
  TRUSTED_PROXIES: networks({ default: [] }),
  PABAND_DATA: filePath({ default: path.resolve('data') }),
  PABAND_SECRET: matching(/^.{32,}$/, 'at least 32 random characters')(OPTIONAL),
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user:password@host/paband')(OPTIONAL),
  S3_URL: address(/^https?:\/\/[^?#@]+$/, 'https://store.example.com/bucket')(OPTIONAL),
  S3_ACCESS_KEY_ID: str(OPTIONAL),
  S3_SECRET_ACCESS_KEY: str(OPTIONAL),
  S3_REGION: matching(/^[\w-]+$/, 'a name such as us-east-1')({ default: 'us-east-1' }),
  SMTP_URL: address(/^smtps?:\/\/[^/]/, 'smtps://user:password@mail.example.com')(OPTIONAL),
  MAIL_FROM: matching(
    /^([^\s<>@]+@[^\s<>@]+|[^<>\n]*<[^\s<>@]+@[^\s<>@]+>)$/,
    'a sender such as Paband <paband@example.com>',
  )(OPTIONAL),
  SMS_URL: address(/^https?:\/\/[^/@]+(\/|$)/, 'https://sms.example.com/send')(OPTIONAL),
  SMS_TOKEN: matching(/^[!-~]+$/, 'the token alone, without spaces')(OPTIONAL),
  COMPANY_MESSAGES_PER_DAY: wholeNumber(1, 1e9)({ default: 200 }),
  SERVER_MESSAGES_PER_DAY: wholeNumber(1, 1e9)({ default: 2000 }),
  RATE_LIMIT_PER_MIN: wholeNumber(1, 1e12)({ default: 1200 }),
  MATCHER_WORKERS: wholeNumber(1, 256)({ default: clamp(availableParallelism() - 1, 1, 4) }),
  VOICE_PASS_COSINE: numberBetween(0, 0.6)(OPTIONAL),
  MATCHERS_MODULE: filePath(OPTIONAL),
  LOG_LEVEL: matching(/^(info|warn|error)$/, 'info, warn or error')({ default: 'info' }),
};

export type Settings = CleanedEnv<typeof SETTINGS>;
type Name = keyof typeof SETTINGS;

/** Setting any name of a group asks for all that the group needs. */
const GROUPS: { needs: Name[]; also?: Name[] }[] = [
  { needs: ['S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] },
  { needs: ['SMTP_URL', 'MAIL_FROM'] },
  { needs: ['SMS_URL'], also: ['SMS_TOKEN'] },
];

function halfGivenGroups(given: NodeJS.ProcessEnv): string[] {
  return GROUPS.flatMap(({ needs, also = [] }) => {
    const cause = [...needs, ...also].find(name => given[name]);
    const missing = cause ? needs.filter(name => !given[name]) : [];
    return missing.map(name => `${name} must be set, because ${cause} is`);
  });
}

/** Names every wrong setting at once. An empty value counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = mapValues(SETTINGS, (_kind, name) => environment[name]?.trim() || undefined);
  return cleanEnv(given, SETTINGS, {
    reporter({ errors }) {
      const wrong = Object.entries(errors).map(([name, { message }]) => `${name} ${message}`);
      const faults = [...wrong, ...halfGivenGroups(given)];
      if (faults.length > 0) throw new OperatorError(faults.join('\n'));
    },
  });
}

/** The environment's settings, and for the rest those in `.env` or the file that is named. */
export async function loadSettings(): Promise<Settings> {
  const file = process.env.PABAND_SETTINGS || (existsSync('.env') && '.env');
  if (file) {
    await explaining(`Cannot read ${file} (PABAND_SETTINGS)`, () => {
      // TextDecoder drops the byte order mark that Notepad writes.
      const inFile = parseEnv(new TextDecoder().decode(readFileSync(file)));
      Object.assign(process.env, { ...inFile, ...process.env });
    });
  }
  return readSettings(process.env);
}
