import { exclusive } from '../../../src/services/storage/exclusive';

test('tasks of one name take turns, even after one fails, and other names do not wait', async () => {
  const started: string[] = [];
  let fail: (error: Error) => void = () => undefined;
  const first = exclusive('queue', () => new Promise((_, reject) => (fail = reject)));
  const second = exclusive('queue', async () => started.push('second'));
  await exclusive('session', async () => started.push('other'));
  expect(started).toEqual(['other']);

  fail(new Error('lost'));
  await expect(first).rejects.toThrow('lost');
  await second;
  expect(started).toEqual(['other', 'second']);
});
