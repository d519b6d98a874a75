import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/request-error';

import { isPdfPromptError } from './pdf-prompts';
import type { ReportUploadState } from './use-report-upload';

const text = strings.reports.add;

interface UploadFooterProps {
  upload: ReportUploadState;
  isDisabled: boolean;
  onSubmit: () => void;
}

export function UploadFooter({ upload, isDisabled, onSubmit }: UploadFooterProps): ReactElement {
  const isOnline = useIsOnline();
  if (upload.isUploading) {
    return <Button label={text.cancelUpload} variant="secondary" onPress={upload.cancelUpload} />;
  }
  const error = isPdfPromptError(upload.error) ? null : upload.error;
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={error ? strings.common.retry : text.submit}
        isDisabled={isDisabled || !isOnline}
        onPress={onSubmit}
      />
    </>
  );
}
