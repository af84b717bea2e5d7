import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { LabelButton } from './LabelButton';
import { QueryPlaceholder, type QueryStatus } from './QueryPlaceholder';

export interface PagedQueryStatus extends QueryStatus {
  hasNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'getItemType' | 'ItemSeparatorComponent' | 'onScroll'
> {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQueryStatus;
  /** Other data that the list or its header shows. A pull refetches it too. */
  relatedQuery?: QueryStatus;
  /** From `usePagedItems`: undefined until the first page has loaded. */
  items: Item[] | undefined;
  header?: ReactElement;
  emptyState: ReactElement;
  errorTitle: string;
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function NextPageStatus({ query }: { query: PagedQueryStatus }): ReactElement | null {
  const { colors } = useTheme();
  if (!query.hasNextPage) return null;
  if (query.isFetching) return <ActivityIndicator color={colors.brand} style={styles.nextPage} />;
  return (
    <LabelButton
      label="Load more"
      variant="text"
      onPress={query.fetchNextPage}
      style={styles.nextPage}
    />
  );
}

export function loadNextPage(query: PagedQueryStatus): void {
  if (query.hasNextPage && !query.isFetching && !query.error) void query.fetchNextPage();
}

export function getItemId(item: { id: string }): string {
  return item.id;
}

/** A list with every state: skeleton, error, empty, pull to refresh and paging. */
export function PagedList<Item extends { id: string }>({
  query,
  relatedQuery,
  items,
  header,
  emptyState,
  errorTitle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refetchQueries = (): Promise<unknown> =>
    Promise.all([query.refetch(), relatedQuery?.refetch()]);
  const refreshControl = usePullToRefresh(refetchQueries);

  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      ListHeaderComponent={header}
      ListEmptyComponent={
        items ? (
          emptyState
        ) : (
          <QueryPlaceholder query={{ ...query, refetch: refetchQueries }} errorTitle={errorTitle} />
        )
      }
      ListFooterComponent={items && <NextPageStatus query={query} />}
      ItemSeparatorComponent={CardSeparator}
      refreshControl={refreshControl}
      onEndReached={() => loadNextPage(query)}
      // By default an item that is added at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...styles.content, paddingBottom: spacing.xl + insets.bottom }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.lg, paddingHorizontal: sizes.screenPadding },
  separator: { height: spacing.md },
  nextPage: { minHeight: sizes.button, marginTop: spacing.sm },
});
