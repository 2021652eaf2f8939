import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes';

interface RecordListProps<Item> {
  items: Item[];
  getKey: (item: Item, index: number) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState?: ReactElement;
}

export function RecordList<Item>({
  items,
  getKey,
  renderRow,
  emptyState,
}: RecordListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListEmptyComponent={emptyState}
      tabIndex={0}
      // New rows arrive at the top, where they must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.small } });
