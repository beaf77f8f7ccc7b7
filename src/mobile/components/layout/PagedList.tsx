import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../config/theme';
import { useForceSync } from '../../hooks/sync';
import { QueryView } from '../QueryView';
import { Divider } from './Divider';
import { SyncingScrollBody } from './SyncingScrollBody';
import { useListKey } from './useListKey';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** The arguments of `query`. A change scrolls the list to the top. */
  filter?: unknown;
  renderRow: (item: Item, previousItem: Item | undefined) => ReactElement;
  /** True when each row draws its own card. */
  hasSeparateCards?: boolean;
  /** A `FilterBar` provides the space above the list. */
  hasFilterBar?: boolean;
  /** Shown above the rows or the empty state. */
  notices: ReactNode;
  emptyState: ReactElement;
}

/** A virtualised list that looks like a `ListCard` and loads pages as it scrolls. */
export function PagedList<Item extends { id: string }>({
  query,
  filter = null,
  renderRow,
  hasSeparateCards = false,
  hasFilterBar = true,
  notices,
  emptyState,
}: PagedListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const forceSync = useForceSync();
  const listKey = useListKey(filter, query);
  const items = query.data ?? [];
  const contentStyle = {
    ...styles.content,
    paddingTop: hasFilterBar ? 0 : spacing.lg,
    paddingBottom: insets.bottom + spacing.lg,
  };

  if (query.isError || items.length === 0) {
    return (
      <SyncingScrollBody contentContainerStyle={contentStyle}>
        {notices}
        <QueryView query={query}>{() => emptyState}</QueryView>
      </SyncingScrollBody>
    );
  }
  return (
    <FlashList
      key={listKey}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) =>
        hasSeparateCards ? (
          <View style={styles.separateCard}>
            {renderRow(item, items[index - 1])}
          </View>
        ) : (
          <View
            style={[
              styles.cell,
              index === 0 && styles.firstCell,
              index === items.length - 1 && styles.lastCell,
            ]}
          >
            {index > 0 && <Divider />}
            {renderRow(item, items[index - 1])}
          </View>
        )
      }
      ListHeaderComponent={
        <View style={styles.notices}>
          {notices}
          {/* Adds a gap after the last notice, and none when there is no notice. */}
          <View />
        </View>
      }
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      // Cancelling a reload in progress would leave outdated rows in the earlier pages.
      onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
      refreshing={forceSync.isPending}
      onRefresh={() => forceSync.mutate()}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
  },
  notices: { gap: spacing.md },
  separateCard: { gap: spacing.sm, paddingBottom: spacing.md },
  cell: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
});
