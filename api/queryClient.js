import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;
// Restored queries have no observer until their screen opens, and must outlast a working day.
const GARBAGE_COLLECTION_TIME_MS = 24 * 60 * 60 * 1000;

// A network error is not retried: every active query is refetched when the server is back.
function shouldRetryQuery(failureCount, error) {
  return failureCount < 1 && (error.status >= 500 || error.code === 'canceled');
}

// With networkMode "always", an offline request fails instead of waiting. So no screen loads
// forever, and no write is sent later without the user's action.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: STALE_TIME_MS,
      gcTime: GARBAGE_COLLECTION_TIME_MS,
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
      retry: shouldRetryQuery,
    },
    mutations: { networkMode: 'always' },
  },
});
