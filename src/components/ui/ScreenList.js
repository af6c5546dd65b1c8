import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Skeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';
import { spacing } from '../../styles/tokens';

// New rows at the top appear, instead of the list keeping its old first row in position.
const NO_POSITION_ANCHOR = { disabled: true };

const ItemCountRefContext = createContext(null);

// FlashList throws if a row reports its layout after `data` has shrunk past that row's index:
// https://github.com/Shopify/flash-list/issues/2291
function ListCell({ index, onLayout, ...props }) {
  const itemCountRef = useContext(ItemCountRefContext);
  function handleLayout(event) {
    if (index < itemCountRef.current) onLayout(event);
  }
  return <View onLayout={handleLayout} {...props} />;
}

/**
 * A screen's virtualized body, with FlashList's props. `header` and `empty` are elements.
 * With `pagedQuery`, an infinite query, it loads the next page at the end.
 */
export function ScreenList({ header, empty, pagedQuery, onRefresh, ...props }) {
  const itemCountRef = useRef(0);
  useLayoutEffect(() => {
    itemCountRef.current = props.data.length;
  }, [props.data.length]);

  function loadNextPage() {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetchingNextPage) pagedQuery.fetchNextPage();
  }

  return (
    <ItemCountRefContext value={itemCountRef}>
      <FlashList
        CellRendererComponent={ListCell}
        ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
        ListEmptyComponent={empty}
        ListFooterComponent={
          pagedQuery?.hasNextPage && <NextPageFooter query={pagedQuery} onLoadMore={loadNextPage} />
        }
        onEndReached={loadNextPage}
        refreshControl={useRefreshControl(onRefresh)}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...props}
      />
    </ItemCountRefContext>
  );
}

function NextPageFooter({ query, onLoadMore }) {
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage ? (
        <Skeleton heights={[52]} />
      ) : (
        <Button label="Show more" variant="secondary" onPress={onLoadMore} />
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
