import { randomBytes, randomUUID } from 'node:crypto';
import { sleep } from '../../../src/services/time';

/** A tablet's disk. Each `powerOn` gives new adapters, and leaves the previous ones without power. */
export function createMemoryDevice() {
  const disk = { settings: new Map(), records: new Map(), secrets: new Map(), images: new Map() };
  const device = { disk, isDiskFull: false, writeDelayMs: 0, bootCount: 0, powerOn };

  function powerOn() {
    const bootIndex = ++device.bootCount;
    const bootMs = performance.now();

    async function write(applyChange, needsSpace = true) {
      if (device.writeDelayMs > 0) await sleep(device.writeDelayMs);
      if (bootIndex !== device.bootCount) await new Promise(() => undefined);
      if (needsSpace && device.isDiskFull) throw new Error('ENOSPC');
      applyChange();
    }

    const createStore = map => ({
      getItem: async key => map.get(key) ?? null,
      getEntries: async prefix => [...map].filter(([key]) => key.startsWith(prefix)).reverse(),
      setItem: (key, value) => write(() => map.set(key, value)),
      removeItem: key => write(() => map.delete(key), false),
    });

    return {
      settingsStore: createStore(disk.settings),
      recordStore: createStore(disk.records),
      secretStore: createStore(disk.secrets),
      imageStore: {
        saveImage: (id, image) => write(() => disk.images.set(id, image)).then(() => id),
        getUploadPart: async path => (disk.images.has(path) ? { uri: path } : null),
        deleteImage: path => write(() => disk.images.delete(path), false),
        listPaths: async () => [...disk.images.keys()],
      },
      device: {
        getMonotonicMs: () => performance.now() - bootMs,
        getRandomBytes: randomBytes,
        createUuid: randomUUID,
        subscribeToNetwork: listener => void (device.changeNetwork = listener),
        autoStart: { setEnabled: async isEnabled => void (device.isAutoStartEnabled = isEnabled) },
      },
    };
  }

  return device;
}
