import type { Schemas } from '@/api/types';
import type { MenuAction } from '@/components/ui/ActionSheet';

export function useSpotEditingActions(_spot: Schemas['SpotDetail']): MenuAction[] {
  return [];
}
