import { useEffect, useState } from 'react';
import type { CameraPermission } from '../platform';
import { useServices } from './useRuntime';

/** Asks once, then follows the system's setting. Null until the user has answered. */
export function useCameraPermission(): CameraPermission | null {
  const { camera } = useServices().adapters;
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  useEffect(() => {
    camera.requestPermission().then(setPermission, () => setPermission('denied'));
    return camera.subscribeToPermission(setPermission);
  }, [camera]);
  return permission;
}
