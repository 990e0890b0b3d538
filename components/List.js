import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { colors, radii, spacing } from '../theme';

// FlashList computes a layout for every item, also off screen, so a long list grows as the user scrolls.
const PAGE_SIZE = 500;
// A FloatingButton and its margins.
const FLOATING_BUTTON_CLEARANCE = 92;
// FlashList otherwise holds the first visible row in place, which hides new and re-sorted rows above it.
const KEEP_SCROLL_OFFSET = { disabled: true };

const getItemId = (item) => item.id;

/**
 * A virtualized list. Rows share one card, or with `isSpaced` each item draws its own.
 * `header` and `footer` scroll with it, and `emptyState` shows when there are no items.
 */
export function List({
  items,
  renderItem,
  getKey = getItemId,
  isSpaced,
  header,
  footer,
  emptyState,
  onRefresh,
  onEndReached,
  ...props
}) {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + FLOATING_BUTTON_CLEARANCE;
  const [listedCount, setListedCount] = useState(PAGE_SIZE);
  const listedItems = useMemo(() => items.slice(0, listedCount), [items, listedCount]);
  const listNextPage = () => setListedCount(listedCount + PAGE_SIZE);
  const lastIndex = items.length - 1;

  const renderCell = useCallback(
    ({ item, index }) =>
      isSpaced ? (
        <View style={styles.spacedCell}>{renderItem(item, index)}</View>
      ) : (
        <View style={[styles.cell, index === 0 && styles.firstCell, index === lastIndex && styles.lastCell]}>
          <View style={index > 0 && styles.divided}>{renderItem(item, index)}</View>
        </View>
      ),
    [isSpaced, lastIndex, renderItem],
  );

  return (
    <FlashList
      data={listedItems}
      renderItem={renderCell}
      keyExtractor={getKey}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={footer && <View style={styles.footer}>{footer}</View>}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      onEndReached={listedCount < items.length ? listNextPage : onEndReached}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  footer: { gap: spacing.gap, paddingTop: spacing.gap },
  spacedCell: { paddingBottom: spacing.gap },
  cell: {
    paddingHorizontal: spacing.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  firstCell: {
    paddingTop: spacing.tight,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    paddingBottom: spacing.tight,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
});
