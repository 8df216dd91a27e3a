import type { Schemas } from '@/api/types';

export function LightSection(_props: { spot: Schemas['SpotDetail'] }) {
  return null;
}
