import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { createSynchronizable } from 'react-native-worklets';
import type { CameraViewProps } from '../../camera';
import KioskDevice from '../specs/NativeKioskDevice';
import { createFailure, createFrameProcessor, type FrameProcessor } from './frame-processor';
import { loadModels } from './load-models';

/** Undefined until the models are verified, then one worklet for as long as the view is mounted. */
export function useFrameProcessor(props: CameraViewProps): FrameProcessor | undefined {
  const { lens, control, minFrameIntervalMs } = props;
  const optics = useMemo(() => KioskDevice.getCameraOptics(lens === 'front'), [lens]);
  const [settings] = useState(() => createSynchronizable({ control, minFrameIntervalMs, optics }));
  const [frameProcessor, setFrameProcessor] = useState<FrameProcessor>();
  const reportAnalysis = useEffectEvent(props.onAnalysis);
  const reportFailure = useEffectEvent(props.onFailure);

  useEffect(() => {
    settings.setBlocking({ control, minFrameIntervalMs, optics });
  }, [settings, control, minFrameIntervalMs, optics]);

  useEffect(() => {
    // A frame can finish after unmounting; its track ids mean nothing to the next mount.
    let isMounted = true;
    const onAnalysis: CameraViewProps['onAnalysis'] = (analysis, durationsMs) => {
      if (isMounted) reportAnalysis(analysis, durationsMs);
    };
    const onFailure: CameraViewProps['onFailure'] = (failure) => {
      if (isMounted) reportFailure(failure);
    };
    loadModels().then(
      (models) => {
        setFrameProcessor(() => createFrameProcessor({ models, settings, onAnalysis, onFailure }));
      },
      (error: unknown) => onFailure(createFailure('models', error)),
    );
    return () => {
      isMounted = false;
    };
  }, [settings]);

  return frameProcessor;
}
