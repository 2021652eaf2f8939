import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, PRESSED_OPACITY, RADIUS, SPACING, usePalette } from '../../themes';
import { ThemedText } from '../texts/ThemedText';

export interface ChoiceProps<Value extends string> {
  options: readonly Value[];
  getOptionLabel: (value: Value) => string;
}

interface SegmentedControlProps<Value extends string> extends ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { row, divider, accent } = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: row, borderColor: divider }]}
    >
      {options.map(option => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={({ pressed }) => [
            styles.segment,
            { backgroundColor: option === value ? accent : row },
            pressed && styles.pressed,
          ]}
        >
          <ThemedText variant="label" color={option === value ? 'onAccent' : 'text'} isCentered>
            {getOptionLabel(option)}
          </ThemedText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    minHeight: BUTTON_HEIGHT,
    padding: SPACING.tiny,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.medium,
    borderRadius: RADIUS.pill,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
