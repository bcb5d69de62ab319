import { QueryClient, dehydrate, hydrate } from '@tanstack/react-query';

import { loadCachedQueries, saveCachedQuery } from '../../database/queryCache';
import { logError } from '../../utils/logError';

const STALE_TIME_MS = 30000;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // startLiveUpdates tracks connectivity and retries failed queries.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** Loads the stored queries into queryClient, marked as stale. */
export const restoreQueries = async (queryClient, database) => {
  hydrate(queryClient, {
    queries: await loadCachedQueries(database),
    mutations: [],
  });
  await queryClient.invalidateQueries({ refetchType: 'none' });
};

/**
 * Stores each new result of a query that has `meta.persist`. The write starts
 * at once: a throttled one could be lost when a background task ends.
 *
 * @returns {Function} Unsubscribes.
 */
export const persistQueries = (queryClient, database) =>
  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type !== 'success' || !query.meta?.persist) {
      return;
    }
    const { queries } = dehydrate(queryClient, {
      shouldDehydrateQuery: candidate => candidate === query,
    });
    queries.forEach(dehydratedQuery =>
      saveCachedQuery(database, dehydratedQuery).catch(error =>
        logError('saveCachedQuery', error),
      ),
    );
  });

/** Refetches the server queries whose key starts with one of resources. */
export const invalidateResources = async (queryClient, resources) => {
  const isAffected = query => resources.includes(query.queryKey[0]);
  // invalidateQueries reuses a first fetch in flight, which may predate the change.
  await queryClient.cancelQueries({
    predicate: query => isAffected(query) && query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ predicate: isAffected });
};
