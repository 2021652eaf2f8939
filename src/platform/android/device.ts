import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { activateKeepAwake } from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';
import uuid from 'react-native-uuid';
import type { DeviceAdapter } from '../device';
import { subscribeToNetwork } from '../network';
import KioskDevice from './specs/NativeKioskDevice';

export const deviceAdapter: DeviceAdapter = {
  getMonotonicMs: () => KioskDevice.getMonotonicMs(),
  getRandomBytes: (byteCount) => Uint8Array.from(KioskDevice.getRandomBytes(byteCount)),
  // The library's own generator is Math.random.
  createUuid: () => uuid.v4({ random: KioskDevice.getRandomBytes(16) }),
  getFreeStorageBytes: async () => (await getFSInfo()).freeSpace,
  keepScreenAwake: activateKeepAwake,
  hideSplashScreen: () => void BootSplash.hide({ fade: true }),
  subscribeToNetwork,
  setBacklightDimmed: (isDimmed) => KioskDevice.setBacklightDimmed(isDimmed),
  autoStart: {
    setEnabled: (isEnabled) => KioskDevice.setAutoStartEnabled(isEnabled),
    getStatus: async () => KioskDevice.getAutoStartStatus(),
    openHomeSettings: () => KioskDevice.openHomeSettings(),
    openOverlaySettings: () => KioskDevice.openOverlaySettings(),
  },
  screenPinning: {
    isPinned: async () => KioskDevice.isScreenPinned(),
    setPinned: (isPinned) => KioskDevice.setScreenPinned(isPinned),
  },
  origin: null,
};
