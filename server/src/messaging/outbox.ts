import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR, MINUTE, type Instant } from '@paband/core/time/dates';
import PQueue from 'p-queue';
import type { IssuedCode, Issuing } from '../auth/codes';
import type { Channel, CodePurpose, OutboxRow } from '../auth/tables';
import type { CompanyDb } from '../database/company-db';
import { seal, unseal } from '../secrets/seal';
import type { Services } from '../services';
import { spendAllowance } from './allowance';
import { letterFor } from './letters';

const FIRST_RETRY = 2 * MINUTE;
const SLOWEST_RETRY = 4 * HOUR;
/** After this many in a row it is the service that is failing, and the rest can wait. */
const FAILURES_BEFORE_PAUSE = 5;

// One queue each, so that a stalled mail server holds up no SMS.
const rounds: Record<Channel, PQueue> = {
  email: new PQueue({ concurrency: 3 }),
  phone: new PQueue({ concurrency: 3 }),
};

export function canSendBy({ mail, sms }: Services, channel: Channel): boolean {
  return (channel === 'email' ? mail : sms) !== null;
}

/** Call it in the transaction that issues the codes, and `sendOutbox` after the commit. */
export async function queueCodes(
  tx: CompanyDb,
  { services, now }: Issuing,
  codes: IssuedCode[],
  channels: Channel[],
): Promise<void> {
  for (const channel of channels.filter(each => canSendBy(services, each))) {
    const rows = codes.map(({ id, code }) => {
      const sealedCode = seal(services.keys.storage, id, Buffer.from(code)).toString('base64');
      return { codeId: id, channel, sealedCode, tries: 0, dueAt: now };
    });
    await tx.insertMany('outbox', rows);
  }
}

/** Books the next try before making this one, which also keeps other servers off the message. */
async function claimNext(
  { database, now }: Services,
  channel: Channel,
): Promise<OutboxRow | undefined> {
  for (;;) {
    const due = await database.acrossCompanies
      .selectFrom('outbox')
      .selectAll()
      .where('channel', '=', channel)
      .where('dueAt', '<=', now())
      // Newest first: someone waiting for a reset code goes ahead of a large import.
      .orderBy('dueAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (!due) return undefined;
    const { companyId, codeId, tries } = due;
    const { numUpdatedRows } = await database
      .forCompany(companyId)
      .update('outbox')
      .set({ tries: tries + 1, dueAt: now() + Math.min(FIRST_RETRY * 2 ** tries, SLOWEST_RETRY) })
      .where(eb => eb.and({ codeId, channel, tries }))
      .executeTakeFirst();
    if (numUpdatedRows > 0) return due;
  }
}

/** Moves the company's other untried messages of that kind too, as an import may queue thousands. */
async function postpone(
  db: CompanyDb,
  { codeId, channel }: OutboxRow,
  purpose: CodePurpose,
  dueAt: Instant,
): Promise<void> {
  await db
    .update('outbox')
    .set({ tries: 0, dueAt })
    .where('channel', '=', channel)
    .where(eb => eb('codeId', '=', codeId).or(eb('tries', '=', 0).and('dueAt', '<', dueAt)))
    .where('codeId', 'in', db.selectFrom('codes').select('id').where('purpose', '=', purpose))
    .execute();
}

async function deliver(services: Services, message: OutboxRow): Promise<void> {
  const { companyId, codeId, channel, sealedCode } = message;
  const db = services.database.forCompany(companyId);
  const reader = await db
    .selectFrom('codes')
    .innerJoin('companies', 'companies.companyId', 'codes.companyId')
    .innerJoin('users', join =>
      join.onRef('users.companyId', '=', 'codes.companyId').onRef('users.id', '=', 'codes.userId'),
    )
    .select(['codes.purpose', 'codes.expiresAt', 'companies.name as companyName'])
    .select(['users.email', 'users.phone'])
    .where('codes.id', '=', codeId)
    .where('codes.expiresAt', '>', services.now())
    .where('users.disabledAt', 'is', null)
    .executeTakeFirst();

  const to = reader?.[channel];
  if (reader && to) {
    const { purpose } = reader;
    const waitUntil = message.tries === 0 && (await spendAllowance(services, message, purpose));
    if (waitUntil) return postpone(db, message, purpose, waitUntil);

    const { subject, text, sms } = letterFor({
      isReset: purpose === 'reset',
      timeLeft: reader.expiresAt - services.now(),
      companyName: reader.companyName,
      code: unseal(services.keys.storage, codeId, Buffer.from(sealedCode, 'base64')).toString(),
      publicUrl: services.policy.publicUrl,
    });
    if (channel === 'email') await services.mail?.send({ to, subject, text });
    else await services.sms?.send({ to, text: sms });
  }
  await db
    .deleteFrom('outbox')
    .where(eb => eb.and({ codeId, channel }))
    .execute();
}

async function sendRound(services: Services, channel: Channel): Promise<void> {
  let failures = 0;
  while (failures < FAILURES_BEFORE_PAUSE) {
    // SQLite answers without ever yielding, so requests are given their turn here.
    await nextTurn();
    const message = await claimNext(services, channel);
    if (!message) return;
    try {
      await deliver(services, message);
      failures = 0;
    } catch (err) {
      failures += 1;
      services.log.warn({ err, channel }, 'A message will be tried again');
    }
  }
}

/** Sends the invites and reset codes that are due. Never rejects: what fails stays queued. */
export async function sendOutbox(services: Services): Promise<void> {
  const channels = (['email', 'phone'] as const).filter(channel => canSendBy(services, channel));
  await Promise.all(
    channels.map(channel => rounds[channel].add(() => sendRound(services, channel))),
  ).catch((err: unknown) => services.log.warn({ err }, 'The outbox could not be read'));
}
