import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedIcon, ThemedText } from '../../../components';
import { useCaptureState, useKioskScale } from '../../../hooks';
import { RADIUS, SPACING, usePalette } from '../../../themes';
import { presentResult } from './present-result';
import { useAnnouncement } from './useAnnouncement';

const MAX_WIDTH = 860;
/** Latin characters that fit on one line at full size. */
const FULL_SIZE_NAME_LENGTH = 19;
const MIN_NAME_SCALE = 0.45;
const WIDE_CHARACTER_PATTERN = /[\u2E80-\uD7A3\uFF00-\uFF60]/g;

function getNameScale(name: string): number {
  const length = name.length + (name.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
  return Math.max(MIN_NAME_SCALE, Math.min(1, FULL_SIZE_NAME_LENGTH / length));
}

export function ResultOverlay(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const scale = useKioskScale();
  const result = useCaptureState(state => state.overlay?.result ?? null);
  const presentation = result && presentResult(t, result);
  useAnnouncement(result, presentation);
  if (!presentation) return null;
  const { icon, color, title, name, detail, specialLabel } = presentation;
  return (
    <View
      key={result.id}
      testID="result"
      role="alert"
      style={[styles.card, { backgroundColor: palette.surface }]}
    >
      <View style={[styles.band, { backgroundColor: palette[color] }]}>
        <ThemedIcon icon={icon} color="background" size={48 * scale} />
        <ThemedText variant="prompt" color="background" scale={0.85 * scale}>
          {title}
        </ThemedText>
      </View>
      <View style={styles.body}>
        {name !== undefined && (
          <ThemedText
            variant="name"
            scale={scale * getNameScale(name)}
            numberOfLines={3}
            isCentered
          >
            {name}
          </ThemedText>
        )}
        {detail !== undefined && (
          <ThemedText variant="lead" scale={1.15 * scale} numberOfLines={4} isCentered>
            {detail}
          </ThemedText>
        )}
      </View>
      {specialLabel !== undefined && (
        <View style={[styles.band, { backgroundColor: palette.special }]}>
          <ThemedText variant="title" color="onSpecial" scale={scale}>
            {specialLabel}
          </ThemedText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: MAX_WIDTH, borderRadius: RADIUS.card, overflow: 'hidden' },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.medium,
    padding: SPACING.small,
  },
  body: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium },
});
