import type { PlatformAdapters } from '..';
import { createWebCamera } from './camera';
import { webDevice } from './device';
import { webSound } from './sound';
import { createWebStores } from './stores';

export function createWebAdapters(databaseName: string): PlatformAdapters {
  return {
    ...createWebStores(databaseName),
    camera: createWebCamera(),
    device: webDevice,
    sound: webSound,
  };
}
