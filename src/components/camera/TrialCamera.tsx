import type { FrameAnalysis, StageDurations } from '@lintel/vision';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CameraFailure } from '../../platform';
import { getStatusFeedback, type FrameState, type Prompt } from '../../services/capture';
import { SECOND_MS } from '../../services/time';
import { RADIUS } from '../../themes';
import { Callout } from '../feedback/Callout';
import { ThemedText } from '../texts/ThemedText';
import { CameraPreview } from './CameraPreview';

const REPEAT_DELAY_MS = 2 * SECOND_MS;
const OUTCOME_FRAME_STATES = { live: 'accepted', fake: 'rejected' } as const;

interface TrialCameraProps {
  onAnalysis: (analysis: FrameAnalysis, durationsMs: StageDurations) => void;
}

/** A small preview that checks the face in view again and again, and records nothing. */
export function TrialCamera({ onAnalysis }: TrialCameraProps): ReactElement {
  const { t } = useTranslation();
  const [sequence, setSequence] = useState(1);
  const [outcomeKind, setOutcomeKind] = useState<'live' | 'fake' | null>(null);
  const [frameState, setFrameState] = useState<FrameState>('searching');
  const [prompt, setPrompt] = useState<Prompt>('look_at_screen');
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const control = useMemo(
    () => ({ sequence, isCaptureEnabled: true, excludedTrackIds: [] }),
    [sequence],
  );

  useEffect(() => {
    if (!outcomeKind) return;
    const timer = setTimeout(() => {
      setOutcomeKind(null);
      setSequence(previous => previous + 1);
    }, REPEAT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [outcomeKind]);

  function handleAnalysis(analysis: FrameAnalysis, durationsMs: StageDurations): void {
    const feedback = analysis.face && getStatusFeedback(analysis.face.status);
    setFrameState(feedback?.frameState ?? 'searching');
    setPrompt(feedback?.prompt ?? 'look_at_screen');
    if (analysis.outcome) setOutcomeKind(analysis.outcome.kind);
    onAnalysis(analysis, durationsMs);
  }

  if (failure) {
    return (
      <Callout
        tone="error"
        message={t(`camera.cause.${failure.source}`)}
        detail={failure.message}
      />
    );
  }
  return (
    <>
      <View style={styles.viewport}>
        <CameraPreview
          isActive
          control={control}
          frameState={outcomeKind ? OUTCOME_FRAME_STATES[outcomeKind] : frameState}
          minFrameIntervalMs={0}
          onAnalysis={handleAnalysis}
          onFailure={setFailure}
        />
      </View>
      <ThemedText variant="heading" isCentered aria-live="polite">
        {t(outcomeKind ? `result.${outcomeKind}` : `prompt.${prompt}`)}
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { aspectRatio: 4 / 3, borderRadius: RADIUS.input, overflow: 'hidden' },
});
