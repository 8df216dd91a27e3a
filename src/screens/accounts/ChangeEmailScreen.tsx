import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeEmail, sendEmailChangeCodes, type Account } from '@/api/accounts';
import { EmailField } from '@/components/accounts/EmailField';
import { CodeConfirmation } from '@/components/accounts/settings/CodeConfirmation';
import { CodeRequest } from '@/components/accounts/settings/CodeRequest';
import { newEmailSchema } from '@/hooks/accounts/accountSchemas';
import { useAccountForm } from '@/hooks/accounts/useAccountForm';
import { replaceAccount } from '@/stores/accountStore';
import { showToast } from '@/stores/feedbackStore';

export function ChangeEmailScreen({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [newEmail, setNewEmail] = useState<string | null>(null);
  const { form, ...request } = useAccountForm({
    schema: newEmailSchema,
    defaultValues: { newEmail: '' },
    onSubmit: async (values) => {
      await sendEmailChangeCodes(values.newEmail);
      setNewEmail(values.newEmail);
    },
  });
  const title = t('accounts.changeEmail.title');

  if (newEmail === null) {
    return (
      <CodeRequest
        title={title}
        intro={t('accounts.changeEmail.intro', { email: account.email })}
        submitLabel={t('accounts.code.sendBoth')}
        {...request}
      >
        <EmailField
          control={form.control}
          name="newEmail"
          label={t('accounts.changeEmail.newEmail')}
          returnKeyType="send"
          onSubmitEditing={request.submit}
        />
      </CodeRequest>
    );
  }
  return (
    <CodeConfirmation
      title={title}
      fields={[
        { name: 'currentEmailCode', label: t('accounts.code.currentLabel'), email: account.email },
        { name: 'newEmailCode', label: t('accounts.code.newLabel'), email: newEmail },
      ]}
      confirmLabel={title}
      sendCodes={() => sendEmailChangeCodes(newEmail)}
      onConfirm={async (codes) => {
        replaceAccount(await changeEmail({ newEmail, ...codes }));
        showToast(t('accounts.changeEmail.done'));
        if (navigation.isFocused()) navigation.goBack();
      }}
    />
  );
}
