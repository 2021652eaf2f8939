import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes';

interface ColumnsProps {
  /** Each child, or fragment of children, is one column. */
  children: ReactNode;
  minWidth?: number;
}

/** Columns of equal width that wrap where each would be narrower than `minWidth`. */
export function Columns({ children, minWidth = 200 }: ColumnsProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={[styles.column, { flexBasis: minWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.medium },
  column: { flexGrow: 1, flexShrink: 1, gap: SPACING.medium },
});
