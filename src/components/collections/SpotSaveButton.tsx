import type { Schemas } from '@/api/types';

export function SpotSaveButton(_props: { spot: Schemas['SpotSummary'] }) {
  return null;
}
