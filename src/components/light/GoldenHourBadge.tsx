import type { Schemas } from '@/api/types';

export function GoldenHourBadge(_props: { spot: Schemas['SpotSummary'] }) {
  return null;
}
