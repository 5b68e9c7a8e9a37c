import { randomUUID } from 'node:crypto';
import type { SignedIn, User } from '@paband/core/api/auth';
import type { Device } from '@paband/core/api/devices';
import { DAY, type Instant } from '@paband/core/time/dates';
import type { CompanyDb } from '../database/company-db';
import { Problem } from '../http/problem';
import type { Arrival } from '../http/route';
import { signAccessToken } from './access-tokens';
import { isShutOut } from './authenticate';
import { presentDevice, presentUser } from './present-account';
import { readClaims, signClaims, type SessionKey } from './signed-claims';
import type { UserRow } from './tables';
import { userWithId } from './users';

const IDLE_LIFETIME = 90 * DAY;

interface Tokens {
  accessToken: string;
  refreshToken: string;
}

type Holder = { user: User; device?: undefined } | { device: Device; user?: undefined };

function tokensFor({ services, now }: Arrival, key: SessionKey, generation: number): Tokens {
  return {
    accessToken: signAccessToken(services.keys, key, now),
    refreshToken: signClaims(services.keys, { ...key, generation }),
  };
}

export async function openSession(
  tx: CompanyDb,
  arrival: Arrival,
  holder: { userId: string } | { deviceId: string },
): Promise<Tokens> {
  const session = { id: randomUUID(), generation: 1, expiresAt: arrival.now + IDLE_LIFETIME };
  await tx.insert('sessions', { ...session, ...holder }).execute();
  return tokensFor(arrival, { companyId: tx.companyId, sessionId: session.id }, session.generation);
}

export async function admitUser(tx: CompanyDb, arrival: Arrival, user: UserRow): Promise<SignedIn> {
  return { ...(await openSession(tx, arrival, { userId: user.id })), user: presentUser(user) };
}

async function holderOf(
  db: CompanyDb,
  { userId, deviceId }: { userId: string | null; deviceId: string | null },
  now: Instant,
): Promise<Holder | null> {
  if (userId !== null) {
    const user = await userWithId(db, userId);
    return user && !isShutOut(user.disabledAt, now) ? { user: presentUser(user) } : null;
  }
  const device = await db
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', deviceId)
    .executeTakeFirst();
  return device && !isShutOut(device.unpairedAt, now) ? { device: presentDevice(device) } : null;
}

/**
 * Token n always yields token n + 1, and works until that one has been used. So a phone whose
 * reply was lost simply asks again, and a duplicate that arrives late changes nothing.
 */
export async function renewSession(
  arrival: Arrival,
  refreshToken: string,
): Promise<Tokens & Holder> {
  const { services, now } = arrival;
  const claims = readClaims(services.keys, refreshToken);
  if (!claims?.generation) throw new Problem(401, 'signed_out');

  const { companyId, sessionId } = claims;
  const generation = claims.generation + 1;
  const db = services.database.forCompany(companyId);
  const session = await db
    .update('sessions')
    .set({ generation, expiresAt: now + IDLE_LIFETIME })
    .where('id', '=', sessionId)
    .where('generation', '<=', generation)
    .where('expiresAt', '>', now)
    .returning(['userId', 'deviceId'])
    .executeTakeFirst();
  const holder = session && (await holderOf(db, session, now));
  if (!holder) throw new Problem(401, 'signed_out');
  return { ...tokensFor(arrival, { companyId, sessionId }, generation), ...holder };
}
