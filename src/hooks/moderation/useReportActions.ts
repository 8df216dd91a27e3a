import type { MenuAction } from '@/components/ui/ActionSheet';

export function useReportActions(_target: {
  type: 'spot' | 'work' | 'collection' | 'dynamic' | 'comment';
  id: string;
  authorId: string;
}): MenuAction[] {
  return [];
}
