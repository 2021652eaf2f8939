import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING, usePalette } from '../../themes';
import { ThemedText } from '../texts/ThemedText';

export function Card({
  title,
  children,
  style,
  ...viewProps
}: ViewProps & { title?: string }): ReactElement {
  const { surface, surfaceBorder } = usePalette();
  return (
    <View
      style={[styles.card, { backgroundColor: surface, borderColor: surfaceBorder }, style]}
      {...viewProps}
    >
      {title !== undefined && (
        <ThemedText variant="heading" role="heading">
          {title}
        </ThemedText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACING.large, gap: SPACING.medium },
});
