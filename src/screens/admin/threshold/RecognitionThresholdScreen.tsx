import { MATCH_CAPABILITY, SCORE_SCALE_CAPABILITY } from '@lintel/contract';
import { getErrorRates } from '@lintel/vision';
import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKioskSelector, useOutboxRecords } from '../../../hooks';
import { selectConfig } from '../../../redux';
import { RECOGNITION_PRESETS, collectEvidence } from '../../../services/threshold';
import { ErrorRatesCard, formatFrequency } from './ErrorRatesCard';
import { EvidenceCard } from './EvidenceCard';
import { ReportedCapturesCard } from './ReportedCapturesCard';
import { ThresholdEditor } from './ThresholdEditor';
import { TrialCard } from './TrialCard';

function useCapability(capability: string): boolean {
  return useKioskSelector(state => state.delivery.capabilities.includes(capability));
}

function describeRisk(t: TFunction, threshold: number, isScaleKnown: boolean): string | undefined {
  if (threshold >= RECOGNITION_PRESETS.recommended) return undefined;
  if (!isScaleKnown) return t('threshold.confirmUnmeasured');
  const { acceptedImpostorCount, impostorCount } = getErrorRates(threshold);
  const frequency = formatFrequency(t, acceptedImpostorCount, impostorCount);
  return t('threshold.confirmMeasured', { frequency });
}

export function RecognitionThresholdScreen(): ReactElement {
  const { t } = useTranslation();
  const savedThreshold = useKioskSelector(selectConfig).recognitionThreshold;
  const [threshold, setThreshold] = useState(savedThreshold);
  const isScaleKnown = useCapability(SCORE_SCALE_CAPABILITY);
  const canMatch = useCapability(MATCH_CAPABILITY);
  const records = useOutboxRecords();
  const evidence = useMemo(() => collectEvidence(records), [records]);
  const preview = { evidence, threshold, savedThreshold };
  return (
    <ThresholdEditor
      name="recognitionThreshold"
      presets={RECOGNITION_PRESETS}
      value={threshold}
      onChange={setThreshold}
      risk={describeRisk(t, threshold, isScaleKnown)}
      explanation={<ErrorRatesCard threshold={threshold} isScaleKnown={isScaleKnown} />}
    >
      {canMatch && <TrialCard threshold={threshold} />}
      <EvidenceCard {...preview} />
      <ReportedCapturesCard {...preview} onPreview={setThreshold} />
    </ThresholdEditor>
  );
}
