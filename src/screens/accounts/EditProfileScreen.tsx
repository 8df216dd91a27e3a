import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/accounts';
import { AvatarField } from '@/components/accounts/profile/AvatarField';
import { FormError } from '@/components/forms/FormError';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { MAX_BIO_LENGTH, MAX_DISPLAY_NAME_LENGTH } from '@/hooks/accounts/accountSchemas';
import { useProfileForm } from '@/hooks/accounts/useProfileForm';

export function EditProfileScreen({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { form, ...profile } = useProfileForm(account);
  return (
    <FormScreen
      title={t('accounts.profile.edit')}
      footer={
        <>
          <FormError message={profile.errorMessage} />
          <Button
            label={t('common.form.saveChanges')}
            disabled={profile.isUploading}
            isLoading={profile.isSubmitting}
            onPress={profile.submit}
          />
        </>
      }
    >
      <AvatarField
        user={{ ...account, avatarUrl: profile.avatarUrl }}
        isUploading={profile.isUploading}
        onPick={profile.pickAvatar}
        onRemove={profile.removeAvatar}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('accounts.editProfile.displayName')}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        control={form.control}
        name="bio"
        label={t('accounts.editProfile.bio')}
        placeholder={t('accounts.editProfile.bioPlaceholder')}
        characterLimit={MAX_BIO_LENGTH}
        multiline
      />
    </FormScreen>
  );
}
