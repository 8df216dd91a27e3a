import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';

export function WorkGrid(_props: {
  header: ReactElement;
  q?: string;
  types?: Schemas['SpotType'][];
  authorId?: string;
  emptyState: ReactElement;
}) {
  return <>{_props.header}</>;
}
