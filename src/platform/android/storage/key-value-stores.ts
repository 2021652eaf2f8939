import { DocumentDirectoryPath, exists } from '@dr.pogodin/react-native-fs';
import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore, PlatformAdapters } from '../..';
import { memoizeAsync } from '../memoize-async';
import KioskDevice from '../specs/NativeKioskDevice';
import { secretStore } from './secret-store';

const MMKV_DIRECTORY = `${DocumentDirectoryPath}/mmkv`;
const SETTINGS_STORE_ID = 'settings';
const RECORD_STORE_ID = 'records';
const ENCRYPTION_KEY_NAME = 'mmkvEncryptionKey';
/** 32 characters in base64, the longest key that MMKV accepts. */
const ENCRYPTION_KEY_BYTE_COUNT = 24;

/** MMKV discards a file that it cannot decrypt, so a key is generated only while no store exists. */
async function loadEncryptionKey(): Promise<string> {
  const storedKey = await secretStore.getItem(ENCRYPTION_KEY_NAME);
  if (storedKey !== null) return storedKey;

  for (const id of [SETTINGS_STORE_ID, RECORD_STORE_ID]) {
    if (await exists(`${MMKV_DIRECTORY}/${id}`)) {
      throw new Error(`store "${id}" exists, but the keychain has no ${ENCRYPTION_KEY_NAME}`);
    }
  }
  const key = btoa(String.fromCharCode(...KioskDevice.getRandomBytes(ENCRYPTION_KEY_BYTE_COUNT)));
  await secretStore.setItem(ENCRYPTION_KEY_NAME, key);
  return key;
}

function createStore(id: string, getEncryptionKey: () => Promise<string>): KeyValueStore {
  const openStore = memoizeAsync(async () =>
    createMMKV({
      id,
      encryptionKey: await getEncryptionKey(),
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    }),
  );
  // MMKV writes to memory-mapped files and exposes no flush. fsync also writes mapped pages.
  const paths = [`${MMKV_DIRECTORY}/${id}`, `${MMKV_DIRECTORY}/${id}.crc`, MMKV_DIRECTORY];

  return {
    async getItem(key) {
      return (await openStore()).getString(key) ?? null;
    },
    async setItem(key, value) {
      (await openStore()).set(key, value);
      await KioskDevice.syncPaths(paths);
    },
    async removeItem(key) {
      if ((await openStore()).remove(key)) await KioskDevice.syncPaths(paths);
    },
    async getEntries(keyPrefix) {
      const store = await openStore();
      const keys = store.getAllKeys().filter(key => key.startsWith(keyPrefix));
      return keys.map((key) => [key, store.getString(key) ?? '']);
    },
  };
}

export function createKeyValueStores(): Pick<PlatformAdapters, 'settingsStore' | 'recordStore'> {
  const getEncryptionKey = memoizeAsync(loadEncryptionKey);
  return {
    settingsStore: createStore(SETTINGS_STORE_ID, getEncryptionKey),
    recordStore: createStore(RECORD_STORE_ID, getEncryptionKey),
  };
}
