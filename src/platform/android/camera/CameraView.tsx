import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useFrameOutput } from 'react-native-vision-camera';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import type { CameraViewProps } from '../../camera';
import { createFailure } from './frame-processor';
import { useCameraOwnership } from './use-camera-ownership';
import { useFrameProcessor } from './use-frame-processor';

/**
 * CameraX previews at 4:3, and the frames must show the same field. For this target VisionCamera
 * ranks even 640×480 above every 16:9 size; for 1280×960 it would rank 1280×720 higher.
 */
const TARGET_RESOLUTION = { width: 1024, height: 768 };

export function CameraView(props: CameraViewProps): ReactNode {
  const { lens, isActive, onFailure } = props;
  const isAppActive = useIsAppActive();
  const isOwner = useCameraOwnership(isActive);
  // The output holds the pipeline state, so it is created here, where it outlives `<Camera>`.
  const frameOutput = useFrameOutput({
    targetResolution: TARGET_RESOLUTION,
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    onFrame: useFrameProcessor(props),
  });
  const outputs = useMemo(() => [frameOutput], [frameOutput]);
  const handleError = useCallback(
    (error: Error) => onFailure(createFailure('camera', error)),
    [onFailure],
  );

  if (!isOwner) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={lens}
      isActive={isActive && isAppActive}
      outputs={outputs}
      orientationSource="interface"
      resizeMode="cover"
      // A TextureView. The default SurfaceView ignores the transforms and clipping of its parents.
      implementationMode="compatible"
      onError={handleError}
    />
  );
}
