import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@paband/core/input/identifiers';
import { DAY, HOUR, MINUTE, type Instant } from '@paband/core/time/dates';
import { fromJson, toJson } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import type { Arrival } from '../http/route';
import { limitFailures } from './attempts';
import { keyedHash } from './keyed-hash';
import type { CodePurpose } from './tables';

const LIFETIMES: Record<CodePurpose, number> = {
  invite: 7 * DAY,
  reset: HOUR,
  pairing: 10 * MINUTE,
};

const CODES_PER_INSERT = 250;

export type Issuing = Pick<Arrival, 'services' | 'now'>;

/** What a code stands for. */
interface Grant {
  userId?: string;
  payload?: unknown;
}

export interface IssuedCode {
  id: string;
  code: string;
  expiresAt: Instant;
}

export interface FoundCode<Payload> {
  id: string;
  companyId: string;
  userId: string | null;
  payload: Payload;
}

function randomCode(): string {
  const pick = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, pick).join('');
}

/** Each grant with its new code, in any order. A person's earlier code of that purpose ends. */
export async function issueCodes<G extends Grant>(
  tx: CompanyDb,
  { services, now }: Issuing,
  purpose: CodePurpose,
  grants: G[],
): Promise<(G & IssuedCode)[]> {
  const expiresAt = now + LIFETIMES[purpose];
  const issued: (G & IssuedCode)[] = [];
  const waiting = [...grants];
  while (waiting.length > 0) {
    const drawn = waiting.splice(0, CODES_PER_INSERT).map(grant => {
      const code = randomCode();
      return { ...grant, code, id: keyedHash(services.keys, code), expiresAt };
    });
    const rows = drawn.map(({ id, userId = null, payload = null }) => {
      return { id, purpose, userId, payload: toJson<unknown>(payload), expiresAt };
    });
    const userIds = rows.map(row => row.userId);
    await tx
      .deleteFrom('codes')
      .where('userId', 'in', userIds)
      .where('purpose', '=', purpose)
      .execute();
    const stored = await tx
      .insert('codes', ...rows)
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .execute();
    // Among many thousands of codes two are sometimes alike, and the second is drawn again.
    const unique = new Set(stored.map(row => row.id));
    for (const each of drawn) (unique.delete(each.id) ? issued : waiting).push(each);
  }
  return issued;
}

export async function issueCode(
  tx: CompanyDb,
  issuing: Issuing,
  purpose: CodePurpose,
  grant: Grant,
): Promise<IssuedCode> {
  const [issued] = await issueCodes(tx, issuing, purpose, [grant]);
  return issued!;
}

/** Looks up a typed code, outside any transaction. A miss counts against the caller's address. */
export async function findCode<Payload = null>(
  arrival: Arrival,
  purposes: CodePurpose[],
  code: string,
): Promise<FoundCode<Payload> | undefined> {
  const { database, keys } = arrival.services;
  const kind = purposes.includes('pairing') ? 'pairing' : 'code';
  const row = await limitFailures(arrival, { kind }, () =>
    database.acrossCompanies
      .selectFrom('codes')
      .select(['id', 'companyId', 'userId', 'payload'])
      .where('id', '=', keyedHash(keys, code))
      .where('purpose', 'in', purposes)
      .where('expiresAt', '>', arrival.now)
      .executeTakeFirst(),
  );
  return row && { ...row, payload: fromJson(row.payload) as Payload };
}

/** Uses the code up. False if someone else just did. */
export async function spendCode(tx: CompanyDb, { id }: FoundCode<unknown>): Promise<boolean> {
  const { numDeletedRows } = await tx.deleteFrom('codes').where('id', '=', id).executeTakeFirst();
  return numDeletedRows > 0;
}
