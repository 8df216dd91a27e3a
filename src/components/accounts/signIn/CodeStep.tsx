import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sendSignInCode, signInWithCode } from '@/api/accounts';
import type { Schemas } from '@/api/types';
import { FormError } from '@/components/forms/FormError';
import { Button } from '@/components/ui/Button';
import { useCodeEntry } from '@/hooks/accounts/useCodeEntry';

import { CodeField } from '../CodeField';
import { ResendButton } from '../ResendButton';
import { SignInStep } from './SignInStep';

interface CodeStepProps {
  email: string;
  onSignedIn: (result: Schemas['SignInResult']) => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onSignedIn, onChangeEmail }: CodeStepProps) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const entry = useCodeEntry({
    emptyCodes: { code: '' },
    onSubmit: async ({ code }) => onSignedIn(await signInWithCode({ email, code, language })),
    submitsWhenComplete: true,
  });

  return (
    <SignInStep title={t('accounts.signIn.codeTitle')} intro={t('accounts.code.intro', { email })}>
      <CodeField label={t('accounts.code.label')} autoFocus {...entry.getFieldProps('code')} />
      <FormError message={entry.errorMessage} />
      <Button
        label={t(entry.errorMessage ? 'common.retry' : 'accounts.signIn.continue')}
        className="mt-1"
        disabled={!entry.isComplete}
        isLoading={entry.isSubmitting}
        onPress={entry.submit}
      />
      <View>
        <ResendButton
          sendCode={() => sendSignInCode({ email, language })}
          onSent={entry.clearCodes}
        />
        <Button
          label={t('accounts.signIn.changeAddress')}
          variant="plain"
          isCompact
          onPress={onChangeEmail}
        />
      </View>
    </SignInStep>
  );
}
