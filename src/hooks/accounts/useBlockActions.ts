import { useMutation, useQueryClient } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { setUserBlocked } from '@/api/users';
import type { MenuAction } from '@/components/ui/ActionSheet';
import { showFailureToast } from '@/hooks/common/showFailureToast';
import { requestConfirmation, showToast } from '@/stores/feedbackStore';

import { requireAccount } from './requireAccount';
import { useAccount } from './useAccount';

interface BlockChange {
  user: Schemas['UserSummary'];
  isBlocked: boolean;
}

export function useBlockMutation() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ user, isBlocked }: BlockChange) => setUserBlocked(user.id, isBlocked),
    onSuccess: async (_, { user, isBlocked }) => {
      const messageKey = isBlocked ? 'accounts.block.blocked' : 'accounts.block.unblocked';
      showToast(t(messageKey, { name: user.displayName }));
      // A block changes every list, marker and cover.
      await queryClient.invalidateQueries();
    },
    onError: showFailureToast,
  });
}

/** The Block or Unblock item of a menu. It is empty for the signed-in user. */
export function useBlockActions(user: Schemas['UserSummary'], isBlocked = false): MenuAction[] {
  const { t } = useTranslation();
  const { mutate } = useBlockMutation();
  if (useAccount()?.id === user.id) return [];

  if (isBlocked) {
    const onPress = () => mutate({ user, isBlocked: false });
    return [{ label: t('accounts.block.unblock'), icon: UserCheck, onPress }];
  }

  const label = t('accounts.block.block');
  const confirmBlock = () =>
    requestConfirmation({
      title: t('accounts.block.confirmTitle', { name: user.displayName }),
      message: t('accounts.block.confirmMessage'),
      confirmLabel: label,
      onConfirm: () => mutate({ user, isBlocked: true }),
    });
  const onPress = () => requireAccount('block', confirmBlock);
  return [{ label, icon: Ban, isDestructive: true, onPress }];
}
