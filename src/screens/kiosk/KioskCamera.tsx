import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout, CameraPreview, FullScreenMessage } from '../../components';
import {
  useCameraWatchdog,
  useCaptureState,
  useKioskDispatch,
  useKioskSelector,
  useSendCaptureEvent,
  useServices,
} from '../../hooks';
import { handleFrameAnalysis, selectPipelineControl } from '../../redux';
import { getFrameState, isCameraActive, isDimmed } from '../../services/capture';
import { usePalette } from '../../themes';

/** Leaves time to analyse a frame and still wake within 300 ms. */
const DIMMED_FRAME_INTERVAL_MS = 150;

/** Connects the camera to the capture rules, dims it when unused and restarts it when it stalls. */
export function KioskCamera(): ReactElement {
  const { t } = useTranslation();
  const { scrim } = usePalette();
  const { setBacklightDimmed } = useServices().adapters.device;
  const dispatch = useKioskDispatch();
  const sendEvent = useSendCaptureEvent();
  const control = useKioskSelector(selectPipelineControl);
  const frameState = useCaptureState(getFrameState);
  const isActive = useCaptureState(isCameraActive);
  const isPreviewDimmed = useCaptureState(isDimmed);
  const { watchdog, restartCount, persistentFailure } = useCameraWatchdog(isActive);

  useEffect(() => () => sendEvent({ type: 'pipeline_stopped' }), [sendEvent, restartCount]);

  useEffect(() => {
    if (!isPreviewDimmed) return;
    setBacklightDimmed?.(true);
    return () => setBacklightDimmed?.(false);
  }, [isPreviewDimmed, setBacklightDimmed]);

  return (
    <>
      <CameraPreview
        key={restartCount}
        isActive={isActive}
        control={control}
        frameState={frameState}
        minFrameIntervalMs={isPreviewDimmed ? DIMMED_FRAME_INTERVAL_MS : 0}
        onAnalysis={analysis => {
          watchdog.reportFrame();
          dispatch(handleFrameAnalysis(analysis));
        }}
        onFailure={failure => watchdog.reportFailure(failure)}
      />
      {isPreviewDimmed && (
        <View testID="dimmer" style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]} />
      )}
      {persistentFailure && (
        <FullScreenMessage
          icon={CameraOff}
          title={t('camera.failedTitle')}
          message={t('camera.failedMessage')}
        >
          <Callout
            tone="info"
            message={t(`camera.cause.${persistentFailure.source}`)}
            detail={persistentFailure.message}
          />
        </FullScreenMessage>
      )}
    </>
  );
}
