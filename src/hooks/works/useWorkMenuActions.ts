import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { deleteWork } from '@/api/works';
import type { MenuAction } from '@/components/ui/ActionSheet';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useBlockActions } from '@/hooks/accounts/useBlockActions';
import { useDeleteAction } from '@/hooks/common/useDeleteAction';
import { useReportActions } from '@/hooks/moderation/useReportActions';

/** Edit and Delete for the author; Report and Block for everyone else. */
export function useWorkMenuActions(work: Schemas['WorkSummary']): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const reportActions = useReportActions({ type: 'work', id: work.id, authorId: work.author.id });
  const blockActions = useBlockActions(work.author);
  const deleteAction = useDeleteAction({
    confirmation: { title: t('works.deleteTitle'), message: t('works.deleteMessage') },
    successMessage: t('works.deleted'),
    deleteResource: () => deleteWork(work.id),
  });

  if (account?.id !== work.author.id) return [...reportActions, ...blockActions];
  return [
    {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('WorkForm', { workId: work.id }),
    },
    deleteAction,
  ];
}
