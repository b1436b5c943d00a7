import {QueryClient} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // With networkMode 'always', a request without a connection fails at once
  // and the screen can say so, instead of pausing behind a skeleton.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
      },
      mutations: {networkMode: 'always'},
    },
  });
}
