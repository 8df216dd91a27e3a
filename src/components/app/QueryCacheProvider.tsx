import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

interface QueryCacheProviderProps {
  queryCache: QueryClient;
  children: ReactNode;
}

export function QueryCacheProvider({ queryCache, children }: QueryCacheProviderProps) {
  return <QueryClientProvider client={queryCache}>{children}</QueryClientProvider>;
}
