import { MINUTE, toIso } from '@paband/core/time/dates';
import { ApiError, unanswered } from '../../../src/services/api/api-error';
import { takeTurns } from '../../../src/services/storage/take-turns';
import { sendFromCamera, sendRound } from '../../../src/services/sync/sender';
import {
  MemoryStore,
  openQueue,
  photo,
  resultFor,
  tap,
  TAPPED_AT,
  waitingIds,
} from '../../support/queue-rig';

const acceptAll = punches => ({ results: punches.map(({ id }) => resultFor(id)) });
const failWith = (error: ApiError) => () => Promise.reject(error);
const problem = (status: number, code, retryAfter = 0) =>
  new ApiError({ status, code, detail: code }, retryAfter);

function rig(reply = acceptAll) {
  const store = new MemoryStore();
  const queue = openQueue(store);
  const requests = [];
  const stamp = { elapsedMs: 0, bootId: 'first' };
  const server = { reply, file: jest.fn(async request => request) };
  const sender = {
    queue,
    exclusive: takeTurns,
    now: () => TAPPED_AT + stamp.elapsedMs,
    takeStamp: () => stamp,
    transport: {
      sendCorrection: server.file,
      async sendPunches({ punches, files }) {
        requests.push({ punches: punches(), files });
        return server.reply(punches());
      },
    },
  };

  async function save(count: number, samples = {}) {
    const ids = [];
    while (ids.length < count) {
      const { id } = await queue.savePunch(tap(), samples);
      await queue.amend(id, { atCamera: false });
      ids.push(id);
    }
    return ids;
  }
  const sentIds = () => requests.flatMap(({ punches }) => punches.map(({ id }) => id));
  return { store, queue, sender, server, stamp, requests, save, sentIds };
}

test('a backlog goes oldest first in small requests, and two senders send it once', async () => {
  const { sender, requests, save, sentIds } = rig();
  const ids = [...(await save(50)), ...(await save(9, photo(58_000)))];
  const rounds = await Promise.all([sendRound(sender), sendRound(sender)]);
  expect(rounds).toMatchObject([{ settled: 59, waiting: 0 }, { settled: 0 }]);
  expect(sentIds()).toEqual(ids);
  expect(requests.map(({ punches }) => punches.length)).toEqual([25, 25, 4, 4, 1]);
  expect(requests.at(-1).files.map(([field]) => field)).toEqual([`${ids.at(-1)}.photo`]);
});

test.each([
  ['no signal', failWith(unanswered('no_connection'))],
  ['a time-out', failWith(unanswered('timed_out'))],
  ['a 500', failWith(problem(500, 'server_error'))],
  ['a 401', failWith(problem(401, 'signed_out'))],
  ['a 422 for the whole batch', failWith(problem(422, 'invalid_input'))],
  ["another service's JSON", () => ({ success: true })],
  ['results that are not results', () => ({ results: [null, 'ok'] })],
  ["another punch's result", () => ({ results: [resultFor('another')] })],
  [
    'a state that this release does not know',
    sent => ({ results: sent.map(({ id }) => resultFor(id, { syncState: 'parked' })) }),
  ],
  [
    'a matcher that is down',
    sent => ({ results: sent.map(({ id }) => resultFor(id, { syncState: 'pending' })) }),
  ],
])('%s drops no punch and no photo', async (_name, reply) => {
  const { queue, sender, server, requests, save } = rig(reply);
  const ids = await save(6, photo(9));
  expect(await sendRound(sender)).toMatchObject({ settled: 0, waiting: 6 });
  expect(await waitingIds(queue)).toEqual(ids);
  expect(requests.length).toBeLessThanOrEqual(3);

  server.reply = acceptAll;
  expect(await sendRound(sender)).toEqual({ settled: 6, waiting: 0, failure: null });
  expect(requests.at(-1).files).toHaveLength(6);
});

test('a punch leaves only on its own result', async () => {
  const { queue, sender, save } = rig(([first, , third]) => acceptAll([third, first]));
  const ids = await save(3);
  await sendRound(sender);
  expect(await waitingIds(queue)).toEqual([ids[1]]);
});

test('one punch that always fails does not hold up those behind it', async () => {
  const { queue, sender, server, save } = rig();
  const [poison] = await save(40);
  server.reply = sent =>
    sent.some(({ id }) => id === poison)
      ? Promise.reject(unanswered('too_large'))
      : acceptAll(sent);
  await sendRound(sender);
  expect(await waitingIds(queue)).toEqual([poison]);
  expect(await queue.find(poison)).toMatchObject({ trouble: 'too_large' });
});

test('a request to slow down ends the round at once', async () => {
  const { sender, requests, save } = rig(failWith(problem(429, 'rate_limited', 30)));
  await save(40);
  expect(await sendRound(sender)).toMatchObject({ failure: { retryAfterMs: 30_000 } });
  expect(requests).toHaveLength(1);
});

test('each sending carries the age at that moment, and none after a restart', async () => {
  const { sender, stamp, requests, save } = rig(failWith(unanswered('no_connection')));
  await save(1);
  for (const reading of [{ elapsedMs: 5000 }, { elapsedMs: 90_000 }, { bootId: 'second' }]) {
    Object.assign(stamp, reading);
    await sendRound(sender);
  }
  expect(requests.map(({ punches }) => punches[0].ageMs)).toEqual([5000, 90_000, undefined]);
});

test('a punch is left to the camera while someone may be there, and goes without retry after a kill', async () => {
  const { queue, sender, stamp, requests } = rig(([{ id }]) => ({
    results: [resultFor(id, { syncState: 'pending', reason: 'no_match' })],
  }));
  await sendFromCamera(sender, await queue.savePunch(tap(), photo(9)));
  await sendRound(sender);
  expect(requests).toHaveLength(1);
  stamp.elapsedMs = 4 * MINUTE;
  await sendRound(sender);
  expect(requests.map(({ punches }) => punches[0].canRetry)).toEqual([true, undefined]);
});

test('a phone too full to note the answers still delivers every punch', async () => {
  const { store, queue, sender, save, sentIds } = rig();
  const ids = await save(60);
  store.room = 0;
  await expect(sendRound(sender)).rejects.toMatchObject({ name: 'StoreFullError' });
  expect(sentIds()).toEqual(ids);
  expect(await waitingIds(queue)).toEqual(ids);
});

test('a correction waits for the punch that it replaces, and its refusal is kept', async () => {
  const { queue, sender, server, save } = rig();
  const [replacesPunchId] = await save(1);
  await queue.addCorrection({
    id: 'request',
    requestedType: 'in',
    requestedAt: toIso(TAPPED_AT),
    replacesPunchId,
  });
  await sendRound(sender);
  expect(server.file).not.toHaveBeenCalled();

  server.file
    .mockRejectedValueOnce(problem(503, 'overloaded'))
    .mockRejectedValueOnce(problem(409, 'period_locked'));
  expect(await sendRound(sender)).toMatchObject({ waiting: 1 });
  expect(await sendRound(sender)).toMatchObject({ waiting: 0 });
  expect(await queue.find('request')).toMatchObject({ refusal: { code: 'period_locked' } });
});
