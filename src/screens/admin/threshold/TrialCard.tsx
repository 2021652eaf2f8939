import { formatScore, meetsThreshold } from '@lintel/contract';
import { EMBEDDING_MODEL_ID, type FrameAnalysis } from '@lintel/vision';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Card, Columns, LinkRow, PillButton, TrialCamera } from '../../../components';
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

  if (!isRunning) {
    return (
      <LinkRow
        icon={ScanFace}
        title={t('threshold.trial.title')}
        summary={t('threshold.trial.intro')}
        onPress={() => setIsRunning(true)}
      />
    );
  }
  return (
    <Card title={t('threshold.trial.title')}>
      <Columns>
        <TrialCamera onAnalysis={scoreCapture} />
        <>
          {typeof score === 'number' ? (
            <Callout
              tone={isMatch ? 'success' : 'warning'}
              message={t(isMatch ? 'threshold.trial.accepted' : 'threshold.trial.refused', {
                score: formatScore(score),
                value,
              })}
            />
          ) : (
            <Callout
              tone={score ? 'error' : 'info'}
              message={t(`threshold.trial.${score ?? 'intro'}`)}
            />
          )}
          <PillButton
            label={t('threshold.trial.stop')}
            variant="secondary"
            onPress={() => setIsRunning(false)}
          />
        </>
      </Columns>
    </Card>
  );
}
