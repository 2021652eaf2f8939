import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, usePalette } from '../../themes';
import { ThemedIcon } from '../images/ThemedIcon';
import { ThemedText } from '../texts/ThemedText';

export const TONES = {
  info: { icon: Info, color: 'secondaryText' },
  success: { icon: CircleCheck, color: 'accent' },
  warning: { icon: TriangleAlert, color: 'warning' },
  error: { icon: CircleX, color: 'danger' },
} as const;

interface CalloutProps {
  tone: keyof typeof TONES;
  /** Nothing is rendered without one. */
  message: string | false | undefined;
  detail?: string;
}

export function Callout({ tone, message, detail }: CalloutProps): ReactElement | null {
  const palette = usePalette();
  if (!message) return null;
  const borderColor = tone === 'info' ? palette.row : palette[TONES[tone].color];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.callout, { backgroundColor: palette.row, borderColor }]}
    >
      <ThemedIcon {...TONES[tone]} />
      <View style={styles.text}>
        <ThemedText variant={detail ? 'label' : 'body'}>{message}</ThemedText>
        {detail !== undefined && <ThemedText color="secondaryText">{detail}</ThemedText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: SPACING.medium,
    padding: SPACING.medium,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  text: { flexShrink: 1, gap: SPACING.tiny },
});
