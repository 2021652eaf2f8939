import type { CameraAdapter } from './camera';
import type { DeviceAdapter, SoundAdapter } from './device';
import type { ImageStore, KeyValueStore, SecretStore } from './storage';

export type * from './camera';
export type * from './device';
export type * from './storage';

/** Everything that differs between Android and the browser. An entry point builds it. */
export interface PlatformAdapters {
  camera: CameraAdapter;
  device: DeviceAdapter;
  sound: SoundAdapter;
  /** Configuration and logs. */
  settingsStore: KeyValueStore;
  /** The outbox, one key per record. */
  recordStore: KeyValueStore;
  /** PIN hash, PIN lock and camera code. */
  secretStore: SecretStore;
  imageStore: ImageStore;
}
