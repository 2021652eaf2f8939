import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton, ThemedIcon, ThemedText } from '../../components';
import { useCaptureState, useKioskScale, useSendCaptureEvent } from '../../hooks';
import { SECOND_MS } from '../../services/time';
import { RADIUS, SPACING, usePalette } from '../../themes';

function useSecondsUntil(timeMs = 0): number {
  return useCaptureState(state => Math.max(0, Math.ceil((timeMs - state.nowMs) / SECOND_MS)));
}

export function SpecialBanner(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const scale = useKioskScale();
  const sendEvent = useSendCaptureEvent();
  const special = useCaptureState(state => state.special);
  const secondsUntilStart = useSecondsUntil(special?.startsAtMs);
  const secondsUntilExpiry = useSecondsUntil(special?.expiresAtMs);
  if (!special) return null;
  return (
    <View testID="special-banner" style={[styles.banner, { backgroundColor: palette.special }]}>
      <View style={[styles.group, styles.summary]}>
        <ThemedIcon icon={CalendarClock} color="onSpecial" size={44 * scale} />
        <View role="alert" aria-live="polite" style={styles.text}>
          <ThemedText variant="title" color="onSpecial">
            {t('result.special', { reason: t(`special.reasons.${special.reason}`) })}
          </ThemedText>
          <ThemedText color="onSpecial">
            {secondsUntilStart > 0
              ? t('special.startsIn', { seconds: secondsUntilStart })
              : t('special.appliesToNext')}
          </ThemedText>
        </View>
        <ThemedText variant="prompt" color="onSpecial" scale={0.85 * scale}>
          {t('special.secondsLeft', { seconds: secondsUntilExpiry })}
        </ThemedText>
      </View>
      <View style={styles.group}>
        <PillButton
          label={t('special.edit')}
          variant="secondary"
          isCompact
          onPress={() => sendEvent({ type: 'sheet_opened', sheet: 'special' })}
        />
        <PillButton
          label={t('common.cancel')}
          variant="secondary"
          isCompact
          onPress={() => sendEvent({ type: 'special_cancelled' })}
        />
      </View>
    </View>
  );
}

/** Edges the whole screen while special timekeeping is armed. */
export function SpecialBorder(): ReactElement | null {
  const borderColor = usePalette().special;
  const isArmed = useCaptureState(state => state.special !== null);
  return isArmed ? (
    <View style={[StyleSheet.absoluteFill, styles.border, { borderColor }]} />
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.medium,
    rowGap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 440 },
  text: { flex: 1 },
  border: { borderWidth: SPACING.small, pointerEvents: 'none' },
});
