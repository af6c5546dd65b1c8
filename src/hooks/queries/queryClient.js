import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache } from '@tanstack/react-query';

import { LiveQueryClient } from './LiveQueryClient';
import { showErrorToast } from '../../services/toast';
import { useAuthStore } from '../../stores/authStore';

const STALE_TIME_MS = 30_000;

/** Mutation `meta` for a screen that shows the error itself, instead of the default toast. */
export const INLINE_ERRORS = { isErrorShownInline: true };

/** Query options for data that a cold start without a connection needs. */
export const PERSISTED_QUERY = { gcTime: Infinity, meta: { isPersisted: true } };

export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'chalkup.queries' }),
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
  },
};

export function createQueryClient() {
  return new LiveQueryClient({
    mutationCache: new MutationCache({
      onError(error, variables, context, mutation) {
        // `usePaywall` answers this refusal.
        if (error.isSubscriptionRequired) return;
        if (!mutation.meta?.isErrorShownInline && error.status !== 401) showErrorToast(error);
      },
    }),
    defaultOptions: {
      // `useLiveUpdates` refetches on reconnection, so requests fail instead of pausing offline.
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && error.status >= 500,
      },
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}

/** Clears the cache when the session ends. Returns a function that disconnects it. */
export function connectQueryClient(queryClient) {
  return useAuthStore.subscribe((state, previousState) => {
    if (previousState.token && !state.token) {
      queryClient.clear();
      persistOptions.persister.removeClient();
    }
  });
}
