import { useTranslation } from 'react-i18next';

import { signInWithPassword } from '@/api/accounts';
import type { Schemas } from '@/api/types';
import { FormError } from '@/components/forms/FormError';
import { Button } from '@/components/ui/Button';
import { passwordSignInSchema } from '@/hooks/accounts/accountSchemas';
import { useAccountForm } from '@/hooks/accounts/useAccountForm';

import { EmailField } from '../EmailField';
import { PasswordField } from '../PasswordField';
import { SignInStep } from './SignInStep';

interface PasswordStepProps {
  reason: string;
  initialEmail: string;
  onSignedIn: (result: Schemas['SignInResult']) => Promise<void>;
  onSwitchToCode: (email: string) => void;
}

export function PasswordStep({
  reason,
  initialEmail,
  onSignedIn,
  onSwitchToCode,
}: PasswordStepProps) {
  const { t } = useTranslation();
  const { form, submit, isSubmitting, errorMessage } = useAccountForm({
    schema: passwordSignInSchema,
    defaultValues: { email: initialEmail, password: '' },
    onSubmit: async (values) => onSignedIn(await signInWithPassword(values)),
  });

  return (
    <SignInStep title={t('accounts.signIn.passwordTitle')} intro={reason}>
      <EmailField
        control={form.control}
        name="email"
        label={t('accounts.signIn.email')}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('accounts.signIn.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <Button
        label={t('accounts.signIn.action')}
        className="mt-1"
        isLoading={isSubmitting}
        onPress={submit}
      />
      <Button
        label={t('accounts.signIn.useCode')}
        variant="plain"
        isCompact
        onPress={() => onSwitchToCode(form.getValues('email'))}
      />
    </SignInStep>
  );
}
