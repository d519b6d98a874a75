import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { strings } from '@/i18n';
import { playSuccessHaptic } from '@/ui/haptics';
import { ProgressBar } from '@/ui/progress-bar';
import { StackScreen } from '@/ui/screen';
import { useUnsavedChangesGuard } from '@/ui/use-unsaved-changes-guard';

import {
  ReportDetailsFields,
  useReportDetailsForm,
  type ReportDetails,
} from '../report-details-form';
import { DocumentRow } from './document-row';
import { PdfPrompts } from './pdf-prompts';
import { PhotoGrid } from './photo-grid';
import { PickErrorNotice } from './pick-error-notice';
import type { PdfOptions } from './report-uploader';
import { SourceChooser } from './source-chooser';
import { UploadFooter } from './upload-footer';
import { UploadProgressCard } from './upload-progress-card';
import { isImage, usePickedFiles, type PickedFiles } from './use-picked-files';
import { useReportUpload } from './use-report-upload';

const text = strings.reports.add;

interface DraftFormProps {
  pickedFiles: PickedFiles;
  control: Control<ReportDetails>;
}

function DraftForm({ pickedFiles, control }: DraftFormProps): ReactElement {
  const [firstFile] = pickedFiles.files;
  return (
    <>
      {pickedFiles.error && <PickErrorNotice error={pickedFiles.error} />}
      {pickedFiles.isPicking && <ProgressBar accessibilityLabel={strings.common.loading} />}
      {firstFile ? (
        <View className="gap-5">
          {isImage(firstFile) ? (
            <PhotoGrid pickedFiles={pickedFiles} />
          ) : (
            <DocumentRow file={firstFile} onRemove={() => pickedFiles.removeFile(0)} />
          )}
          <ReportDetailsFields control={control} isNewReport />
        </View>
      ) : (
        <SourceChooser onSelect={pickedFiles.addFiles} />
      )}
    </>
  );
}

export function AddReportScreen(): ReactElement {
  const form = useReportDetailsForm();
  const pickedFiles = usePickedFiles();
  const [firstFile] = pickedFiles.files;
  const { discardDialog, allowExit } = useUnsavedChangesGuard(firstFile !== undefined);
  const upload = useReportUpload(pickedFiles.files, (reportId) => {
    playSuccessHaptic();
    allowExit();
    router.replace(`/reports/${reportId}`);
  });

  function submitReport(pdfOptions?: PdfOptions): void {
    void form.handleSubmit((details) => upload.startUpload(details, pdfOptions))();
  }

  return (
    <StackScreen
      overline={text.overline}
      title={text.title}
      subtitle={firstFile ? undefined : text.subtitle}
      footer={
        firstFile && (
          <UploadFooter
            upload={upload}
            isDisabled={pickedFiles.isPicking}
            onSubmit={submitReport}
          />
        )
      }
    >
      {upload.isUploading ? (
        <UploadProgressCard progress={upload.progress} />
      ) : (
        <DraftForm pickedFiles={pickedFiles} control={form.control} />
      )}
      {firstFile && <PdfPrompts file={firstFile} error={upload.error} onSubmit={submitReport} />}
      {discardDialog}
    </StackScreen>
  );
}
