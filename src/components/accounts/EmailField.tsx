import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';

export function EmailField<Values extends FieldValues>(
  props: ComponentProps<typeof FormTextField<Values, Values>>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      placeholder={t('accounts.signIn.emailPlaceholder')}
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
