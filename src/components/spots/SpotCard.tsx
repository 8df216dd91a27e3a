import type { Schemas } from '@/api/types';

export function SpotCard(_props: { spot: Schemas['SpotSummary'] }) {
  return null;
}
