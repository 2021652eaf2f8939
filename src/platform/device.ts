export interface AutoStartStatus {
  hasHomeRole: boolean;
  canDrawOverlays: boolean;
  /** False before Android 10, where a boot receiver can open the app with neither. */
  isPermissionRequired: boolean;
}

export interface AutoStartAdapter {
  setEnabled(isEnabled: boolean): Promise<void>;
  getStatus(): Promise<AutoStartStatus>;
  openHomeSettings(): Promise<void>;
  openOverlaySettings(): Promise<void>;
}

export interface ScreenPinningAdapter {
  isPinned(): Promise<boolean>;
  setPinned(isPinned: boolean): Promise<void>;
}

export interface DeviceAdapter {
  /** Milliseconds from an arbitrary origin. Unaffected by changes to the device's date and time. */
  getMonotonicMs(): number;
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
  /** A version 4 UUID from secure random bytes. */
  createUuid(): string;
  /** Null when the platform does not tell. */
  getFreeStorageBytes(): Promise<number | null>;
  keepScreenAwake(): void;
  hideSplashScreen(): void;
  /** Calls `listener` when the device's network changes. Returns the unsubscribe function. */
  subscribeToNetwork(listener: () => void): () => void;
  /** The members below are null on a platform that lacks the feature. */
  setBacklightDimmed: ((isDimmed: boolean) => void) | null;
  autoStart: AutoStartAdapter | null;
  screenPinning: ScreenPinningAdapter | null;
  /** The origin that served the app, which Setup suggests as the server address. */
  origin: string | null;
}

export type SoundName = 'check_in' | 'check_out' | 'notice' | 'failure';

export interface SoundAdapter {
  /** Never throws: a kiosk with no speaker still records attendance. */
  playSound(name: SoundName): void;
}
