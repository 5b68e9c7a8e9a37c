import { mapValues } from 'es-toolkit';
import type { Compilable, CompiledQuery, QueryResult } from 'kysely';

/** PostgreSQL parses and plans a named query once for each connection. */
export interface NamedQuery<Row = unknown> extends CompiledQuery<Row> {
  name?: string;
}

/** A driver may answer a named query in a transaction at once, with its rows still to come. */
export interface EarlyResult<Row> extends QueryResult<Row> {
  coming?: Promise<Row[]>;
}

/** Stands for a value while a statement is built. */
class Slot {
  constructor(readonly name: string) {}
}

const COMPANY = new Slot('company');

let statements = 0;

/**
 * A query that is built once, for the path of a punch, where building costs more than running.
 * `build` may only hand its values to the query, and every run must give the same keys.
 */
export class Prepared<Db, Values extends object, Row> {
  readonly #name = `paband_${++statements}`;
  readonly #compiled = new WeakMap<object, CompiledQuery<Row>>();

  constructor(private readonly build: (db: Db, values: Values) => Compilable<Row>) {}

  /** Each database has a dialect of its own. `open` gives a handle on it for a company. */
  bind(
    database: object,
    open: (companyId: string) => Db,
    companyId: string,
    values: Values,
  ): NamedQuery<Row> {
    let compiled = this.#compiled.get(database);
    if (!compiled) {
      const slots = mapValues(values, (_value, name) => new Slot(String(name))) as Values;
      compiled = this.build(open(COMPANY as never), slots).compile();
      this.#compiled.set(database, compiled);
    }
    const { sql, query, queryId } = compiled;
    const parameters = compiled.parameters.map(each => {
      if (!(each instanceof Slot)) return each;
      return each === COMPANY ? companyId : values[each.name as keyof Values];
    });
    return { name: this.#name, sql, parameters, query, queryId };
  }
}
