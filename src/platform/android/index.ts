import type { PlatformAdapters } from '..';
import { cameraAdapter } from './camera/camera-adapter';
import { deviceAdapter } from './device';
import { createSoundAdapter } from './sound';
import { imageStore } from './storage/image-store';
import { createKeyValueStores } from './storage/key-value-stores';
import { secretStore } from './storage/secret-store';

export function createAndroidAdapters(): PlatformAdapters {
  return {
    camera: cameraAdapter,
    device: deviceAdapter,
    sound: createSoundAdapter(),
    ...createKeyValueStores(),
    secretStore,
    imageStore,
  };
}
