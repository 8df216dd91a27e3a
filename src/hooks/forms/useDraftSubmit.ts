import { useNavigation } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { invalidateContent } from '@/api/contentCache';
import { showToast } from '@/stores/feedbackStore';

interface DraftSubmitOptions<Output, Resource> {
  deleteDraft: () => void;
  saveResource: (values: Output) => Promise<Resource>;
  successMessage?: string;
  getDetailKey: (resourceId: string) => QueryKey;
  /** Not called if the user left the form while the request ran. */
  closeForm: (resource: Resource) => void;
  onError: (error: unknown, values: Output) => unknown;
}

/** Returns a submit handler. The draft is deleted only once the server has stored its values. */
export function useDraftSubmit<Output, Resource extends { id: string }>({
  deleteDraft,
  saveResource,
  successMessage,
  getDetailKey,
  closeForm,
  onError,
}: DraftSubmitOptions<Output, Resource>): (values: Output) => Promise<void> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return async (values) => {
    Keyboard.dismiss();
    try {
      const resource = await saveResource(values);
      deleteDraft();
      invalidateContent(queryClient);
      queryClient.setQueryData(getDetailKey(resource.id), resource);
      if (successMessage) showToast(successMessage);
      if (navigation.isFocused()) closeForm(resource);
    } catch (error) {
      await onError(error, values);
    }
  };
}
