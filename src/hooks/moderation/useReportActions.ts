import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import type { MenuAction } from '@/components/ui/ActionSheet';
import { requireAccount } from '@/hooks/accounts/requireAccount';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useReportStore } from '@/stores/reportStore';

interface ReportableContent {
  type: Schemas['TargetType'];
  id: string;
  authorId: string;
}

/** The Report item of a menu. It is empty for the content's author. */
export function useReportActions({ type, id, authorId }: ReportableContent): MenuAction[] {
  const { t } = useTranslation();
  if (useAccount()?.id === authorId) return [];
  const openSheet = () => useReportStore.setState({ target: { targetType: type, targetId: id } });
  const onPress = () => requireAccount('report', openSheet);
  return [{ label: t('community.report.action'), icon: Flag, onPress }];
}
