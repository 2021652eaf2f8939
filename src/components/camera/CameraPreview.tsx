import type { FrameAnalysis, PipelineControl, Size, StageDurations } from '@lintel/vision';
import { ThemeProvider } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useKioskSelector, useServices } from '../../hooks';
import type { CameraViewProps } from '../../platform';
import { selectConfig } from '../../redux';
import type { FrameState } from '../../services/capture';
import { DARK_THEME, SPACING } from '../../themes';
import { ThemedText } from '../texts/ThemedText';
import { FaceFrame } from './FaceFrame';
import { getFrameRectangle } from './frame-geometry';

/** A few frames long, which also smooths the detector's jitter. */
const FOLLOW_TIMING = { duration: 100, easing: Easing.linear };

interface CameraPreviewProps extends Omit<CameraViewProps, 'lens' | 'control'> {
  control: Omit<PipelineControl, 'livenessThreshold' | 'viewportAspectRatio'>;
  frameState: FrameState;
}

/** Fills its parent with the centre crop of the configured camera, and draws the face frame on it. */
export function CameraPreview({
  control,
  frameState,
  onAnalysis,
  ...cameraProps
}: CameraPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { CameraView } = useServices().adapters.camera;
  const { lens, livenessThreshold } = useKioskSelector(selectConfig);
  const [viewport, setViewport] = useState<Size | null>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const zoom = useSharedValue(1);
  const rectangle = useSharedValue({ x: 0, y: 0, width: 0, height: 0 });
  const zoomStyle = useAnimatedStyle(() => ({ transform: [{ scale: zoom.get() }] }), [zoom]);
  const fullControl = useMemo(
    () =>
      viewport && {
        ...control,
        livenessThreshold,
        viewportAspectRatio: viewport.width / viewport.height,
      },
    [control, livenessThreshold, viewport],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser gives a covered screen no size.
    if (layout.width > 0 && layout.height > 0) setViewport(layout);
  }

  function handleAnalysis(analysis: FrameAnalysis, durationsMs: StageDurations): void {
    if (!viewport) return;
    const target = getFrameRectangle(analysis.face?.boundingBox, viewport, lens === 'front');
    rectangle.set(hasStarted ? withTiming({ ...target }, FOLLOW_TIMING) : target);
    zoom.set(withTiming(analysis.previewZoom, FOLLOW_TIMING));
    setHasStarted(true);
    onAnalysis(analysis, durationsMs);
  }

  return (
    <ThemeProvider value={DARK_THEME}>
      <View style={[StyleSheet.absoluteFill, styles.preview]} onLayout={handleLayout}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {fullControl && (
            <CameraView
              {...cameraProps}
              lens={lens}
              control={fullControl}
              onAnalysis={handleAnalysis}
            />
          )}
        </Animated.View>
        {hasStarted ? (
          <FaceFrame state={frameState} rectangle={rectangle} />
        ) : (
          <>
            <ActivityIndicator aria-hidden size="large" color={DARK_THEME.colors.primary} />
            <ThemedText>{t('camera.starting')}</ThemedText>
          </>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.medium,
    overflow: 'hidden',
    backgroundColor: DARK_THEME.colors.background,
  },
});
