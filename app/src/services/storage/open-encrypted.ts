import { exists, writeFile } from '@dr.pogodin/react-native-fs';
import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createMMKV, type MMKV } from 'react-native-mmkv';

import { nativeDevice } from '../../native/NativePabandDevice';
import { StoreFullError, StoreLockedError } from './errors';

const STORE_ID = 'paband';
const KEYCHAIN_SERVICE = 'paband.store';
export const MARKER = '#marker';
const KEY_LENGTH = 32;
const KEY_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

export interface EncryptedStore {
  mmkv: MMKV;
  /** MMKV leaves its appends in the page cache, where a dead battery would take them. */
  flush: () => Promise<void>;
}

async function createKey(): Promise<string> {
  const random = crypto.getRandomValues(new Uint8Array(KEY_LENGTH));
  const key = Array.from(random, byte => KEY_ALPHABET[byte % KEY_ALPHABET.length]).join('');
  const saved = await setGenericPassword(STORE_ID, key, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!saved) throw new Error('The keychain did not keep the key');
  return key;
}

async function findKey(storeExists: boolean): Promise<string> {
  try {
    const saved = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    if (saved) return saved.password;
    if (!storeExists) return await createKey();
  } catch (cause) {
    throw new StoreLockedError({ cause });
  }
  throw new StoreLockedError();
}

/**
 * With a wrong key MMKV opens an empty store without complaint, and the first write destroys the
 * real one. So a store that was set up before is handed out only if its marker can be read.
 */
export async function openEncryptedStore(): Promise<EncryptedStore> {
  const folder = nativeDevice.privateFolder();
  // existsMMKV looks only in MMKV's default folder, and would count a half-made store too.
  const setUpFile = `${folder}/${STORE_ID}.ready`;
  const storeExists = await exists(setUpFile);
  const mmkv = createMMKV({
    id: STORE_ID,
    path: folder,
    encryptionKey: await findKey(storeExists),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
  const flush = async (): Promise<void> => {
    await nativeDevice.flush(`${folder}/${STORE_ID}`);
    await nativeDevice.flush(`${folder}/${STORE_ID}.crc`);
  };

  if (storeExists) {
    if (mmkv.getString(MARKER) !== STORE_ID) throw new StoreLockedError();
    return { mmkv, flush };
  }
  try {
    mmkv.set(MARKER, STORE_ID);
    await flush();
    await writeFile(setUpFile, '');
  } catch (cause) {
    throw new StoreFullError({ cause });
  }
  return { mmkv, flush };
}
