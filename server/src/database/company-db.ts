import { chunk } from 'es-toolkit';
import type {
  Compilable,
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
import type { TransactionRunner } from './group-commit';
import { Prepared, type EarlyResult } from './prepared';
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

export function prepare<Values extends object, Row>(
  build: (db: CompanyDb, values: Values) => Compilable<Row>,
): Prepared<CompanyDb, Values, Row> {
  return new Prepared(build);
}

/** A handle on one company's rows. Every query that it starts is already limited to them. */
export class CompanyDb {
  readonly #sql: AnyTable;

  constructor(
    sql: Kysely<Tables> | AnyTable,
    readonly companyId: string,
    /** What `sql` is a transaction of. */
    private readonly database: object = sql,
    private readonly runGroupCommit?: TransactionRunner<Kysely<Tables>>,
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

  /** In a transaction, statements take effect in the order of these calls, awaited or not. */
  async run<Values extends object, Row>(
    statement: Prepared<CompanyDb, Values, Row>,
    values: NoInfer<Values>,
  ): Promise<Row[]> {
    const { coming, rows } = await this.#start(statement, values);
    return coming ?? rows;
  }

  /** Saves a round trip in a transaction, which fails as a whole if this write does. */
  async write<Values extends object>(
    statement: Prepared<CompanyDb, Values, unknown>,
    values: NoInfer<Values>,
  ): Promise<void> {
    await this.#start(statement, values);
  }

  /** Use only the handle given to `work`: on SQLite any other waits for it forever. */
  transaction<T>(work: (tx: CompanyDb) => Promise<T>): Promise<T> {
    const { companyId, database } = this;
    return this.#sql.transaction().execute(tx => work(new CompanyDb(tx, companyId, database)));
  }

  /** A `transaction` that may share its commit with concurrent ones. `callback` may run twice. */
  runGroupedTransaction<T>(callback: (tx: CompanyDb) => Promise<T>): Promise<T> {
    const { companyId, database, runGroupCommit } = this;
    if (!runGroupCommit) return this.transaction(callback);
    return runGroupCommit(tx => callback(new CompanyDb(tx, companyId, database)));
  }

  #start<Values extends object, Row>(
    statement: Prepared<CompanyDb, Values, Row>,
    values: Values,
  ): Promise<EarlyResult<Row>> {
    const { companyId, database } = this;
    const open = (id: string): CompanyDb => new CompanyDb(this.#sql, id);
    return this.#sql.executeQuery(statement.bind(database, open, companyId, values));
  }
}
