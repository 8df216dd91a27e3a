import type { Schemas } from '@/api/types';

export function GoldenHourLine(_props: { spot: Schemas['SpotSummary'] }) {
  return null;
}
