import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '../../themes';
import { ThemedIcon } from '../images/ThemedIcon';
import { ThemedText } from '../texts/ThemedText';

interface TagProps {
  icon: LucideIcon;
  color: ColorName;
  label: string;
}

/** A state told by icon, colour and words together. */
export const Tag = memo(function Tag({ icon, color, label }: TagProps): ReactElement {
  return (
    <View style={styles.tag}>
      <ThemedIcon icon={icon} color={color} size={18} />
      <ThemedText variant="caption" color={color}>
        {label}
      </ThemedText>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});
