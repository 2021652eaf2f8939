import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ThemedText } from '../../components';
import { useKioskScale, useKioskSelector, usePolledValue, useSendCaptureEvent } from '../../hooks';
import { formatDay, formatTime } from '../../i18n/format';
import { selectConfig } from '../../redux';
import { ADMIN_PRESS_DURATION_MS } from '../../services/capture';
import { MINUTE_MS, SECOND_MS } from '../../services/time';
import { BUTTON_HEIGHT, RADIUS, SPACING, usePalette } from '../../themes';

/** A finger drifts during three seconds. */
const LONG_PRESS_MAX_DISTANCE = 40;

function getStartOfMinuteMs(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

export function KioskClock({ onLongPress }: { onLongPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const sendEvent = useSendCaptureEvent();
  const { kioskName } = useKioskSelector(selectConfig);
  const minuteMs = usePolledValue(getStartOfMinuteMs, SECOND_MS);
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(ADMIN_PRESS_DURATION_MS)
    .maxDistance(LONG_PRESS_MAX_DISTANCE)
    .onBegin(() => sendEvent({ type: 'clock_pressed' }))
    .onStart(onLongPress);
  return (
    <GestureDetector gesture={longPress}>
      <View
        accessible
        role="timer"
        aria-label={t('kiosk.clockLabel', { time: formatTime(minuteMs) })}
        accessibilityActions={[{ name: 'longpress' }]}
        onAccessibilityAction={onLongPress}
        style={[styles.clock, { backgroundColor: usePalette().scrim }]}
      >
        <ThemedText variant="clock" scale={useKioskScale()} style={styles.time}>
          {formatTime(minuteMs)}
        </ThemedText>
        <View style={styles.details}>
          <ThemedText variant="label" numberOfLines={1}>
            {formatDay(minuteMs)}
          </ThemedText>
          {kioskName !== '' && (
            <ThemedText variant="caption" numberOfLines={1}>
              {kioskName}
            </ThemedText>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clock: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.large,
    borderRadius: RADIUS.pill,
  },
  time: { flexShrink: 0 },
  details: { flexShrink: 1 },
});
