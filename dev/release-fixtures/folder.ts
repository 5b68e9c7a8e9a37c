import path from 'node:path';

/** Holds a folder for each release, with its `data`, `backup.tar` and `expected.json`. */
export const RELEASE_FIXTURES = path.resolve(
  import.meta.dirname,
  '../../server/test/fixtures/releases',
);

export const FIXTURE_SECRET = 'the made-up secret of the release fixtures';
