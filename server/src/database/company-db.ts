import { chunk } from 'es-toolkit';
import type {
  DeleteQueryBuilder,
  DeleteResult,
  Insertable,
  InsertQueryBuilder,
  InsertResult,
  Kysely,
  SelectQueryBuilder,
  UpdateQueryBuilder,
  UpdateResult,
} from 'kysely';
import type { Tables } from './tables';

/** The tables whose rows belong to a company. */
export type CompanyTable = {
  [T in keyof Tables]: Tables[T] extends { companyId: string } ? T : never;
}[keyof Tables];

export type NewRow<T extends CompanyTable> = Omit<Insertable<Tables[T]>, 'companyId'>;

// Kysely cannot type a query on a table that is itself a type parameter.
type AnyTable = Kysely<Record<string, { companyId: string }>>;

// Keeps a statement under both databases' limits on bound values.
const ROWS_PER_INSERT = 250;

/** A handle on one company's rows. Every query that it starts is already limited to them. */
export class CompanyDb {
  readonly #sql: AnyTable;

  constructor(
    sql: Kysely<Tables> | AnyTable,
    readonly companyId: string,
  ) {
    this.#sql = sql as AnyTable;
  }

  /** A join must match on `companyId` as well as on its key. */
  selectFrom<T extends CompanyTable>(table: T): SelectQueryBuilder<Tables, T, object> {
    const name: string = table;
    return this.#sql.selectFrom(name).where(`${name}.companyId`, '=', this.companyId) as never;
  }

  update<T extends CompanyTable>(table: T): UpdateQueryBuilder<Tables, T, T, UpdateResult> {
    const name: string = table;
    return this.#sql.updateTable(name).where('companyId', '=', this.companyId) as never;
  }

  deleteFrom<T extends CompanyTable>(table: T): DeleteQueryBuilder<Tables, T, DeleteResult> {
    const name: string = table;
    return this.#sql.deleteFrom(name).where('companyId', '=', this.companyId) as never;
  }

  insert<T extends CompanyTable>(
    table: T,
    ...rows: NewRow<T>[]
  ): InsertQueryBuilder<Tables, T, InsertResult> {
    const name: string = table;
    const values = rows.map(row => ({ ...(row as object), companyId: this.companyId }));
    return this.#sql.insertInto(name).values(values) as never;
  }

  async insertMany<T extends CompanyTable>(table: T, rows: NewRow<T>[]): Promise<void> {
    for (const some of chunk(rows, ROWS_PER_INSERT)) await this.insert(table, ...some).execute();
  }

  /** Use only the handle given to `work`: on SQLite any other waits for it forever. */
  transaction<T>(work: (tx: CompanyDb) => Promise<T>): Promise<T> {
    return this.#sql.transaction().execute(tx => work(new CompanyDb(tx, this.companyId)));
  }
}
