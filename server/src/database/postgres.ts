import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { pipelinedDriver } from './postgres-driver';

function safeInteger(digits: string): number {
  const value = Number(digits);
  if (!Number.isSafeInteger(value)) throw new RangeError('The database gave an inexact number');
  return value;
}

export function postgresDialect(url: string, log: Logger): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, safeInteger);
  types.setTypeParser(pg.types.builtins.NUMERIC, safeInteger);

  const pool = new pg.Pool({
    connectionString: url,
    types,
    pipeline: true,
    connectionTimeoutMillis: 10_000,
  });
  // An unheard error event would end the process whenever the database restarts.
  const noteLoss = (err: Error): void => log.warn({ err }, 'Lost a database connection');
  pool.on('error', noteLoss);
  pool.on('connect', client => client.on('error', noteLoss));
  return new (class extends PostgresDialect {
    override createDriver = () => pipelinedDriver(pool);
  })({ pool });
}
