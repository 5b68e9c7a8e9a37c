import { openDatabase } from '../database/database';
import { encrypting } from '../media/media-store';
import { httpSmsSender } from '../messaging/http-sms-sender';
import { smtpMailer } from '../messaging/smtp-mailer';
import { deriveKeys } from '../secrets/keys';
import type { Services } from '../services';
import { joinInstallation } from './installation';
import { createLog } from './log';
import { openMatchers } from './open-matchers';
import { explaining } from './operator-error';
import type { Settings } from './settings';
import { databaseAddress, databaseLabel, fileStore, prepareDataFolder } from './storage';

export async function openServices(settings: Settings, assetsDir: string): Promise<Services> {
  const { SMTP_URL, MAIL_FROM, SMS_URL, SMS_TOKEN, PUBLIC_URL } = settings;
  const log = createLog(settings.LOG_LEVEL);
  const matchers = await openMatchers(settings, assetsDir, log);
  await prepareDataFolder(settings);
  const database = await explaining(`Cannot open ${databaseLabel(settings)}`, () =>
    openDatabase(databaseAddress(settings), log),
  );
  const files = fileStore(settings);
  const keys = deriveKeys(await joinInstallation(database.acrossCompanies, settings, files));
  return {
    database,
    media: encrypting(files, keys.storage),
    matchers,
    mail: SMTP_URL && MAIL_FROM ? smtpMailer({ url: SMTP_URL, from: MAIL_FROM }) : null,
    sms: SMS_URL ? httpSmsSender({ url: SMS_URL, token: SMS_TOKEN }) : null,
    keys,
    now: Date.now,
    log,
    assetsDir,
    policy: {
      requestsPerMinute: settings.RATE_LIMIT_PER_MIN,
      messagesPerDay: {
        company: settings.COMPANY_MESSAGES_PER_DAY,
        server: settings.SERVER_MESSAGES_PER_DAY,
      },
      trustedProxies: settings.TRUSTED_PROXIES,
      publicUrl: PUBLIC_URL ? new URL(PUBLIC_URL).origin : null,
    },
  };
}

export async function closeServices({ database, matchers }: Services): Promise<void> {
  await Promise.all([database.close(), matchers.face.close(), matchers.voice.close()]);
}
