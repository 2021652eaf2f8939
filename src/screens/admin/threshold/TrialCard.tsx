import { formatScore, meetsThreshold } from '@lintel/contract';
import { EMBEDDING_MODEL_ID, type FrameAnalysis } from '@lintel/vision';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Card, PillButton, ThemedText, TrialCamera } from '../../../components';
import { useServices } from '../../../hooks';

export function TrialCard({ threshold }: { threshold: number }): ReactElement {
  const { t } = useTranslation();
  const { connection } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [score, setScore] = useState<number | 'failed'>();
  const value = formatScore(threshold);
  const isMatch = typeof score === 'number' && meetsThreshold(score, threshold);

  function scoreCapture({ outcome }: FrameAnalysis): void {
    if (outcome?.kind !== 'live') return;
    connection
      .getApi()
      .matchFace({ embedding: outcome.embedding, embeddingModel: EMBEDDING_MODEL_ID })
      .then(
        reply => setScore(reply.matchScore),
        () => setScore('failed'),
      );
  }

  return (
    <Card title={t('threshold.trial.title')}>
      <ThemedText color="secondaryText">{t('threshold.trial.intro', { value })}</ThemedText>
      {typeof score === 'number' && (
        <Callout
          tone={isMatch ? 'success' : 'warning'}
          message={t(isMatch ? 'threshold.trial.accepted' : 'threshold.trial.refused', {
            score: formatScore(score),
            value,
          })}
        />
      )}
      <Callout tone="error" message={score === 'failed' && t('threshold.trial.failed')} />
      {isRunning && <TrialCamera onAnalysis={scoreCapture} />}
      <PillButton
        label={t(isRunning ? 'threshold.trial.stop' : 'threshold.trial.start')}
        icon={isRunning ? undefined : ScanFace}
        variant="secondary"
        onPress={() => setIsRunning(!isRunning)}
      />
    </Card>
  );
}
