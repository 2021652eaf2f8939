import type { DeviceAdapter } from '..';
import { subscribeToNetwork } from '../network';

function requestWakeLock(): void {
  // Refused while the page is hidden, which also releases a granted lock.
  navigator.wakeLock?.request().catch(() => undefined);
}

export const webDevice: DeviceAdapter = {
  getMonotonicMs: () => performance.now(),
  getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
  createUuid: () => crypto.randomUUID(),
  async getFreeStorageBytes() {
    const { quota, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
    return quota === undefined ? null : quota - usage;
  },
  keepScreenAwake() {
    requestWakeLock();
    document.addEventListener('visibilitychange', requestWakeLock);
  },
  hideSplashScreen: () => document.getElementById('splash')?.remove(),
  subscribeToNetwork,
  setBacklightDimmed: null,
  autoStart: null,
  screenPinning: null,
  origin: location.origin,
};
