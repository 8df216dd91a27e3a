import { useTranslation } from 'react-i18next';

import { sendSignInCode } from '@/api/accounts';
import { FormError } from '@/components/forms/FormError';
import { Button } from '@/components/ui/Button';
import { emailSchema } from '@/hooks/accounts/accountSchemas';
import { useAccountForm } from '@/hooks/accounts/useAccountForm';

import { EmailField } from '../EmailField';
import { SignInStep } from './SignInStep';

interface EmailStepProps {
  reason: string;
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onSwitchToPassword: (email: string) => void;
}

export function EmailStep({
  reason,
  initialEmail,
  onCodeSent,
  onSwitchToPassword,
}: EmailStepProps) {
  const { t, i18n } = useTranslation();
  const { form, submit, isSubmitting, errorMessage } = useAccountForm({
    schema: emailSchema,
    defaultValues: { email: initialEmail },
    onSubmit: async ({ email }) => {
      await sendSignInCode({ email, language: i18n.language });
      onCodeSent(email);
    },
  });

  return (
    <SignInStep
      title={t('accounts.signIn.headline')}
      intro={t('accounts.signIn.codeIntro', { reason })}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('accounts.signIn.email')}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <Button
        label={t('accounts.code.send')}
        className="mt-1"
        isLoading={isSubmitting}
        onPress={submit}
      />
      <Button
        label={t('accounts.signIn.usePassword')}
        variant="plain"
        isCompact
        onPress={() => onSwitchToPassword(form.getValues('email'))}
      />
    </SignInStep>
  );
}
