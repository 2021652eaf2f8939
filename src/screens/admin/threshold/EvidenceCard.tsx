import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ThemedText } from '../../../components';
import { countRefusedCaptures, type Evidence } from '../../../services/threshold';
import { ScoreHistogram } from './ScoreHistogram';

export interface PreviewProps {
  evidence: Evidence;
  threshold: number;
  savedThreshold: number;
}

export function EvidenceCard({ evidence, threshold, savedThreshold }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const count = evidence.captureCount;
  const refusedCount = countRefusedCaptures(evidence, threshold);
  const changedCount = Math.abs(refusedCount - countRefusedCaptures(evidence, savedThreshold));
  const change = threshold > savedThreshold ? 'moreRefused' : 'moreAccepted';
  return (
    <Card title={t('threshold.evidence.title')}>
      {count === 0 ? (
        <ThemedText color="secondaryText">{t('threshold.evidence.empty')}</ThemedText>
      ) : (
        <>
          <ScoreHistogram evidence={evidence} threshold={threshold} />
          <ThemedText testID="threshold-preview" variant="label">
            {threshold === savedThreshold
              ? t('threshold.evidence.unchanged', { count, value: refusedCount })
              : t(`threshold.evidence.${change}`, { count, value: changedCount })}
          </ThemedText>
        </>
      )}
    </Card>
  );
}
