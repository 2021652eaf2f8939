import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components';
import { useKioskSelector } from '../../../hooks';
import { selectConfig } from '../../../redux';
import { LIVENESS_PRESETS } from '../../../services/threshold';
import { ThresholdEditor } from './ThresholdEditor';

export function LivenessThresholdScreen(): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useState(useKioskSelector(selectConfig).livenessThreshold);
  return (
    <ThresholdEditor
      name="livenessThreshold"
      presets={LIVENESS_PRESETS}
      value={value}
      onChange={setValue}
      risk={value < LIVENESS_PRESETS.recommended ? t('threshold.livenessConfirm') : undefined}
      explanation={<Callout tone="info" message={t('threshold.livenessExplanation')} />}
    />
  );
}
