import { useQueryClient } from '@tanstack/react-query';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenContent } from './Screen';
import { Skeleton } from './Skeleton';

const DEFAULT_SKELETON_HEIGHTS = [150, 72, 72, 72];

function describeError(error) {
  if (error.status === null) return { icon: 'offline', title: 'This needs a connection' };
  if (error.status === 404) return { icon: 'lock', title: 'Not available' };
  return { icon: 'error', title: 'This didn’t load' };
}

/** The state of a query that has no data: its error with Retry, or a skeleton. */
export function QueryPlaceholder({ query, skeletonHeights = DEFAULT_SKELETON_HEIGHTS }) {
  const queryClient = useQueryClient();

  // A screen's other queries usually failed for the same reason, and would each need a Retry.
  function retryFailedQueries() {
    query.refetch();
    queryClient.refetchQueries({
      type: 'active',
      fetchStatus: 'idle',
      predicate: ({ state }) => state.status === 'error',
    });
  }

  if (!query.isError) return <Skeleton heights={skeletonHeights} />;
  return (
    <EmptyState {...describeError(query.error)} tone="highlight" message={query.error.message}>
      <Button label="Retry" icon="refresh" variant="secondary" onPress={retryFailedQueries} />
    </EmptyState>
  );
}

/**
 * Fills a screen with `children(data)`. A failed refresh keeps the old content, unless the
 * resource is gone.
 */
export function QueryBoundary({ query, skeletonHeights, children }) {
  if (query.data !== undefined && query.error?.status !== 404) return children(query.data);
  return (
    <ScreenContent>
      <QueryPlaceholder query={query} skeletonHeights={skeletonHeights} />
    </ScreenContent>
  );
}
