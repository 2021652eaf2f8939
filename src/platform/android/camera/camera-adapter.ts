import { AppState, Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { CameraAdapter, CameraPermission } from '../../camera';
import { CameraView } from './CameraView';

function getPermission(): CameraPermission {
  return VisionCamera.cameraPermissionStatus === 'authorized' ? 'granted' : 'denied';
}

/** An activity keeps one permission listener, so a second prompt would leave the first unsettled. */
let pendingPrompt: Promise<boolean> | null = null;

export const cameraAdapter: CameraAdapter = {
  CameraView,

  async requestPermission() {
    if (VisionCamera.cameraPermissionStatus === 'not-determined') {
      pendingPrompt ??= VisionCamera.requestCameraPermission().finally(() => {
        pendingPrompt = null;
      });
    }
    await pendingPrompt;
    return getPermission();
  },

  subscribeToPermission(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener(getPermission());
    });
    return () => subscription.remove();
  },

  async openPermissionSettings() {
    await Linking.openSettings();
    return true;
  },
};
