import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes';
import { ThemedText } from '../texts/ThemedText';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <ThemedText variant="label" color="secondaryText" role="heading">
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.small, paddingTop: SPACING.small },
});
