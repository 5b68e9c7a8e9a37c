import type { DatabaseConnection, Driver, TransactionSettings } from 'kysely';
import type { Pool, PoolClient, QueryConfig, QueryResult } from 'pg';
import type { EarlyResult, NamedQuery } from './prepared';

/** Should nobody wait for this answer, its failure is reported by the transaction's next one. */
function mayGoUnheard<T>(answer: Promise<T>): Promise<T> {
  answer.catch(() => undefined);
  return answer;
}

class PipelinedConnection implements DatabaseConnection {
  /** While one is open. Its first failure is the cause of all the later ones. */
  #transaction: { failure?: unknown } | null = null;

  constructor(private readonly client: PoolClient) {}

  begin({ isolationLevel, accessMode }: TransactionSettings): void {
    this.#transaction = {};
    const isolation = isolationLevel && `isolation level ${isolationLevel}`;
    void mayGoUnheard(this.#send(['begin', isolation, accessMode].join(' ')));
  }

  async commit(): Promise<void> {
    const { command } = await this.#send('commit');
    // After a failed statement PostgreSQL rolls back, and reports no error for that.
    if (command !== 'COMMIT') throw this.#transaction?.failure;
    this.#transaction = null;
  }

  async rollBack(): Promise<void> {
    await this.#send('rollback');
    this.#transaction = null;
  }

  /** A connection whose transaction could not be ended is closed instead of being used again. */
  release(): void {
    this.client.release(this.#transaction !== null);
  }

  async executeQuery<Row>({ name, sql, parameters }: NamedQuery): Promise<EarlyResult<Row>> {
    const answer = this.#send({ name, text: sql, values: parameters as unknown[] });
    if (name && this.#transaction) {
      return { rows: [], coming: mayGoUnheard(answer.then(({ rows }) => rows)) };
    }
    const { rows, rowCount } = await answer;
    return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('Read a long result in pages');
  }

  #send(query: string | QueryConfig): Promise<QueryResult> {
    // Whatever is sent in this turn leaves in one packet.
    const { stream } = this.client.connection;
    if (stream.writableCorked === 0) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    const transaction = this.#transaction ?? {};
    return this.client.query(query).catch((error: unknown) => {
      throw (transaction.failure ??= error);
    });
  }
}

/**
 * Kysely's own driver waits for each answer before it sends the next statement. This one waits
 * neither for `begin` nor for a named query, so the transaction of a punch takes two round trips.
 * PostgreSQL still runs the statements one after another. The pool must be in pipeline mode.
 */
export function pipelinedDriver(pool: Pool): Driver {
  return {
    init: async () => undefined,
    acquireConnection: async () => new PipelinedConnection(await pool.connect()),
    beginTransaction: async (connection: PipelinedConnection, settings) =>
      connection.begin(settings),
    commitTransaction: (connection: PipelinedConnection) => connection.commit(),
    rollbackTransaction: (connection: PipelinedConnection) => connection.rollBack(),
    releaseConnection: async (connection: PipelinedConnection) => connection.release(),
    destroy: () => pool.end(),
  };
}
