import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/accounts';
import { useImageUpload } from '@/hooks/media/useImageUpload';
import { useAccountStore } from '@/stores/accountStore';
import { requestConfirmation, showToast } from '@/stores/feedbackStore';

import { profileSchema } from './accountSchemas';
import { useAccountForm } from './useAccountForm';
import { useSaveAccount } from './useSaveAccount';

export function useProfileForm({ id, displayName, bio, avatarUrl }: Account) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveAccount = useSaveAccount();
  const { pickAndUploadImage, isUploading, previewUri } = useImageUpload('public');
  const accountForm = useAccountForm({
    schema: profileSchema,
    defaultValues: { displayName, bio, avatar: { url: avatarUrl } },
    onSubmit: async ({ avatar, ...texts }) => {
      await saveAccount({ ...texts, avatarMediaId: avatar.id });
      showToast(t('accounts.editProfile.saved'));
      navigation.goBack();
    },
  });
  const { form, isSubmitting } = accountForm;
  const avatar = useWatch({ control: form.control, name: 'avatar' });
  const isOwnerSignedIn = useAccountStore((state) => state.account?.id === id);

  usePreventRemove(form.formState.isDirty && isOwnerSignedIn && !isSubmitting, ({ data }) =>
    requestConfirmation({
      title: t('accounts.editProfile.discardTitle'),
      message: t('accounts.editProfile.discardMessage'),
      confirmLabel: t('common.form.discard'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );

  function setAvatar(mediaId: string | null, url: string | null): void {
    form.setValue('avatar', { id: mediaId, url }, { shouldDirty: true });
  }

  async function pickAvatar(): Promise<void> {
    const media = await pickAndUploadImage();
    if (media) setAvatar(media.id, media.thumbnailUrl);
  }

  return {
    ...accountForm,
    avatarUrl: previewUri ?? avatar.url,
    isUploading,
    pickAvatar,
    removeAvatar: () => setAvatar(null, null),
  };
}
