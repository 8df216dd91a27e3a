import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changePassword, sendPasswordChangeCode, type Account } from '@/api/accounts';
import { PasswordField } from '@/components/accounts/PasswordField';
import { CodeConfirmation } from '@/components/accounts/settings/CodeConfirmation';
import { CodeRequest } from '@/components/accounts/settings/CodeRequest';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@/hooks/accounts/accountSchemas';
import { useAccountForm } from '@/hooks/accounts/useAccountForm';
import { replaceAccount } from '@/stores/accountStore';
import { showToast } from '@/stores/feedbackStore';

export function ChangePasswordScreen({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [password, setPassword] = useState<string | null>(null);
  const { form, ...request } = useAccountForm({
    schema: newPasswordSchema,
    defaultValues: { password: '' },
    onSubmit: async (values) => {
      await sendPasswordChangeCode();
      setPassword(values.password);
    },
  });
  const title = t(`accounts.changePassword.${account.hasPassword ? 'changeTitle' : 'setTitle'}`);

  if (password === null) {
    return (
      <CodeRequest
        title={title}
        intro={t('accounts.changePassword.intro')}
        submitLabel={t('accounts.code.send')}
        {...request}
      >
        <PasswordField
          control={form.control}
          name="password"
          label={t('accounts.changePassword.newPassword')}
          hint={t('accounts.changePassword.hint', { limit: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          returnKeyType="send"
          onSubmitEditing={request.submit}
        />
      </CodeRequest>
    );
  }
  return (
    <CodeConfirmation
      title={title}
      fields={[{ name: 'code', label: t('accounts.code.label'), email: account.email }]}
      confirmLabel={t('accounts.changePassword.save')}
      sendCodes={sendPasswordChangeCode}
      onConfirm={async ({ code }) => {
        replaceAccount(await changePassword({ password, code }));
        showToast(t('accounts.changePassword.done'));
        if (navigation.isFocused()) navigation.goBack();
      }}
    />
  );
}
