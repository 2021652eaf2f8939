import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { getGenericPassword, setGenericPassword, STORAGE_TYPE } from 'react-native-keychain';
import type { SecretStore } from '../../storage';
import KioskDevice from '../specs/NativeKioskDevice';

/** The keychain's ciphertexts. DataStore syncs a new file, but not the rename that publishes it. */
const DATASTORE_DIRECTORY = `${DocumentDirectoryPath}/datastore`;

/** Values are stored as JSON strings, because the keychain rejects an empty password. */
export const secretStore: SecretStore = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? (JSON.parse(credentials.password) as string) : null;
  },

  async setItem(key, value) {
    const options = { service: key, storage: STORAGE_TYPE.AES_GCM_NO_AUTH };
    const result = await setGenericPassword(key, JSON.stringify(value), options);
    if (!result) throw new Error(`the keychain did not store key "${key}"`);
    await KioskDevice.syncPaths([DATASTORE_DIRECTORY]);
  },
};
