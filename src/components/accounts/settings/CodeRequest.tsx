import type { ReactNode } from 'react';

import { FormError } from '@/components/forms/FormError';
import { FormScreen } from '@/components/forms/FormScreen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface CodeRequestProps {
  title: string;
  intro: string;
  submitLabel: string;
  errorMessage: string | undefined;
  isSubmitting: boolean;
  submit: () => void;
  children: ReactNode;
}

/** The first step of an account change, which ends by emailing the codes. */
export function CodeRequest({
  title,
  intro,
  submitLabel,
  errorMessage,
  isSubmitting,
  submit,
  children,
}: CodeRequestProps) {
  return (
    <FormScreen
      title={title}
      footer={
        <>
          <FormError message={errorMessage} />
          <Button label={submitLabel} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <Text color="textMuted">{intro}</Text>
      {children}
    </FormScreen>
  );
}
