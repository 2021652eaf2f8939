import { formatScore, listThresholds } from '@lintel/contract';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components';
import { MIN_TOUCH_SIZE, usePalette } from '../../../themes';

/** The slider moves over indices, which are exact where steps of 0.005 are not. */
const THRESHOLDS = listThresholds();
const MAX_INDEX = THRESHOLDS.length - 1;
/** From the slider's edge to the centre of its thumb at the lowest value. */
const TRACK_INSET = Platform.select({ android: 16, default: 10 });
const MARK_WIDTH = 4;

interface ThresholdSliderProps {
  label: string;
  value: number;
  recommendedValue: number;
  onChange: (value: number) => void;
}

export function ThresholdSlider({
  label,
  value,
  recommendedValue,
  onChange,
}: ThresholdSliderProps): ReactElement {
  const { t } = useTranslation();
  const { accent, inputBorder, text } = usePalette();
  const index = THRESHOLDS.indexOf(value);
  const markPercent = (100 * THRESHOLDS.indexOf(recommendedValue)) / MAX_INDEX;
  return (
    <View>
      <View style={styles.track}>
        <View style={[styles.mark, { left: `${markPercent}%`, backgroundColor: text }]} />
      </View>
      <Slider
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={MAX_INDEX}
        aria-valuenow={index}
        aria-valuetext={formatScore(value)}
        minimumValue={0}
        maximumValue={MAX_INDEX}
        step={1}
        value={index}
        onValueChange={newIndex => onChange(THRESHOLDS[Math.round(newIndex)])}
        minimumTrackTintColor={accent}
        maximumTrackTintColor={inputBorder}
        thumbTintColor={accent}
        style={styles.slider}
      />
      <View style={styles.ends}>
        <ThemedText variant="caption" color="secondaryText">
          {t('threshold.lowEnd')}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          {t('threshold.highEnd')}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  track: { position: 'absolute', left: TRACK_INSET, right: TRACK_INSET },
  mark: {
    width: MARK_WIDTH,
    height: MIN_TOUCH_SIZE - 8,
    marginTop: 4,
    marginLeft: -MARK_WIDTH / 2,
    borderRadius: MARK_WIDTH / 2,
  },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
});
