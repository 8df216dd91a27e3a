import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { deleteCollection } from '@/api/collections';
import type { Schemas } from '@/api/types';
import type { MenuAction } from '@/components/ui/ActionSheet';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useDeleteAction } from '@/hooks/common/useDeleteAction';
import { useReportActions } from '@/hooks/moderation/useReportActions';

/** Edit and Delete for the owner, and Report for everyone else. */
export function useCollectionActions({ id, owner }: Schemas['CollectionSummary']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useAccount()?.id === owner.id;
  const reportActions = useReportActions({ type: 'collection', id, authorId: owner.id });
  const deleteAction = useDeleteAction({
    confirmation: {
      title: t('social.collections.deleteTitle'),
      message: t('social.collections.deleteMessage'),
    },
    successMessage: t('social.collections.deleted'),
    deleteResource: () => deleteCollection(id),
  });

  const openForm = () => navigation.navigate('CollectionForm', { collectionId: id });

  const ownerActions: MenuAction[] = [
    { label: t('common.edit'), icon: Pencil, onPress: openForm },
    deleteAction,
  ];
  return { isOwn, openForm, menuActions: isOwn ? ownerActions : reportActions };
}
