import { useEffect, useState } from 'react';
import type { CameraFailure } from '../platform';
import { CameraWatchdog } from '../services/capture';
import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useRuntime';

interface WatchedCamera {
  watchdog: CameraWatchdog;
  /** Use as the camera's `key`, so that a restart remounts it. */
  restartCount: number;
  persistentFailure: CameraFailure | null;
}

export function useCameraWatchdog(isCameraActive: boolean): WatchedCamera {
  const { log } = useServices();
  const isExpectingFrames = useIsAppActive() && isCameraActive;
  const [restartCount, setRestartCount] = useState(0);
  const [persistentFailure, setPersistentFailure] = useState<CameraFailure | null>(null);
  const [watchdog] = useState(
    () =>
      new CameraWatchdog({
        onPersistentFailure: setPersistentFailure,
        onRestart({ source, message }) {
          log('warning', `Restarting the camera after a ${source} failure: ${message}`);
          setRestartCount(count => count + 1);
        },
      }),
  );
  useEffect(() => {
    if (!isExpectingFrames) return;
    watchdog.start();
    return () => watchdog.stop();
  }, [watchdog, isExpectingFrames]);
  return { watchdog, restartCount, persistentFailure };
}
