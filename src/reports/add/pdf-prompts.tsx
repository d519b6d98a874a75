import { useState, type ReactElement } from 'react';

import { hasErrorCode } from '@/api/api-error';
import type { PickedFile } from '@/device/pickers';

import { PageChooserSheet } from './page-chooser-sheet';
import { PasswordDialog } from './password-dialog';
import type { PdfOptions } from './report-uploader';

/** Returns true for a failure that `PdfPrompts` answers with a prompt. */
export function isPdfPromptError(error: unknown): boolean {
  return hasErrorCode(error, 'password_required', 'password_incorrect', 'too_many_pages');
}

interface PdfPromptsProps {
  file: PickedFile;
  /** The upload's last failure. Each one opens its prompt once. */
  error: Error | null;
  onSubmit: (options: PdfOptions) => void;
}

/** Asks for the password of a locked PDF, or for the pages to read of a long one. */
export function PdfPrompts({ file, error, onSubmit }: PdfPromptsProps): ReactElement {
  const [handledError, setHandledError] = useState<Error | null>(null);
  const isUnhandled = error !== handledError;
  const isTooLong = hasErrorCode(error, 'too_many_pages');
  const closePrompt = (): void => setHandledError(error);
  return (
    <>
      <PasswordDialog
        error={error}
        isOpen={isUnhandled && hasErrorCode(error, 'password_required', 'password_incorrect')}
        onClose={closePrompt}
        onSubmit={(password) => onSubmit({ password })}
      />
      <PageChooserSheet
        file={file}
        pageCount={isTooLong ? (error.pageCount ?? 0) : 0}
        isOpen={isUnhandled && isTooLong}
        onClose={closePrompt}
        onSubmit={(pageNumbers) => onSubmit({ pageNumbers })}
      />
    </>
  );
}
