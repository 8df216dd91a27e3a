import { useTranslation } from 'react-i18next';

import { FormError } from '@/components/forms/FormError';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@/hooks/accounts/accountSchemas';
import { useAccountForm } from '@/hooks/accounts/useAccountForm';
import { useSaveAccount } from '@/hooks/accounts/useSaveAccount';

import { SignInStep } from './SignInStep';

export function DisplayNameStep({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation();
  const saveAccount = useSaveAccount();
  const { form, submit, isSubmitting, errorMessage } = useAccountForm({
    schema: displayNameSchema,
    defaultValues: { displayName: '' },
    onSubmit: async (values) => {
      await saveAccount(values);
      onSaved();
    },
  });

  return (
    <SignInStep title={t('accounts.signIn.nameTitle')} intro={t('accounts.signIn.nameIntro')}>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('accounts.editProfile.displayName')}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <Button
        label={t('accounts.signIn.continue')}
        className="mt-1"
        isLoading={isSubmitting}
        onPress={submit}
      />
    </SignInStep>
  );
}
