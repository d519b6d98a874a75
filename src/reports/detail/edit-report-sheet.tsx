import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import type { Report } from '@/api/schema';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { ErrorNotice } from '@/ui/request-error';
import { Sheet } from '@/ui/sheet';

import {
  ReportDetailsFields,
  useReportDetailsForm,
  type ReportDetails,
} from '../report-details-form';
import { useUpdateReportMutation } from '../report-queries';

interface EditReportSheetProps {
  report: Report;
  isOpen: boolean;
  onClose: () => void;
}

export function EditReportSheet({ report, ...controls }: EditReportSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const form = useReportDetailsForm(report);
  const updateMutation = useUpdateReportMutation(report.id);

  function saveDetails({ reportDate, ...fields }: ReportDetails): void {
    // Sending an unchanged date would settle a date suggestion that the member has not answered.
    const isDateChanged = reportDate !== null && reportDate !== report.reportDate;
    updateMutation.mutate(isDateChanged ? { ...fields, reportDate } : fields, {
      onSuccess: controls.onClose,
    });
  }

  return (
    <Sheet
      {...controls}
      title={strings.reports.detail.editTitle}
      hasUnsavedChanges={form.formState.isDirty}
      onClosed={() => {
        form.reset(undefined, { keepDirtyValues: false });
        updateMutation.reset();
      }}
      footer={
        <>
          <ErrorNotice error={updateMutation.error} />
          <Button
            label={strings.common.save}
            isDisabled={!isOnline}
            isLoading={updateMutation.isPending}
            onPress={form.handleSubmit(saveDetails)}
          />
        </>
      }
    >
      <ReportDetailsFields control={form.control} />
    </Sheet>
  );
}
