import {
  MAX_THRESHOLD,
  MIN_THRESHOLD,
  THRESHOLD_STEP,
  formatScore,
  snapThreshold,
} from '@lintel/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, PillButton, SegmentedControl, ThemedText } from '../../../components';
import type { ThresholdPresets } from '../../../services/threshold';
import { ThresholdSlider } from './ThresholdSlider';

const PRESET_NAMES = ['relaxed', 'recommended', 'strict'] as const;

interface ThresholdControlProps {
  label: string;
  value: number;
  savedValue: number;
  presets: ThresholdPresets;
  onChange: (value: number) => void;
}

/** Memoised, because most steps of the slider select no other preset. */
const PresetPicker = memo(function PresetPicker({
  selectedName,
  presets,
  onChange,
}: Pick<ThresholdControlProps, 'presets' | 'onChange'> & {
  selectedName: keyof ThresholdPresets | undefined;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('threshold.presets.label')}
      options={PRESET_NAMES}
      getOptionLabel={name => `${t(`threshold.presets.${name}`)}\n${formatScore(presets[name])}`}
      value={selectedName}
      onChange={name => onChange(presets[name])}
    />
  );
});

export function ThresholdControl({
  label,
  value,
  savedValue,
  presets,
  onChange,
}: ThresholdControlProps): ReactElement {
  const { t } = useTranslation();
  const isSaved = value === savedValue;
  return (
    <Card>
      <View style={styles.stepper}>
        <PillButton
          label={t('threshold.decrease')}
          icon={Minus}
          variant="secondary"
          isLabelHidden
          isDisabled={value === MIN_THRESHOLD}
          onPress={() => onChange(snapThreshold(value - THRESHOLD_STEP))}
        />
        <View aria-live="polite" style={styles.value}>
          <ThemedText testID="threshold-value" variant="name" isCentered>
            {formatScore(value)}
          </ThemedText>
          <ThemedText variant="caption" color={isSaved ? 'secondaryText' : 'warning'} isCentered>
            {isSaved
              ? t('threshold.saved')
              : t('threshold.unsaved', { value: formatScore(savedValue) })}
          </ThemedText>
        </View>
        <PillButton
          label={t('threshold.increase')}
          icon={Plus}
          variant="secondary"
          isLabelHidden
          isDisabled={value === MAX_THRESHOLD}
          onPress={() => onChange(snapThreshold(value + THRESHOLD_STEP))}
        />
      </View>
      <ThresholdSlider
        label={label}
        value={value}
        recommendedValue={presets.recommended}
        onChange={onChange}
      />
      <PresetPicker
        selectedName={PRESET_NAMES.find(name => presets[name] === value)}
        presets={presets}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
