import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { type FailureCode, getErrorMessage, toApiError } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n';

/** Like `getErrorMessage`, and says how long a rate limit lasts. */
function getAccountErrorMessage(error: unknown): string {
  const { retryAfterSeconds } = toApiError(error);
  if (!retryAfterSeconds) return getErrorMessage(error);
  return i18n.t('accounts.rateLimited', { count: Math.ceil(retryAfterSeconds / 60) });
}

/** Returns an `onError` that shows a failure beside the field it concerns, or as `errors.root`. */
export function createFormErrorHandler<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  fieldsByCode: Partial<Record<FailureCode, FieldPath<Values>>> = {},
) {
  return (error: unknown) => {
    const { code, fieldErrors } = toApiError(error);
    // The server checks an address more strictly than the form does.
    if (fieldErrors.some(({ field }) => field === 'email')) {
      form.setError('email' as FieldPath<Values>, { message: i18n.t('accounts.validation.email') });
    } else {
      form.setError(fieldsByCode[code] ?? 'root', { message: getAccountErrorMessage(error) });
    }
  };
}
