import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { isRemovedError } from '@/api/ApiError';

import { LoadError } from './LoadError';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface QueryScreenProps<Data> {
  query: UseQueryResult<Data>;
  skeleton: ReactElement;
  children: (data: Data) => ReactElement;
}

/** Renders the screen of one resource once it has loaded. Cached data outlives a failed refresh. */
export function QueryScreen<Data>({ query, skeleton, children }: QueryScreenProps<Data>) {
  if (query.data !== undefined && !isRemovedError(query.error)) return children(query.data);
  return (
    <Screen>
      <ScreenHeader />
      {query.error ? <LoadError error={query.error} onRetry={query.refetch} /> : skeleton}
    </Screen>
  );
}
