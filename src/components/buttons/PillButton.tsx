import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import {
  BUTTON_HEIGHT,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADIUS,
  SPACING,
  usePalette,
  type ColorName,
} from '../../themes';
import { ThemedIcon } from '../images/ThemedIcon';
import { ThemedText } from '../texts/ThemedText';

const VARIANTS = {
  primary: { fill: 'accent', border: 'accent', content: 'onAccent' },
  secondary: { fill: 'row', border: 'divider', content: 'text' },
  special: { fill: 'special', border: 'special', content: 'onSpecial' },
  danger: { fill: 'row', border: 'danger', content: 'danger' },
} satisfies Record<string, Record<string, ColorName>>;

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shows only the icon; `label` is then read by screen readers alone. */
  isLabelHidden?: boolean;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  isLabelHidden = false,
}: PillButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, border, content } = VARIANTS[variant];
  const size = isCompact ? MIN_TOUCH_SIZE : BUTTON_HEIGHT;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: palette[fill], borderColor: palette[border] },
        { minHeight: size, minWidth: size },
        !isLabelHidden && styles.labelled,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[content]} />}
      {icon && !isBusy && <ThemedIcon icon={icon} color={content} />}
      {!isLabelHidden && (
        <ThemedText variant="label" color={content} isCentered style={styles.label}>
          {label}
        </ThemedText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  labelled: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.small },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.4 },
});
