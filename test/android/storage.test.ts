import { beforeEach, describe, expect, test, vi } from 'vitest';
import * as native from './support/native-storage';

const { disk, fileSystem, keychain, kioskDevice } = native;

vi.doMock('@dr.pogodin/react-native-fs', () => fileSystem);
vi.doMock('react-native-keychain', () => keychain);
vi.doMock('react-native-mmkv', () => ({ createMMKV: native.createMMKV }));
vi.doMock('react-native-nitro-image', () => ({ Images: native.Images }));
vi.doMock('../../src/platform/android/specs/NativeKioskDevice', () => ({ default: kioskDevice }));

const { imageStore } = await import('../../src/platform/android/storage/image-store');
const { createKeyValueStores } = await import('../../src/platform/android/storage/key-value-stores');
const { secretStore } = await import('../../src/platform/android/storage/secret-store');

beforeEach(() => {
  vi.resetAllMocks();
  Object.values(disk).forEach(collection => collection.clear());
});

describe('key-value stores', () => {
  async function storeEventAndRestart() {
    await createKeyValueStores().recordStore.setItem('event:1', 'pending');
    return createKeyValueStores();
  }

  test('a write or removal is synced before it resolves', async () => {
    const { recordStore } = createKeyValueStores();
    await recordStore.setItem('event:1', 'pending');
    expect([...disk.unsyncedPaths]).toEqual([]);
    await recordStore.removeItem('event:1');
    expect([...disk.unsyncedPaths]).toEqual([]);
    expect(await recordStore.getItem('event:1')).toBeNull();
  });

  test('a write that cannot be synced rejects', async () => {
    const { recordStore } = await storeEventAndRestart();
    kioskDevice.syncPaths.mockRejectedValueOnce(new Error('fsync failed: ENOSPC'));
    await expect(recordStore.setItem('event:2', 'pending')).rejects.toThrow('ENOSPC');
  });

  test('concurrent first writes generate one key, and both stores survive a restart', async () => {
    const { settingsStore, recordStore } = createKeyValueStores();
    await Promise.all([settingsStore.setItem('key', 'setting'), recordStore.setItem('key', 'record')]);
    expect(keychain.setGenericPassword).toHaveBeenCalledOnce();
    expect(disk.files.get('/data/files/mmkv/records').encryptionKey).toHaveLength(32);

    const restarted = createKeyValueStores();
    expect(await restarted.settingsStore.getItem('key')).toBe('setting');
    expect(await restarted.recordStore.getItem('key')).toBe('record');
  });

  test('getEntries returns only the keys with the prefix', async () => {
    const { recordStore } = await storeEventAndRestart();
    await recordStore.setItem('embedding:event:1', '[0.1]');
    expect(await recordStore.getEntries('event:')).toEqual([['event:1', 'pending']]);
  });

  test.each([
    ['throws', () => Promise.reject(new Error('E_STORAGE_ACCESS_ERROR')), 'E_STORAGE_ACCESS_ERROR'],
    ['reports no entry', async () => false, 'store "records" exists'],
  ])('a keychain that %s once leaves the outbox intact', async (_, readKeychain, message) => {
    const { settingsStore, recordStore } = await storeEventAndRestart();
    keychain.getGenericPassword.mockImplementationOnce(readKeychain);

    await expect(settingsStore.getItem('config')).rejects.toThrow(message);
    expect(await recordStore.getItem('event:1')).toBe('pending');
    expect(await settingsStore.getItem('config')).toBeNull();
    expect(keychain.setGenericPassword).toHaveBeenCalledOnce();
  });

  test('no store is created with a key that the keychain did not keep', async () => {
    keychain.setGenericPassword.mockResolvedValueOnce(false);
    const { recordStore } = createKeyValueStores();
    await expect(recordStore.setItem('event:1', 'pending')).rejects.toThrow('did not store');
    expect(disk.files.size).toBe(0);
  });
});

describe('secret store', () => {
  test.each(['', 'null', 'mã "số"'])('returns %j as stored', async value => {
    expect(await secretStore.getItem('cameraCode')).toBeNull();
    await secretStore.setItem('cameraCode', value);
    expect([...disk.unsyncedPaths]).toEqual([]);
    expect(await secretStore.getItem('cameraCode')).toBe(value);
  });
});

describe('image store', () => {
  const pixels = Uint8Array.of(0, 1, 2, 3, 4, 0, 0, 5, 6, 7, 8).subarray(1);
  const paddedImage = { width: 1, height: 2, bytesPerRow: 6, pixels };

  test('encodes the rows without their padding and syncs the file', async () => {
    const path = await imageStore.saveImage('event-1', paddedImage);
    const { buffer, ...properties } = disk.files.get(path);
    expect([...new Uint8Array(buffer)]).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
    expect(properties).toEqual({ width: 1, height: 2, pixelFormat: 'RGBA', format: 'jpg' });
    expect([...disk.unsyncedPaths]).toEqual([]);
    expect(native.disposeBitmap).toHaveBeenCalledOnce();
  });

  test('offers an image for upload and display until it is deleted', async () => {
    expect(await imageStore.listPaths()).toEqual([]);
    const path = await imageStore.saveImage('event-1', paddedImage);
    const uri = 'file:///data/files/faces/event-1.jpg';
    expect(await imageStore.listPaths()).toEqual([path]);
    expect(await imageStore.getUploadPart(path)).toEqual({ uri, name: 'face.jpg', type: 'image/jpeg' });
    expect(await imageStore.getDisplayUri(path)).toBe(uri);

    await Promise.all([imageStore.deleteImage(path), imageStore.deleteImage(path)]);
    expect(await imageStore.getUploadPart(path)).toBeNull();
    expect(await imageStore.getDisplayUri(path)).toBeNull();
  });

  test('a deletion that leaves the file rejects', async () => {
    const path = await imageStore.saveImage('event-1', paddedImage);
    fileSystem.unlink.mockRejectedValueOnce(new Error('EIO'));
    await expect(imageStore.deleteImage(path)).rejects.toThrow('EIO');
  });
});
