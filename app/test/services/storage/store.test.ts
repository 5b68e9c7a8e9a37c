import type { KeyValueStore } from '../../../src/services/storage/types';
import { cutPower, phone } from '../../support/native-mocks-phone';

const LOCKED = { name: 'StoreLockedError' };
const FULL = { name: 'StoreFullError' };

function launch() {
  jest.resetModules();
  return jest.requireActual<{ store: KeyValueStore }>('../../../src/services/storage/store').store;
}

test('text and bytes that were acknowledged survive a power cut', async () => {
  const partOfABuffer = Uint8Array.of(9, 1, 2, 3, 9).subarray(1, 4);
  await launch().write([
    ['photo/1', partOfABuffer],
    ['punch/1', 'حاضر'],
  ]);
  cutPower();

  const store = launch();
  expect(await store.get('punch/1')).toBe('حاضر');
  expect(await store.getBytes('photo/1')).toEqual(Uint8Array.of(1, 2, 3));
});

test('changes apply in order, and keys come back sorted', async () => {
  const store = launch();
  await store.write([
    ['punch/3', 'c'],
    ['punch/2', 'b'],
    ['punch/1', 'a'],
    ['session', 's'],
    ['punch/2', null],
  ]);
  expect(await store.keys('punch/')).toEqual(['punch/1', 'punch/3']);
  expect(await store.get('punch/2')).toBeNull();
});

test('the store is encrypted with a full-length key from the keychain', async () => {
  await launch().write([['punch/1', 'a']]);
  const [key] = phone.keychain.values();
  expect(key).toMatch(/^[A-Za-z0-9+/]{32}$/);
  expect([...phone.stores.values()].map(file => file.key)).toEqual([key]);
});

test.each([
  ['wrong', () => phone.keychain.set('paband.store', 'x'.repeat(32))],
  ['missing', () => phone.keychain.clear()],
])('a %s key writes nothing, and the right one still opens the store', async (_, spoilKey) => {
  await launch().write([['punch/1', 'a']]);
  const right = new Map(phone.keychain);
  spoilKey();
  const spoilt = new Map(phone.keychain);

  const store = launch();
  await expect(store.get('punch/1')).rejects.toMatchObject(LOCKED);
  await expect(store.write([['punch/2', 'b']])).rejects.toMatchObject(LOCKED);
  expect(phone.keychain).toEqual(spoilt);

  phone.keychain = right;
  expect(await launch().keys('punch/')).toEqual(['punch/1']);
});

test('a keychain that fails is tried again on the next call', async () => {
  await launch().write([['punch/1', 'a']]);
  phone.keychainFails = true;
  const store = launch();
  await expect(store.write([['punch/2', 'b']])).rejects.toMatchObject(LOCKED);

  phone.keychainFails = false;
  expect(await store.keys('punch/')).toEqual(['punch/1']);
});

test('a full disk refuses the write and keeps what was there', async () => {
  const store = launch();
  await store.write([['punch/1', 'a']]);
  phone.diskFull = true;
  await expect(store.write([['punch/2', 'b']])).rejects.toMatchObject(FULL);
  expect(await store.keys('punch/')).toEqual(['punch/1']);
});

test('a first launch that could not finish does not lock the store', async () => {
  phone.diskFull = true;
  await expect(launch().get('session')).rejects.toMatchObject(FULL);
  phone.diskFull = false;
  expect(await launch().get('session')).toBeNull();
});

test('deleting every key does not lock the store', async () => {
  const store = launch();
  await store.write([['session', 's']]);
  await store.write((await store.keys('')).map(key => [key, null]));
  expect(await launch().keys('')).toEqual([]);
});
