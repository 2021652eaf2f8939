import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../components';
import { useKioskSelector } from '../../hooks';
import type { ConnectionStatus } from '../../services/connection';
import { BUTTON_HEIGHT, RADIUS, SPACING, usePalette, type ColorName } from '../../themes';

const DOT_COLORS: Record<ConnectionStatus, ColorName> = {
  connecting: 'secondaryText',
  online: 'accent',
  offline: 'warning',
  not_api: 'warning',
  server_error: 'warning',
  unauthorized: 'danger',
};

export function ConnectionPill(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const status = useKioskSelector(state => state.delivery.status);
  const queuedCount = useKioskSelector(state => state.delivery.queuedCount);
  return (
    <View testID="connection-status" style={[styles.pill, { backgroundColor: palette.scrim }]}>
      <View style={[styles.dot, { backgroundColor: palette[DOT_COLORS[status]] }]} />
      <View style={styles.text}>
        <ThemedText variant="label" aria-live="polite">
          {t(`connection.status.${status}`)}
        </ThemedText>
        <ThemedText variant="caption">{t('kiosk.queued', { count: queuedCount })}</ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    maxWidth: '45%',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  dot: { width: 16, height: 16, borderRadius: RADIUS.pill },
  text: { flexShrink: 1 },
});
