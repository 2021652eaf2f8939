import type { CameraAdapter, CameraPermission, Lens } from '../..';
import { StreamCameraView, stopStream } from './StreamCameraView';

export function openWebcam(lens: Lens): Promise<MediaStream> {
  const facingMode = lens === 'front' ? 'user' : 'environment';
  // The nearest native mode: letting the browser rescale each frame costs more than it saves.
  const video = { facingMode, width: 1280, height: 720, frameRate: 30, resizeMode: 'none' };
  return navigator.mediaDevices.getUserMedia({ video });
}

async function requestPermission(): Promise<CameraPermission> {
  if (!isSecureContext) return 'insecure_context';
  try {
    stopStream(await openWebcam('front'));
  } catch (error) {
    // A missing or busy camera is not a refusal; the view reports it.
    if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
  }
  return 'granted';
}

function subscribeToPermission(listener: (permission: CameraPermission) => void): () => void {
  const controller = new AbortController();
  void navigator.permissions.query({ name: 'camera' }).then(status => {
    const reportState = (): void => listener(status.state === 'denied' ? 'denied' : 'granted');
    status.addEventListener('change', reportState, { signal: controller.signal });
  });
  return () => controller.abort();
}

export function createWebCamera(): CameraAdapter {
  return {
    CameraView: props => <StreamCameraView {...props} openStream={openWebcam} />,
    requestPermission,
    subscribeToPermission,
    openPermissionSettings: async () => false,
  };
}
