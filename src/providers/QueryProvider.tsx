import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read the local database. A failed one reaches the error boundary, so that it
      // cannot be mistaken for an empty diary.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Provides a query cache that lives as long as this component. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
