// Stand-ins for React Native and the native libraries that the camera adapter calls.
import { useEffect, useState } from 'react';
import { vi } from 'vitest';

const appStateListeners = new Set();

export const reactNative = {
  AppState: {
    currentState: 'active',
    addEventListener: (_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    },
  },
  StyleSheet: {},
};

export function setAppState(appState) {
  reactNative.AppState.currentState = appState;
  appStateListeners.forEach(listener => listener(appState));
}

/** CameraX's process-wide provider: configuring or closing any session unbinds all the others. */
export const cameraProvider = { session: null, bindCount: 0 };

export const visionCamera = {
  VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: vi.fn() },

  useFrameOutput({ onFrame }) {
    const [output] = useState({});
    return Object.assign(output, { onFrame });
  },

  Camera(props) {
    const [session] = useState({});
    Object.assign(session, props);
    useEffect(() => {
      cameraProvider.session = session;
      cameraProvider.bindCount++;
      return () => void (cameraProvider.session = null);
    }, [props.device, ...props.outputs]);
    return null;
  },
};

export function createSynchronizable(value) {
  return {
    getBlocking: () => value,
    setBlocking: newValue => void (value = newValue),
    lock: vi.fn(),
    unlock: vi.fn(),
  };
}

/** Like the camera, overwrites the pixels once the frame is disposed. */
export function createFrame({ width, height, bytesPerRow, pixels }) {
  const buffer = Uint8Array.from(pixels);
  return {
    width,
    height,
    getPlanes: () => [{ width: bytesPerRow / 4, bytesPerRow, getPixelBuffer: () => buffer.buffer }],
    dispose: vi.fn(() => void buffer.fill(0)),
  };
}
