import { HOUR } from '@paband/core/time/dates';
import { scheduleRounds } from '../../../src/services/sync/scheduler';

const STUCK = { settled: 0, waiting: 1, failure: null };
const EMPTY = { settled: 1, waiting: 0, failure: null };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The seconds between rounds that end as scripted. */
async function pauses(rounds, random: number) {
  const times = [];
  const send = async () => {
    const round = rounds[times.push(Date.now()) - 1] ?? EMPTY;
    if (round instanceof Error) throw round;
    return round;
  };
  void scheduleRounds(send, () => random).wake();
  await jest.advanceTimersByTimeAsync(2 * HOUR);
  return times.slice(1).map((time, index) => (time - times[index]) / 1000);
}

test('the pause doubles up to five minutes, is jittered by half, and ends with the queue', async () => {
  const outage = Array(9).fill(STUCK);
  expect(await pauses(outage, 1)).toEqual([4, 8, 16, 32, 64, 128, 256, 300, 300]);
  expect(await pauses(outage, 0)).toEqual([2, 4, 8, 16, 32, 64, 128, 150, 150]);
});

test('progress shortens the pause again, and a round that throws is repeated', async () => {
  const rounds = [STUCK, new Error('Storage is locked'), { ...STUCK, settled: 1 }, STUCK];
  expect(await pauses(rounds, 1)).toEqual([4, 8, 4, 8]);
});

test('wakes during a round lead to one more round, after it', async () => {
  let finish;
  const send = jest
    .fn(async () => EMPTY)
    .mockReturnValueOnce(new Promise(resolve => (finish = resolve)));
  const { wake } = scheduleRounds(send, Math.random);
  const woken = Promise.all([wake(), wake(), wake()]);
  expect(send).toHaveBeenCalledTimes(1);
  finish(EMPTY);
  await woken;
  expect(send).toHaveBeenCalledTimes(2);
});

test("nothing is sent during the server's Retry-After", async () => {
  const send = jest
    .fn(async () => EMPTY)
    .mockResolvedValueOnce({ ...STUCK, failure: { retryAfterMs: 60_000 } });
  const { wake } = scheduleRounds(send, () => 0);
  await wake();
  await jest.advanceTimersByTimeAsync(60_000);
  await wake();
  expect(send).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(2000);
  expect(send).toHaveBeenCalledTimes(2);
});

test('nothing is sent after it has been stopped', async () => {
  const send = jest.fn(async () => STUCK);
  const { wake, stop } = scheduleRounds(send, Math.random);
  const round = wake();
  stop();
  await Promise.all([round, wake(), jest.advanceTimersByTimeAsync(HOUR)]);
  expect(send).toHaveBeenCalledTimes(1);
});
