import { strings } from '@/i18n';

import { ApiError } from './api-error';

/** Returns the text to show a member for any error. A server's `message` is never shown. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return strings.errors.unexpected;
  // A newer server can send a code that this build does not know.
  const message = strings.errors.byCode[error.code] ?? strings.errors.unexpected;
  return typeof message === 'string' ? message : message(error);
}
