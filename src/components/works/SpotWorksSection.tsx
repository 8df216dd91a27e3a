import type { Schemas } from '@/api/types';

export function SpotWorksSection(_props: { spot: Schemas['SpotSummary'] }) {
  return null;
}
