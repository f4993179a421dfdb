import type { Page } from '@mendshift/contract/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Fragment, useMemo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { itemsOf } from '@/services/api/endpoints';
import { space } from '@/theme';
import { Button } from './Button';
import { Column } from './Column';
import { ListCell } from './ListCell';
import { QueryState, type Query } from './QueryState';
import { SectionLabel } from './SectionLabel';
import { Spinner } from './Spinner';
import { useScrollEndPadding } from './useBottomInset';
import { usePullToRefresh } from './usePullToRefresh';

export interface PagedQuery<Item> extends Query<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  keyOf: (item: Item) => string;
  /** A label goes above each run of rows for which this is the same. */
  sectionOf?: (item: Item) => string | undefined;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactNode;
  /** Follows the last row of the last page. */
  footer?: ReactNode;
  empty: ReactNode;
  /** Replaces the query's own refetch on a pull. */
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
}

export function PagedList<Item>({
  query,
  renderItem,
  keyOf,
  sectionOf,
  header,
  footer,
  empty,
  onRefresh = query.refetch,
  ref,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const items = useMemo(() => itemsOf(query.currentData), [query.currentData]);
  const hasFailed = Boolean(query.error) && !query.isFetching;
  const nextPage = hasFailed ? (
    <Button
      variant="secondary"
      icon="refresh-cw"
      label={t('common.retry')}
      onPress={query.fetchNextPage}
    />
  ) : (
    <Spinner />
  );

  function labelAbove(item: Item, index: number): string | undefined {
    const previous = items[index - 1];
    const label = sectionOf?.(item);
    return previous !== undefined && sectionOf?.(previous) === label
      ? undefined
      : label;
  }

  return (
    <FlashList
      ref={ref}
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => {
        const label = labelAbove(item, index);
        return (
          <Column style={styles.row}>
            {label ? <SectionLabel>{label}</SectionLabel> : null}
            {/* Rows are recycled: the key keeps one row's state from passing to another. */}
            <Fragment key={keyOf(item)}>{renderItem(item)}</Fragment>
          </Column>
        );
      }}
      ListHeaderComponent={
        <Column style={[styles.header, Boolean(header) && styles.row]}>
          {header}
        </Column>
      }
      ListEmptyComponent={
        <Column>
          <QueryState query={query}>{() => empty}</QueryState>
        </Column>
      }
      ListFooterComponent={
        <Column style={{ paddingBottom: useScrollEndPadding() }}>
          {query.hasNextPage ? nextPage : items.length > 0 && footer}
        </Column>
      }
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
      }}
      onEndReachedThreshold={1}
      refreshControl={usePullToRefresh(onRefresh)}
      // Otherwise a row that arrives at the top is left out of sight above the others.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md },
  row: { gap: space.md, paddingBottom: space.md },
});
