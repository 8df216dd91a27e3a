import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { deleteWork } from '@/api/works';
import type { MenuAction } from '@/components/ui/ActionSheet';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useBlockActions } from '@/hooks/accounts/useBlockActions';
import { useReportActions } from '@/hooks/moderation/useReportActions';
import { describeError } from '@/i18n/errorMessages';
import { requestConfirmation, showToast } from '@/stores/feedbackStore';

import { useInvalidateWorks } from './useInvalidateWorks';

/** Edit and Delete for the author; Report and Block for everyone else. */
export function useWorkMenuActions(work: Schemas['WorkSummary']): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const invalidateWorks = useInvalidateWorks();
  const reportActions = useReportActions({ type: 'work', id: work.id, authorId: work.author.id });
  const blockActions = useBlockActions(work.author);
  const deletion = useMutation({
    mutationFn: () => deleteWork(work.id),
    onSuccess: () => {
      if (navigation.isFocused()) navigation.goBack();
      invalidateWorks();
      showToast(t('works.deleted'));
    },
    onError: (error) => showToast(describeError(error)),
  });

  if (account?.id !== work.author.id) return [...reportActions, ...blockActions];
  return [
    {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('WorkForm', { workId: work.id }),
    },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () =>
        requestConfirmation({
          title: t('works.deleteTitle'),
          message: t('works.deleteMessage'),
          confirmLabel: t('common.delete'),
          onConfirm: () => deletion.mutate(),
        }),
    },
  ];
}
