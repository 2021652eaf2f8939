import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PRESSED_OPACITY, RADIUS, SPACING, usePalette } from '../../themes';
import { ListRow } from '../layout/ListRow';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A switch whose touch target is its whole row. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const { accent, inputBorder, background } = usePalette();
  const trackStyle = value
    ? ({ backgroundColor: accent, alignItems: 'flex-end' } as const)
    : { backgroundColor: inputBorder };
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => pressed && styles.dimmed}
    >
      <ListRow
        title={label}
        details={[hint]}
        trailing={
          <View style={[styles.track, trackStyle, isDisabled && styles.dimmed]}>
            <View style={[styles.thumb, { backgroundColor: background }]} />
          </View>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 56, padding: SPACING.tiny, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
  dimmed: { opacity: PRESSED_OPACITY },
});
