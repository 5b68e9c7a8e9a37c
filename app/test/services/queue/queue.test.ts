import {
  MemoryStore,
  openQueue,
  photo,
  resultFor,
  tap,
  TAPPED_AT,
  waitingIds,
} from '../../support/queue-rig';

let store: MemoryStore;
beforeEach(() => {
  store = new MemoryStore();
});

const answer = (id: string, fields = {}) =>
  openQueue(store).recordResults(new Map([[id, resultFor(id, fields)]]));
const reloaded = async () => undefined;

test('punches come back in the order of the taps, whatever the clock said', async () => {
  const ids = [];
  for (let hour = 0; hour < 12; hour++) {
    ids.push((await openQueue(store).savePunch(tap('in', TAPPED_AT - hour * 3_600_000))).id);
  }
  expect(await waitingIds(openQueue(store))).toEqual(ids);
});

test("on a shared phone nobody reads or clears another's queue", async () => {
  const mine = await openQueue(store, 'asma').savePunch(tap(), photo(9));
  const theirs = openQueue(store, 'asm');
  expect(await theirs.read()).toEqual({ entries: [], unreadable: 0 });
  await theirs.recordResults(new Map([[mine.id, resultFor(mine.id)]]));
  await theirs.catchUp(reloaded);
  expect(await waitingIds(openQueue(store))).toEqual([mine.id]);
  expect(await openQueue(store).samplesOf(mine)).toEqual(photo(9));
});

test.each([0, 1, 2])('storage that fills after %i values refuses the punch whole', async room => {
  await openQueue(store).savePunch(tap(), photo(9));
  const before = await store.keys('');
  store.room = room;
  await expect(openQueue(store).savePunch(tap('out'), photo(9))).rejects.toMatchObject({
    name: 'StoreFullError',
  });
  expect(await store.keys('')).toEqual(before);
});

test.each([0, 1, 2])(
  'a kill after %i changes leaves no half punch and no stray photo',
  async life => {
    store.life = life;
    await expect(openQueue(store).savePunch(tap(), photo(9))).rejects.toThrow('Killed');
    store.life = Infinity;
    await openQueue(store).catchUp(reloaded);
    expect((await store.keys('')).filter(key => !key.endsWith('/last'))).toEqual([]);
  },
);

test('another attempt replaces the photo, and keeps the time and the place in line', async () => {
  const queue = openQueue(store);
  const draft = tap();
  const first = await queue.savePunch(draft, photo(9, 1));
  await answer(first.id, { syncState: 'pending', reason: 'no_match' });
  await queue.savePunch(draft, photo(9, 2));
  expect((await queue.read()).entries).toEqual([first]);
  expect(await queue.samplesOf(first)).toEqual(photo(9, 2));
});

test("an answer deletes the photo, and the entry goes once the server's record holds it", async () => {
  const queue = openQueue(store);
  const [first, second] = [
    await queue.savePunch(tap(), photo(9)),
    await queue.savePunch(tap('out')),
  ];
  await answer(first.id);
  expect(await queue.samplesOf(first)).toEqual({});
  await expect(queue.catchUp(() => Promise.reject(new Error('No signal')))).rejects.toThrow();
  expect((await queue.read()).entries).toHaveLength(2);

  // The record that is on its way was read before this answer.
  await queue.catchUp(() => answer(second.id));
  expect((await queue.read()).entries).toMatchObject([{ id: second.id }]);
});

test('a waiting punch cannot be dismissed, and one that the server did not store stays until it is', async () => {
  const queue = openQueue(store);
  const { id } = await queue.savePunch(tap());
  await queue.dismiss(id);
  await answer(id, { syncState: 'rejected', reason: 'invalid', at: null });
  await queue.catchUp(reloaded);
  expect(await queue.find(id)).toMatchObject({ result: { reason: 'invalid' } });
  await queue.dismiss(id);
  expect(await queue.find(id)).toBeNull();
});

test("a damaged entry, or a later release's, is counted and left alone", async () => {
  const queue = openQueue(store);
  const good = await queue.savePunch(tap());
  await store.write([
    ['queue/asma/entry/cut', JSON.stringify(good).slice(0, 40)],
    ['queue/asma/entry/newer', JSON.stringify({ ...good, id: 'newer', format: 99 })],
    ['queue/asma/sample/face/newer', Uint8Array.of(1)],
  ]);
  const before = new Map(store.values);
  await queue.catchUp(reloaded);
  expect(await queue.read()).toEqual({ entries: [good], unreadable: 2 });
  expect(store.values).toEqual(before);
});
