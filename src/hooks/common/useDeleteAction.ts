import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { isRemovedError } from '@/api/ApiError';
import { invalidateContent } from '@/api/contentCache';
import type { MenuAction } from '@/components/ui/ActionSheet';
import { requestConfirmation, showToast } from '@/stores/feedbackStore';

import { showFailureToast } from './showFailureToast';

interface DeleteActionOptions {
  /** Defaults to "Delete". */
  label?: string;
  confirmation: { title: string; message: string };
  successMessage: string;
  deleteResource: () => Promise<void>;
}

/** The Delete item of a detail screen's menu. It asks first, and closes the screen afterwards. */
export function useDeleteAction({
  label,
  confirmation,
  successMessage,
  deleteResource,
}: DeleteActionOptions): MenuAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: () =>
      deleteResource().catch((error: unknown) => {
        // A retry after a lost response gets 404.
        if (!isRemovedError(error)) throw error;
      }),
    onSuccess: () => {
      if (navigation.isFocused()) navigation.goBack();
      invalidateContent(queryClient);
      showToast(successMessage);
    },
    onError: showFailureToast,
  });

  return {
    label: label ?? t('common.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () =>
      requestConfirmation({
        ...confirmation,
        confirmLabel: t('common.delete'),
        onConfirm: () => mutate(),
      }),
  };
}
