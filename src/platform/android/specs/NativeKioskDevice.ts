import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type CameraOptics = {
  focalLengthMm: number;
  sensorWidthMm: number;
  sensorHeightMm: number;
};

/** Input to React Native's codegen, which requires this name and resolves no imported types. */
export interface Spec extends TurboModule {
  /** Milliseconds since boot, including deep sleep. */
  getMonotonicMs(): number;
  getRandomBytes(byteCount: number): number[];
  /** Null when the device has no such lens or does not describe it. */
  getCameraOptics(isFrontLens: boolean): CameraOptics | null;
  /** Calls fsync on each file or directory, in order. */
  syncPaths(paths: string[]): Promise<void>;
  setBacklightDimmed(isDimmed: boolean): void;
  setAutoStartEnabled(isEnabled: boolean): Promise<void>;
  getAutoStartStatus(): {
    hasHomeRole: boolean;
    canDrawOverlays: boolean;
    isPermissionRequired: boolean;
  };
  /** Ends screen pinning first, as does `openOverlaySettings`. */
  openHomeSettings(): Promise<void>;
  openOverlaySettings(): Promise<void>;
  isScreenPinned(): boolean;
  /** With true, resolves before the user has answered Android's confirmation. */
  setScreenPinned(isPinned: boolean): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KioskDevice');
