import { KIOSK_MODEL_NAMES } from '@lintel/vision';
import { beforeEach, expect, test, vi } from 'vitest';
import { createSynchronizable } from './support/native-camera';

const cachedPaths = new Set();
const resolveAssetSource = vi.fn(name => ({ uri: `models_${name}` }));
const copyFileRes = vi.fn(async (_fileName, path) => void cachedPaths.add(path));
const runSync = vi.fn(() => [new ArrayBuffer(4)]);
const loadTensorflowModel = vi.fn(async ({ url }) => {
  const { protocol, pathname } = new URL(url);
  if (protocol === 'file:' && !cachedPaths.has(pathname)) throw new Error(`ENOENT ${pathname}`);
  return { inputs: [{ shape: [1, 2, 2, 3] }], runSync };
});
const createTask = function* (model, inputLength) {
  yield { model, input: new Float32Array(inputLength) };
};
const verifyModel = vi.fn(name => createTask(name, 12));
let loadModels;

for (const name of KIOSK_MODEL_NAMES) vi.doMock(`../../models/${name}.tflite`, () => ({ default: name }));
vi.doMock('@lintel/vision', async importOriginal => ({ ...(await importOriginal()), verifyModel }));
vi.doMock('react-native', () => ({ Image: { resolveAssetSource } }));
vi.doMock('react-native-fast-tflite', () => ({ loadTensorflowModel }));
vi.doMock('react-native-worklets', () => ({ createSynchronizable }));
vi.doMock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFileRes,
  unlink: async path => void cachedPaths.delete(path),
}));

beforeEach(async () => {
  vi.resetAllMocks();
  vi.resetModules();
  ({ loadModels } = await import('../../src/platform/android/camera/load-models'));
});

test('a release loads and verifies each raw resource once, and leaves no file behind', async () => {
  const [models, sameModels] = await Promise.all([loadModels(), loadModels()]);
  expect(sameModels).toBe(models);
  expect(copyFileRes.mock.calls.map(([fileName]) => fileName)).toEqual(
    KIOSK_MODEL_NAMES.map(name => `models_${name}.tflite`),
  );
  expect(verifyModel.mock.calls.flat()).toEqual(KIOSK_MODEL_NAMES);
  expect(runSync).toHaveBeenCalledTimes(KIOSK_MODEL_NAMES.length);
  expect(cachedPaths.size).toBe(0);
});

test('a debug build loads from Metro', async () => {
  resolveAssetSource.mockImplementation(name => ({ uri: `http://localhost:8081/${name}.tflite` }));
  await loadModels();
  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: 'http://localhost:8081/mesh.tflite' }, []);
  expect(copyFileRes).not.toHaveBeenCalled();
});

test('an input of the wrong length never reaches a model, and the next load tries again', async () => {
  verifyModel.mockImplementationOnce(name => createTask(name, 3));
  await expect(loadModels()).rejects.toThrow('detector input must be 48 bytes, got 12');
  expect(runSync).not.toHaveBeenCalled();
  expect(Object.keys((await loadModels()).interpreters)).toEqual(KIOSK_MODEL_NAMES);
});
