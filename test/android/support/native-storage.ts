// Stand-ins for the native storage libraries. They share `disk`, as the real ones share a device.
import { randomBytes } from 'node:crypto';
import { posix } from 'node:path';
import { vi } from 'vitest';

export const disk = { files: new Map(), keychain: new Map(), unsyncedPaths: new Set() };

const DocumentDirectoryPath = '/data/files';
const listFiles = directory => [...disk.files.keys()].filter(path => posix.dirname(path) === directory);
const hasPath = path => disk.files.has(path) || listFiles(path).length > 0;

function writeFile(path, content) {
  if (!disk.files.has(path)) disk.unsyncedPaths.add(posix.dirname(path));
  disk.unsyncedPaths.add(path);
  disk.files.set(path, content);
}

export const fileSystem = {
  DocumentDirectoryPath,
  exists: async path => hasPath(path),
  readDir: async directory => {
    if (!hasPath(directory)) throw new Error('Folder does not exist');
    return listFiles(directory).map(path => ({ name: posix.basename(path), path }));
  },
  unlink: vi.fn(async path => {
    if (!disk.files.delete(path)) throw new Error('File does not exist');
  }),
};

export const kioskDevice = {
  getRandomBytes: byteCount => [...randomBytes(byteCount)],
  syncPaths: vi.fn(async paths => {
    await new Promise(resolve => setImmediate(resolve));
    for (const path of paths) {
      if (!hasPath(path)) throw new Error(`open failed: ENOENT ${path}`);
      disk.unsyncedPaths.delete(path);
    }
  }),
};

export const keychain = {
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: vi.fn(async ({ service }) => disk.keychain.get(service) ?? false),
  setGenericPassword: vi.fn(async (username, password, { service, storage }) => {
    if (!username || !password) throw new Error('E_INVALID_PARAMETERS');
    disk.keychain.set(service, { username, password, service, storage });
    disk.files.set(`${DocumentDirectoryPath}/datastore/RN_KEYCHAIN.preferences_pb`, null);
    disk.unsyncedPaths.add(`${DocumentDirectoryPath}/datastore`);
    return { service, storage };
  }),
};

/** Like MMKV, starts empty when `encryptionKey` does not decrypt the existing file. */
export function createMMKV({ id, encryptionKey }) {
  if (Buffer.byteLength(encryptionKey) > 32) throw new Error('encryptionKey exceeds 32 bytes');
  const path = `${DocumentDirectoryPath}/mmkv/${id}`;
  const file = disk.files.get(path);
  const values = file?.encryptionKey === encryptionKey ? file.values : new Map();
  const writeStore = () => {
    writeFile(path, { encryptionKey, values });
    writeFile(`${path}.crc`, null);
    return values;
  };
  writeStore();
  return {
    getString: key => values.get(key),
    getAllKeys: () => [...values.keys()],
    set: (key, value) => void writeStore().set(key, value),
    remove: key => values.has(key) && writeStore().delete(key),
  };
}

export const disposeBitmap = vi.fn();

export const Images = {
  loadFromRawPixelData: pixelData => ({
    saveToFileAsync: async (path, format) => writeFile(path, { ...pixelData, format }),
    dispose: disposeBitmap,
  }),
};
