import { expect, test } from 'vitest';
import { createGroupCommit } from '../../src/database/group-commit';

test('concurrent callbacks share one transaction', async () => {
  let transactionCount = 0;
  const runGrouped = createGroupCommit<null>(callback => {
    transactionCount += 1;
    return callback(null);
  });

  const results = await Promise.all([runGrouped(async () => 'a'), runGrouped(async () => 'b')]);

  expect({ results, transactionCount }).toEqual({ results: ['a', 'b'], transactionCount: 1 });
});

test('every callback is rejected when the commit fails', async () => {
  const commitError = new Error('SQLITE_FULL');
  const runGrouped = createGroupCommit<null>(async callback => {
    await callback(null);
    throw commitError;
  });

  const results = await Promise.allSettled([
    runGrouped(async () => 'a'),
    runGrouped(async () => 'b'),
  ]);

  const expected = { status: 'rejected', reason: commitError };
  expect(results).toEqual([expected, expected]);
});
