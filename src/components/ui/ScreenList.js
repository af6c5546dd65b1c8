import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Skeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';
import { spacing } from '../../styles/tokens';

// New rows at the top appear, instead of the list keeping its old first row in position.
const NO_POSITION_ANCHOR = { disabled: true };

/**
 * A screen's virtualized body, with FlashList's props. `header` and `empty` are elements.
 * With `pagedQuery`, an infinite query, it loads the next page at the end.
 */
export function ScreenList({ header, empty, pagedQuery, onRefresh, ...props }) {
  function loadNextPage() {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetchingNextPage) pagedQuery.fetchNextPage();
  }

  return (
    <FlashList
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={
        pagedQuery?.hasNextPage && <NextPageFooter query={pagedQuery} onRetry={loadNextPage} />
      }
      onEndReached={loadNextPage}
      refreshControl={useRefreshControl(onRefresh)}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}

function NextPageFooter({ query, onRetry }) {
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage ? (
        <Skeleton heights={[52]} />
      ) : (
        <Button label="Show more" variant="secondary" onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom padding clears the tab bar's raised button.
  content: { paddingHorizontal: spacing.lg, paddingBottom: 40 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
