import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { SPACING } from '../constants/tokens';
import { useTheme } from '../context/ThemeProvider';
import { useBottomInset } from '../hooks/useBottomInset';
import { getListItems, loadNextPage } from '../utils/pages';
import ErrorState from './ErrorState';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingActionButton';
import ErrorNotice from './ErrorNotice';
import QueryNotice from './QueryNotice';
import SkeletonList from './SkeletonList';

/**
 * Renders every state of a list `query`: loading, empty, error, offline, refreshing and the next page.
 *
 * @param {object} props
 * @param {object} props.query The result of useQuery or useInfiniteQuery.
 * @param {import('react').ReactElement} [props.skeleton] The placeholder for one row.
 */
export default function QueryList({
  query,
  getItems = getListItems,
  onRefresh = query.refetch,
  header,
  skeleton,
  emptyState,
  offlineMessageKey,
  hasFloatingButton = false,
  contentContainerStyle,
  ...listProps
}) {
  const { colors } = useTheme();
  const listRef = useRef(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom =
    useBottomInset() + SPACING.screen + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
  const items = useMemo(
    () => (query.data === undefined ? [] : getItems(query.data)),
    [query.data, getItems],
  );

  useScrollToTop(listRef);

  async function refreshList() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  function renderPlaceholder() {
    if (query.data !== undefined) {
      return emptyState;
    }
    if (query.isError) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    return <SkeletonList>{skeleton}</SkeletonList>;
  }

  function renderFooter() {
    if (query.isFetchingNextPage) {
      return <SkeletonList count={2}>{skeleton}</SkeletonList>;
    }
    if (query.isFetchNextPageError) {
      return <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />;
    }
    return null;
  }

  return (
    <>
      <QueryNotice query={query} offlineMessageKey={offlineMessageKey} style={styles.notice} />
      <FlatList
        ref={listRef}
        data={items}
        tabIndex={0}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={renderFooter()}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={0.5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            tintColor={colors.link}
            colors={[colors.link]}
            progressBackgroundColor={colors.surface}
          />
        }
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.screen, marginHorizontal: SPACING.screen },
  header: { gap: SPACING.cardGap },
  content: { flexGrow: 1, gap: SPACING.cardGap, padding: SPACING.screen },
});
