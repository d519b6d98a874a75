import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Files from 'lucide-react-native/icons/files';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { ReportDetail, ReportUpdate } from '@/api/schema';
import { DateField } from '@/device/date-field';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { Action } from '@/ui/action';
import { Notice } from '@/ui/notice';
import { showErrorToast } from '@/ui/request-error';

import { openReport } from '../report-navigation';
import { useUpdateReportMutation } from '../report-queries';
import { DecisionNotice } from './decision-notice';

const text = strings.reports.detail;

interface WarningProps {
  report: ReportDetail;
  isDisabled: boolean;
  onUpdate: (update: ReportUpdate) => void;
}

function DateWarning({ report, isDisabled, onUpdate }: WarningProps): ReactElement | null {
  const { reportDate, dateSuggestion } = report;

  function createDateAction(date: string, formatLabel: (date: string) => string): Action {
    const label = formatLabel(formatDate(date));
    return { label, isDisabled, onPress: () => onUpdate({ reportDate: date }) };
  }

  if (reportDate === null) {
    return (
      <Notice tone="info" icon={CalendarDays} {...text.missingDate}>
        <View className="mt-2">
          <DateField
            label={strings.reports.fields.date}
            placeholder={strings.reports.fields.noDate}
            value={null}
            isDisabled={isDisabled}
            onChange={(date) => onUpdate({ reportDate: date })}
          />
        </View>
      </Notice>
    );
  }
  if (!dateSuggestion) return null;
  const formatMessage = text.dateSuggestion[dateSuggestion.reason];
  return (
    <DecisionNotice
      tone="info"
      icon={CalendarDays}
      title={text.dateSuggestion.title}
      message={formatMessage(formatDate(reportDate), formatDate(dateSuggestion.date))}
      actions={[
        createDateAction(dateSuggestion.date, text.dateSuggestion.use),
        createDateAction(reportDate, text.dateSuggestion.keep),
      ]}
    />
  );
}

function OriginWarnings({
  report,
  isDisabled,
  onUpdate,
  onDelete,
}: WarningProps & { onDelete: () => void }): ReactElement {
  const { duplicateOfReportId, hasBirthDateMismatch } = report;
  const actions: Action[] = [
    { label: text.keepReport, isDisabled, onPress: () => onUpdate({ dismissWarnings: true }) },
    { label: text.discardReport, isDisabled, onPress: onDelete },
  ];
  return (
    <>
      {hasBirthDateMismatch && (
        <DecisionNotice
          tone="warning"
          icon={UserRoundX}
          {...text.birthDateMismatch}
          actions={actions}
        />
      )}
      {duplicateOfReportId !== null && (
        <DecisionNotice
          tone="warning"
          icon={Files}
          {...text.duplicate}
          actions={[
            ...actions,
            { label: text.openDuplicate, onPress: () => openReport(duplicateOfReportId) },
          ]}
        />
      )}
    </>
  );
}

interface ReportWarningsProps {
  report: ReportDetail;
  onDelete: () => void;
}

/** Asks about a report that may be someone else's, a duplicate, undated or misdated. */
export function ReportWarnings({ report, onDelete }: ReportWarningsProps): ReactElement {
  const isOnline = useIsOnline();
  const updateMutation = useUpdateReportMutation(report.id);
  const warningProps: WarningProps = {
    report,
    isDisabled: !isOnline || updateMutation.isPending,
    onUpdate: (update) => updateMutation.mutate(update, { onError: showErrorToast }),
  };
  return (
    <>
      <OriginWarnings {...warningProps} onDelete={onDelete} />
      <DateWarning {...warningProps} />
    </>
  );
}
