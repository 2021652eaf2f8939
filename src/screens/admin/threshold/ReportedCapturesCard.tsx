import { formatScore } from '@lintel/contract';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, PillButton, TONES, Tag, ThemedIcon, ThemedText } from '../../../components';
import { formatDateTime } from '../../../i18n/format';
import {
  MIN_REPORT_COUNT_FOR_SUGGESTION,
  suggestThreshold,
  wouldPrevent,
  type ReportedCapture,
} from '../../../services/threshold';
import type { PreviewProps } from './EvidenceCard';
import { REPORT_MARKERS } from './ScoreHistogram';

const MAX_LISTED_REPORT_COUNT = 10;

/** Memoised, because its parent renders at every step of the slider. */
const ReportedCaptureRow = memo(function ReportedCaptureRow(props: {
  capture: ReportedCapture;
  isPrevented: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { type, matchScore, capturedAt } = props.capture;
  return (
    <ListRow
      title={`${t(`report.types.${type}`)} · ${formatScore(matchScore)}`}
      details={[formatDateTime(capturedAt)]}
      leading={<ThemedIcon {...REPORT_MARKERS[type]} />}
      trailing={
        props.isPrevented ? (
          <Tag {...TONES.success} label={t('threshold.evidence.prevented')} />
        ) : (
          <Tag
            {...TONES.error}
            color="secondaryText"
            label={t('threshold.evidence.notPrevented')}
          />
        )
      }
    />
  );
});

export function ReportedCapturesCard({
  evidence,
  threshold,
  savedThreshold,
  onPreview,
}: PreviewProps & { onPreview: (threshold: number) => void }): ReactElement {
  const { t } = useTranslation();
  const captures = evidence.reportedCaptures;
  const suggestion = useMemo(
    () => suggestThreshold(evidence, savedThreshold),
    [evidence, savedThreshold],
  );
  return (
    <Card title={t('threshold.evidence.reportsTitle')}>
      {captures.length > 0 && (
        <ThemedText variant="label">
          {t('threshold.evidence.preventedSummary', {
            value: formatScore(threshold),
            preventedCount: captures.filter(capture => wouldPrevent(capture, threshold)).length,
            total: captures.length,
          })}
        </ThemedText>
      )}
      <ThemedText color="secondaryText">
        {suggestion === null
          ? t('threshold.evidence.tooFewReports', {
              reportCount: captures.length,
              minimum: MIN_REPORT_COUNT_FOR_SUGGESTION,
            })
          : t('threshold.evidence.suggestion', { value: formatScore(suggestion) })}
      </ThemedText>
      {suggestion !== null && suggestion !== savedThreshold && (
        <PillButton
          label={t('threshold.evidence.preview', { value: formatScore(suggestion) })}
          variant="secondary"
          isCompact
          onPress={() => onPreview(suggestion)}
        />
      )}
      {captures.slice(0, MAX_LISTED_REPORT_COUNT).map(capture => (
        <ReportedCaptureRow
          key={capture.eventId}
          capture={capture}
          isPrevented={wouldPrevent(capture, threshold)}
        />
      ))}
    </Card>
  );
}
