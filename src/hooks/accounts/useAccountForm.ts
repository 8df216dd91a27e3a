import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { ZodType } from 'zod';

import { ApiError } from '@/api/ApiError';
import { describeError, translateErrorCode } from '@/i18n/errorMessages';

interface AccountFormOptions<Values> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<void>;
}

/** A form that shows every failure inline: beside its field, or else as `errorMessage`. */
export function useAccountForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: AccountFormOptions<Values>) {
  const form = useForm<Values, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;

  async function submitValues(values: Values): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = error instanceof ApiError ? Object.entries(error.fields) : [];
      const fieldError = fieldErrors.find(([name]) => name in values);
      const [name, message] = fieldError
        ? [fieldError[0] as Path<Values>, translateErrorCode(fieldError[1], 'invalid_field')]
        : (['root', describeError(error)] as const);
      form.setError(name, { message });
    }
  }

  function submit(): void {
    if (!isSubmitting) void form.handleSubmit(submitValues)();
  }

  return { form, submit, isSubmitting, errorMessage: errors.root?.message };
}
