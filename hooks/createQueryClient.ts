import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read the on-device database, so they must also run offline.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        throwOnError: (_, query) => query.state.data === undefined,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
