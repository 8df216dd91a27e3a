import type { ReactElement } from 'react';

export function CollectionList(_props: {
  header: ReactElement;
  q?: string;
  ownerId?: string;
  emptyState: ReactElement;
}) {
  return <>{_props.header}</>;
}
