import type { Schemas } from '@/api/types';
import type { MenuAction } from '@/components/ui/ActionSheet';

export function useBlockActions(_user: Schemas['UserSummary']): MenuAction[] {
  return [];
}
