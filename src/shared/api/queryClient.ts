import {QueryClient} from '@tanstack/react-query';

/**
 * A request without an answer turns the app offline, and any answer turns it
 * online again. If each reconnection refetched every query, one failing route
 * among working ones would do so without end.
 */
const MIN_RECONNECT_REFETCH_AGE_MS = 5000;

export function createQueryClient(): QueryClient {
  // With networkMode 'always', a request without a connection fails at once
  // and the screen can say so, instead of pausing behind a skeleton.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: ({state}) =>
          state.status === 'error' ||
          Date.now() - state.dataUpdatedAt > MIN_RECONNECT_REFETCH_AGE_MS,
        retry: false,
      },
      mutations: {networkMode: 'always'},
    },
  });
}
