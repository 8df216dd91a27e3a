import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError } from '@/api/ApiError';
import { describeError } from '@/i18n/errorMessages';
import { CODE_LENGTH } from '@/lib/accounts/oneTimeCode';

interface CodeEntryOptions<Name extends string> {
  /** One empty string for each code field of the request. */
  emptyCodes: Record<Name, string>;
  onSubmit: (codes: Record<Name, string>) => Promise<void>;
  /** False when the user must confirm with a button. */
  submitsWhenComplete: boolean;
}

function areCodesComplete(codes: Record<string, string>): boolean {
  return Object.values(codes).every((code) => code.length === CODE_LENGTH);
}

export function useCodeEntry<Name extends string>({
  emptyCodes,
  onSubmit,
  submitsWhenComplete,
}: CodeEntryOptions<Name>) {
  const [codes, setCodes] = useState(emptyCodes);

  function findRejectedName(error: unknown): string | undefined {
    const fieldNames = error instanceof ApiError ? Object.keys(error.fields) : [];
    return fieldNames.find((name) => name in emptyCodes);
  }

  const submission = useMutation({
    mutationFn: onSubmit,
    onError: (error) => {
      const rejectedName = findRejectedName(error);
      if (rejectedName) setCodes((current) => ({ ...current, [rejectedName]: '' }));
    },
  });
  const rejectedName = findRejectedName(submission.error);
  const errorMessage = submission.error ? describeError(submission.error) : undefined;

  function changeCode(name: Name, code: string): void {
    if (submission.isPending) return;
    const nextCodes = { ...codes, [name]: code };
    setCodes(nextCodes);
    if (submitsWhenComplete && areCodesComplete(nextCodes)) submission.mutate(nextCodes);
    else submission.reset();
  }

  return {
    getFieldProps: (name: Name) => ({
      value: codes[name],
      error: name === rejectedName ? errorMessage : undefined,
      onChange: (code: string) => changeCode(name, code),
    }),
    errorMessage: rejectedName ? undefined : errorMessage,
    isComplete: areCodesComplete(codes),
    isSubmitting: submission.isPending,
    submit: () => submission.mutate(codes),
    clearCodes: () => {
      setCodes(emptyCodes);
      submission.reset();
    },
  };
}
