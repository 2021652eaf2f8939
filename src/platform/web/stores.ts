import type { RgbaImage } from '@lintel/vision';
import { openDB, type IDBPDatabase } from 'idb';
import type { ImageStore, KeyValueStore, PlatformAdapters } from '..';

const SCHEMA_VERSION = 1;
const STORE_NAMES = ['settings', 'records', 'secrets', 'images'] as const;
const JPEG_QUALITY = 0.9;

type StoreName = (typeof STORE_NAMES)[number];
type DatabaseGetter = () => Promise<IDBPDatabase>;
type WebStores = Pick<PlatformAdapters, `${'settings' | 'record' | 'secret' | 'image'}Store`>;

/** Opens the database on first use, and again after it failed to open or was closed. */
function createDatabaseGetter(name: string): DatabaseGetter {
  let connection: Promise<IDBPDatabase> | null = null;
  const forgetConnection = (): void => void (connection = null);
  return () => {
    if (connection) return connection;
    // Without this, a browser that is short of disk space may evict the outbox.
    void navigator.storage?.persist();
    connection = openDB(name, SCHEMA_VERSION, {
      upgrade: database => STORE_NAMES.forEach(storeName => database.createObjectStore(storeName)),
      terminated: forgetConnection,
    });
    connection.catch(forgetConnection);
    return connection;
  };
}

async function putDurably(
  database: IDBPDatabase,
  storeName: StoreName,
  key: string,
  value: unknown,
): Promise<void> {
  const transaction = database.transaction(storeName, 'readwrite', { durability: 'strict' });
  await Promise.all([transaction.store.put(value, key), transaction.done]);
}

function createKeyValueStore(getDatabase: DatabaseGetter, storeName: StoreName): KeyValueStore {
  return {
    getItem: async key => (await (await getDatabase()).get(storeName, key)) ?? null,
    setItem: async (key, value) => putDurably(await getDatabase(), storeName, key, value),
    removeItem: async key => (await getDatabase()).delete(storeName, key),
    async getEntries(keyPrefix) {
      const range = IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
      const { store } = (await getDatabase()).transaction(storeName);
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return keys.map((key, index) => [String(key), values[index]]);
    },
  };
}

async function encodeJpeg({ pixels, width, height }: RgbaImage): Promise<ArrayBuffer> {
  const canvas = new OffscreenCanvas(width, height);
  const imageData = new ImageData(new Uint8ClampedArray(pixels), width, height);
  canvas.getContext('2d', { willReadFrequently: true })?.putImageData(imageData, 0, 0);
  return (await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })).arrayBuffer();
}

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function createImageStore(getDatabase: DatabaseGetter): ImageStore {
  async function getBlob(path: string): Promise<Blob | null> {
    const bytes: ArrayBuffer | undefined = await (await getDatabase()).get('images', path);
    return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
  }
  return {
    async saveImage(eventId, image) {
      const path = `${eventId}.jpg`;
      const bytes = await encodeJpeg(image);
      await putDurably(await getDatabase(), 'images', path, bytes);
      return path;
    },
    getUploadPart: getBlob,
    getDisplayUri: path => getBlob(path).then(blob => blob && readDataUri(blob)),
    deleteImage: async path => (await getDatabase()).delete('images', path),
    listPaths: async () => (await (await getDatabase()).getAllKeys('images')).map(String),
  };
}

/** A browser has no keychain, so its secrets are only as private as its profile. */
export function createWebStores(databaseName: string): WebStores {
  const getDatabase = createDatabaseGetter(databaseName);
  return {
    settingsStore: createKeyValueStore(getDatabase, 'settings'),
    recordStore: createKeyValueStore(getDatabase, 'records'),
    secretStore: createKeyValueStore(getDatabase, 'secrets'),
    imageStore: createImageStore(getDatabase),
  };
}
