import { defineConfig } from 'vitest/config';
import { findPostgres } from './dev/find-postgres.ts';

const withPostgres = Boolean(process.env.CI ?? findPostgres());
if (!withPostgres)
  console.warn('PostgreSQL is not installed, so the server is tested on SQLite only.');

// Tests under server/test/api run once on each database.
const API_TESTS = 'server/test/api/**/*.test.ts';

const postgres = {
  name: 'postgres',
  include: [API_TESTS],
  globalSetup: 'server/test/support/postgres-setup.ts',
};

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Far from Pakistan, so that any use of the machine's own zone shows.
    env: { TZ: 'America/Los_Angeles' },
    projects: [
      {
        name: 'units',
        include: ['{core,server,dev,scripts}/**/*.test.ts'],
        exclude: [API_TESTS, '**/node_modules'],
      },
      { name: 'sqlite', include: [API_TESTS] },
      ...(withPostgres ? [postgres] : []),
    ].map(test => ({ extends: true, test })),
  },
});
