import { HOUR, type Instant } from '@paband/core/time/dates';
import type { Caller, Kiosk, Person } from '../access/caller';
import { prepare, type CompanyDb } from '../database/company-db';
import { Problem } from '../http/problem';
import type { Services } from '../services';
import { readAccessToken } from './access-tokens';

/** How long a leaver's phone, or an unpaired kiosk, may still hand in its punches. */
export const LAST_SYNC_WINDOW = 72 * HOUR;

export function isShutOut(endedAt: Instant | null, now: Instant): boolean {
  return endedAt !== null && now >= endedAt + LAST_SYNC_WINDOW;
}

const userOfSession = prepare((db, { sessionId }: { sessionId: string }) =>
  db
    .selectFrom('users')
    .select(['id', 'role', 'name', 'employeeId', 'disabledAt'])
    .where('id', '=', db.selectFrom('sessions').select('userId').where('id', '=', sessionId)),
);

const deviceOfSession = prepare((db, { sessionId }: { sessionId: string }) =>
  db
    .selectFrom('devices')
    .select(['id', 'name', 'locationId', 'unpairedAt'])
    .where('id', '=', db.selectFrom('sessions').select('deviceId').where('id', '=', sessionId)),
);

async function personOf(db: CompanyDb, sessionId: string): Promise<Person | undefined> {
  const [user] = await db.run(userOfSession, { sessionId });
  return (
    user && {
      kind: user.disabledAt === null ? user.role : 'leaver',
      companyId: db.companyId,
      sessionId,
      name: user.name,
      endedAt: user.disabledAt,
      userId: user.id,
      employeeId: user.employeeId,
    }
  );
}

async function kioskOf(db: CompanyDb, sessionId: string): Promise<Kiosk | undefined> {
  const [device] = await db.run(deviceOfSession, { sessionId });
  return (
    device && {
      kind: device.unpairedAt === null ? 'kiosk' : 'former_kiosk',
      companyId: db.companyId,
      sessionId,
      name: device.name,
      endedAt: device.unpairedAt,
      deviceId: device.id,
      locationId: device.locationId,
    }
  );
}

/** Reads the caller from the database each time, so that a change takes effect at once. */
export async function authenticate(services: Services, authorization = ''): Promise<Caller> {
  const now = services.now();
  const session = readAccessToken(services.keys, authorization.replace(/^bearer /i, ''), now);
  if (session) {
    const db = services.database.forCompany(session.companyId);
    const caller =
      (await personOf(db, session.sessionId)) ?? (await kioskOf(db, session.sessionId));
    if (caller && !isShutOut(caller.endedAt, now)) return caller;
  }
  throw new Problem(401, 'signed_out');
}
