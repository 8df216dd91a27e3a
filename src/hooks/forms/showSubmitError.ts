import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/api/ApiError';
import { showFailureToast } from '@/hooks/common/showFailureToast';
import { translateErrorCode } from '@/i18n/errorMessages';

/** Shows a refusal beside each form field that it names, and as a toast. */
export function showSubmitError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const fieldErrors = error instanceof ApiError ? Object.entries(error.fields) : [];
  for (const [apiFieldName, code] of fieldErrors) {
    // A form holds the resource whose id the request sends: `spot` for `spotId`.
    const fieldName = apiFieldName.replace(/Id$/, '');
    if (fieldName in form.getValues()) {
      form.setError(fieldName as Path<Values>, {
        message: translateErrorCode(code, 'invalid_field'),
      });
    }
  }
  showFailureToast(error);
}
