import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { BUTTON_HEIGHT, PRESSED_OPACITY, RADIUS, SPACING, usePalette } from '../../themes';
import { ThemedText } from '../texts/ThemedText';

export interface ListRowProps {
  title: string;
  /** Lines under the title. Empty ones are skipped. */
  details?: (string | false | null | undefined)[];
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row an option of a radio group. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  details = [],
  leading,
  trailing,
  onPress,
  isSelected,
}: ListRowProps): ReactElement {
  const { row, accent } = usePalette();
  const rowStyle = [styles.row, { backgroundColor: row, borderColor: isSelected ? accent : row }];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <ThemedText variant="label">{title}</ThemedText>
        {details.filter(Boolean).map((detail, index) => (
          <ThemedText key={index} variant="caption" color="secondaryText">
            {detail}
          </ThemedText>
        ))}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  const accessibilityProps: AccessibilityProps =
    isSelected === undefined ? { role: 'button' } : { role: 'radio', 'aria-checked': isSelected };
  return (
    <Pressable
      {...accessibilityProps}
      onPress={onPress}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.input,
    borderWidth: 2,
  },
  text: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
