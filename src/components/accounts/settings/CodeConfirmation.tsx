import { useTranslation } from 'react-i18next';

import { FormError } from '@/components/forms/FormError';
import { FormScreen } from '@/components/forms/FormScreen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCodeEntry } from '@/hooks/accounts/useCodeEntry';

import { CodeField } from '../CodeField';
import { ResendButton } from '../ResendButton';

interface CodeConfirmationProps<Name extends string> {
  title: string;
  fields: { name: Name; label: string; email: string }[];
  confirmLabel: string;
  /** A destructive change waits for its button. Any other is submitted with the last digit. */
  isDestructive?: boolean;
  sendCodes: () => Promise<void>;
  onConfirm: (codes: Record<Name, string>) => Promise<void>;
}

/** The second step of an account change, in which the user enters the emailed codes. */
export function CodeConfirmation<Name extends string>({
  title,
  fields,
  confirmLabel,
  isDestructive,
  sendCodes,
  onConfirm,
}: CodeConfirmationProps<Name>) {
  const { t } = useTranslation();
  const entry = useCodeEntry({
    emptyCodes: Object.fromEntries(fields.map(({ name }) => [name, ''])) as Record<Name, string>,
    onSubmit: onConfirm,
    submitsWhenComplete: !isDestructive,
  });

  return (
    <FormScreen
      title={title}
      footer={
        <>
          <FormError message={entry.errorMessage} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            disabled={!entry.isComplete}
            isLoading={entry.isSubmitting}
            onPress={entry.submit}
          />
        </>
      }
    >
      <Text color="textMuted">{t('accounts.code.confirmIntro')}</Text>
      {fields.map(({ name, label, email }, index) => (
        <CodeField
          key={name}
          label={label}
          hint={t('accounts.code.sentTo', { email })}
          autoFocus={index === 0}
          {...entry.getFieldProps(name)}
        />
      ))}
      <ResendButton sendCode={sendCodes} onSent={entry.clearCodes} />
    </FormScreen>
  );
}
