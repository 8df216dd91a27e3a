import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { deleteSpot } from '@/api/spotEditing';
import type { Schemas } from '@/api/types';
import type { MenuAction } from '@/components/ui/ActionSheet';
import { requireAccount } from '@/hooks/accounts/requireAccount';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useDeleteAction } from '@/hooks/common/useDeleteAction';

/** Edit or Suggest edit, Edit history and, for the author, Delete. */
export function useSpotEditingActions(spot: Schemas['SpotDetail']): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAuthor = useAccount()?.id === spot.author.id;

  const editAction = {
    label: t(isAuthor ? 'editing.editSpot' : 'editing.suggestEdit'),
    icon: Pencil,
    onPress: () =>
      requireAccount('edit', () => navigation.navigate('SpotForm', { spotId: spot.id })),
  };
  const historyAction = {
    label: t('editing.history.title'),
    icon: History,
    onPress: () => navigation.navigate('SpotHistory', { spotId: spot.id }),
  };
  const deleteAction = useDeleteAction({
    label: t('editing.deleteSpot'),
    confirmation: { title: t('editing.deleteTitle'), message: t('editing.deleteMessage') },
    successMessage: t('editing.deleted'),
    deleteResource: () => deleteSpot(spot.id),
  });
  return isAuthor ? [editAction, historyAction, deleteAction] : [editAction, historyAction];
}
