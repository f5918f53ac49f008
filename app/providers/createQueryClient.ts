import {QueryClient} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The request layer owns the retry policy.
        retry: false,
        // Most queries read files, so they must also run offline.
        networkMode: 'always',
        refetchOnReconnect: true,
        // Results can hold thousands of entries, and those keep their identity already.
        structuralSharing: false,
        staleTime: Infinity,
      },
    },
  });
}
