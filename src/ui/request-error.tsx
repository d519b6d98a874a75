import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/error-message';

import { Notice } from './notice';
import { showToast } from './toast';

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), isError: true });
}

/** Shows a failed write inside a form or an overlay. Renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}
