import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { deleteSpot } from '@/api/spotEditing';
import type { Schemas } from '@/api/types';
import type { MenuAction } from '@/components/ui/ActionSheet';
import { requireAccount } from '@/hooks/accounts/requireAccount';
import { useAccount } from '@/hooks/accounts/useAccount';
import { describeError } from '@/i18n/errorMessages';
import { requestConfirmation, showToast } from '@/stores/feedbackStore';

import { useInvalidateSpots } from './useInvalidateSpots';

/** Edit or Suggest edit, Edit history and, for the author, Delete. */
export function useSpotEditingActions(spot: Schemas['SpotDetail']): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAuthor = useAccount()?.id === spot.author.id;
  const invalidateSpots = useInvalidateSpots();
  const deletion = useMutation({
    mutationFn: () => deleteSpot(spot.id),
    onSuccess: () => {
      if (navigation.isFocused()) navigation.goBack();
      invalidateSpots();
      showToast(t('editing.deleted'));
    },
    onError: (error) => showToast(describeError(error)),
  });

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
  const deleteAction = {
    label: t('editing.deleteSpot'),
    icon: Trash,
    isDestructive: true,
    onPress: () =>
      requestConfirmation({
        title: t('editing.deleteTitle'),
        message: t('editing.deleteMessage'),
        confirmLabel: t('common.delete'),
        onConfirm: () => deletion.mutate(),
      }),
  };
  return isAuthor ? [editAction, historyAction, deleteAction] : [editAction, historyAction];
}
