import type { Schemas } from '@/api/types';

export function SpotContribution(_props: { spot: Schemas['SpotDetail'] }) {
  return null;
}
