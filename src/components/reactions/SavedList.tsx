import type { ReactElement } from 'react';

export function SavedList(_props: { header: ReactElement }) {
  return <>{_props.header}</>;
}
