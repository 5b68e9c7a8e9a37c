import { parseMobile } from '@paband/core/input/identifiers';
import type { Instant } from '@paband/core/time/dates';
import type { CompanyDb } from '../database/company-db';
import type { Database } from '../database/database';
import type { Channel, UserRow } from './tables';

/** What a person signs in with, in its stored form. */
export interface Login {
  channel: Channel;
  address: string;
}

export type Account = UserRow & { passwordHash: string; companyName: string; createdAt: Instant };

export function parseLogin(typed: string): Login {
  const mobile = parseMobile(typed);
  if (mobile) return { channel: 'phone', address: mobile };
  return { channel: 'email', address: typed.trim().toLowerCase() };
}

/** Everyone, in any company, who has this login and has chosen a password. */
export function accountsWith(database: Database, { channel, address }: Login): Promise<Account[]> {
  return database.acrossCompanies
    .selectFrom('users')
    .innerJoin('companies', 'companies.companyId', 'users.companyId')
    .leftJoin('employees', join =>
      join
        .onRef('employees.companyId', '=', 'users.companyId')
        .onRef('employees.id', '=', 'users.employeeId'),
    )
    .selectAll('users')
    .select('companies.name as companyName')
    .select(eb => eb.fn.coalesce('employees.createdAt', 'companies.createdAt').as('createdAt'))
    .where(`users.${channel}`, '=', address)
    .where('passwordHash', 'is not', null)
    .orderBy('companies.name')
    .orderBy('users.name')
    .$narrowType<{ passwordHash: string }>()
    .execute();
}

export function userWithId(db: CompanyDb, id: string | null): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
}
