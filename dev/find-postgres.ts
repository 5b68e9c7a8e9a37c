import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** The folder that holds PostgreSQL's server programs, if they are installed. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  return [
    ...debian.map(version => path.join(DEBIAN_HOME, version, 'bin')),
    ...(process.env.PATH ?? '').split(path.delimiter),
  ].find(folder => existsSync(path.join(folder, 'initdb')));
}
