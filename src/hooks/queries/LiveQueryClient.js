import { QueryClient } from '@tanstack/react-query';

/**
 * `QueryClient` restarts a refetch that an invalidation interrupts, but lets a first load stand,
 * although its response can predate the change. This client fetches such a query once more.
 */
export class LiveQueryClient extends QueryClient {
  async invalidateQueries(filters) {
    const loadingQueries = this.getQueryCache()
      .findAll({ ...filters, fetchStatus: 'fetching' })
      .filter((query) => query.state.data === undefined);
    await super.invalidateQueries(filters);
    await super.invalidateQueries({
      predicate: (query) => loadingQueries.includes(query) && query.state.status === 'success',
    });
  }
}
