import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes';
import { ThemedText } from '../texts/ThemedText';

type Detail = [label: string, value: string | false | null | undefined];

/** Labels beside their values. A detail with no value is skipped. */
export function DetailList({ details }: { details: Detail[] }): ReactElement {
  return (
    <View style={styles.list}>
      {details
        .filter(([, value]) => value)
        .map(([label, value], index) => (
          <View key={index} style={styles.row}>
            <ThemedText color="secondaryText">{label}</ThemedText>
            <ThemedText variant="label" style={styles.value}>
              {value}
            </ThemedText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.small },
  row: { flexDirection: 'row', gap: SPACING.large },
  value: { flex: 1, textAlign: 'right' },
});
