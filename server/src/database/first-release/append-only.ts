import { sql, type Kysely } from 'kysely';
import { isSqlite } from '../catalog';
import type { Tables } from '../tables';

const REFUSAL = sql.lit('The audit log is append-only');
const COMPANY_EXISTS = sql`exists (select 1 from companies where "companyId" = old."companyId")`;

const IN_SQLITE = [
  sql`create trigger "auditEntries_update" before update on "auditEntries"
      begin select raise(abort, ${REFUSAL}); end`,
  sql`create trigger "auditEntries_delete" before delete on "auditEntries" when ${COMPANY_EXISTS}
      begin select raise(abort, ${REFUSAL}); end`,
];

const IN_POSTGRES = [
  sql`create or replace function keep_audit_entry() returns trigger language plpgsql as $$
      begin
        if tg_op = 'UPDATE' or ${COMPANY_EXISTS} then raise exception ${REFUSAL}; end if;
        return old;
      end $$`,
  sql`create trigger "auditEntries_keep" before update or delete on "auditEntries"
      for each row execute function keep_audit_entry()`,
];

/** An entry never changes, and goes only with its company. */
export async function makeAuditAppendOnly(db: Kysely<unknown>): Promise<void> {
  const statements = isSqlite(db as Kysely<Tables>) ? IN_SQLITE : IN_POSTGRES;
  for (const statement of statements) await statement.execute(db);
}
