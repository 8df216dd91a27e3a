import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { deleteCollection } from '@/api/collections';
import type { Schemas } from '@/api/types';
import type { MenuAction } from '@/components/ui/ActionSheet';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useReportActions } from '@/hooks/moderation/useReportActions';
import { describeError } from '@/i18n/errorMessages';
import { requestConfirmation, showToast } from '@/stores/feedbackStore';

import { invalidateCollections } from './invalidateCollections';

/** Edit and Delete for the owner, and Report for everyone else. */
export function useCollectionActions({ id, owner }: Schemas['CollectionSummary']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOwn = useAccount()?.id === owner.id;
  const reportActions = useReportActions({ type: 'collection', id, authorId: owner.id });
  const deletion = useMutation({
    mutationFn: () => deleteCollection(id),
    onSuccess: () => {
      showToast(t('social.collections.deleted'));
      void invalidateCollections(queryClient);
    },
    onError: (error) => showToast(describeError(error)),
  });

  const openForm = () => navigation.navigate('CollectionForm', { collectionId: id });

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('social.collections.deleteTitle'),
      message: t('social.collections.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deletion.mutate(undefined, { onSuccess: () => navigation.goBack() }),
    });
  }

  const ownerActions: MenuAction[] = [
    { label: t('common.edit'), icon: Pencil, onPress: openForm },
    { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];
  return { isOwn, openForm, menuActions: isOwn ? ownerActions : reportActions };
}
