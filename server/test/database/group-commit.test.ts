import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createGroupCommit } from '../../src/database/group-commit';

test.each([
  { callbackCount: 2, expectedTransactionCount: 1 },
  { callbackCount: 32, expectedTransactionCount: 1 },
  { callbackCount: 33, expectedTransactionCount: 2 },
])(
  '$callbackCount concurrent callbacks use $expectedTransactionCount transaction(s)',
  async ({ callbackCount, expectedTransactionCount }) => {
    let transactionCount = 0;
    const runGroupedTransaction = createGroupCommit<null>(callback => {
      transactionCount += 1;
      return callback(null);
    });

    await Promise.all(range(callbackCount).map(() => runGroupedTransaction(async () => null)));

    expect(transactionCount).toBe(expectedTransactionCount);
  },
);

test('each caller receives the result of its own callback', async () => {
  const runGroupedTransaction = createGroupCommit<null>(callback => callback(null));

  const results = await Promise.all([
    runGroupedTransaction(async () => 'a'),
    runGroupedTransaction(async () => 'b'),
  ]);

  expect(results).toEqual(['a', 'b']);
});

test('every callback is rejected when the commit fails', async () => {
  const commitError = new Error('SQLITE_FULL');
  const runGroupedTransaction = createGroupCommit<null>(async callback => {
    await callback(null);
    throw commitError;
  });

  const results = await Promise.allSettled([
    runGroupedTransaction(async () => 'a'),
    runGroupedTransaction(async () => 'b'),
  ]);

  const expected = { status: 'rejected', reason: commitError };
  expect(results).toEqual([expected, expected]);
});
