import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { Divider } from './Card';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { isUnavailableError } from './ErrorState';
import { NoMatchState } from './NoMatchState';
import { QueryView } from './QueryView';
import { useAsyncHandler } from '../../hooks/common/useAsyncHandler';
import { colors, radius, spacing, tones, type Tone } from '../../theme';
import type { ListState } from '../../types/queries';

const NO_SECTION: ListSection = { key: '' };

/** Consecutive items with the same key share a card. */
export interface ListSection {
  key: string;
  tone?: Tone;
  /** Shown above the card. */
  header?: ReactNode;
}

interface Props<Item> {
  list: ListState<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  getSection?: (item: Item) => ListSection;
  empty: EmptyStateProps;
  /** Pass it while a filter is active, so that an empty list shows "no match" instead of `empty`. */
  onClearFilters?: () => void;
  header?: ReactElement;
  footer?: ReactElement;
}

/** The list of the app: virtualized cards, with loading, error, empty and no-match states. */
export function PagedList<Item>({
  list,
  getKey,
  renderItem,
  getSection = () => NO_SECTION,
  empty,
  onClearFilters,
  header,
  footer,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [refresh, isRefreshing] = useAsyncHandler(() => list.refetch());
  const refreshControl = <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />;
  const items = list.data ?? [];

  if (items.length === 0 || isUnavailableError(list.error)) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.emptyContent}
      >
        {header}
        <QueryView query={list}>
          {() =>
            onClearFilters ? (
              <NoMatchState onClearFilters={onClearFilters} />
            ) : (
              <EmptyState {...empty} />
            )
          }
        </QueryView>
        {footer}
      </ScrollView>
    );
  }

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const section = getSection(item);
    const isInSection = (neighbour: Item | undefined): boolean =>
      neighbour !== undefined && getSection(neighbour).key === section.key;
    const isFirst = !isInSection(items[index - 1]);
    const isLast = !isInSection(items[index + 1]);
    const borderColor = section.tone ? tones[section.tone].border : colors.border;
    return (
      <View style={isLast && styles.sectionEnd}>
        {isFirst && section.header}
        <View
          style={[
            styles.cell,
            { borderColor },
            isFirst && styles.firstCell,
            isLast && styles.lastCell,
          ]}
        >
          {!isFirst && <Divider />}
          {renderItem(item)}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // Otherwise an item that arrives at the top would be added out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={styles.footer}>
          {list.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          )}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingBottom: spacing.lg },
  cell: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  sectionEnd: { paddingBottom: spacing.md },
  footer: { paddingBottom: spacing.md },
});
