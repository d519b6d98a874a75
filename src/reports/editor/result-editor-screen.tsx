import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasErrorCode } from '@/api/api-error';
import { useIsOnline } from '@/api/connectivity';
import type { ReportDetail, ResultRow, ResultRowUpdate } from '@/api/schema';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { playSuccessHaptic } from '@/ui/haptics';
import { navigateBack } from '@/ui/navigate-back';
import { ErrorNotice } from '@/ui/request-error';
import { StackScreen } from '@/ui/screen';
import { showToast } from '@/ui/toast';
import { useUnsavedChangesGuard } from '@/ui/use-unsaved-changes-guard';

import { LineCrop } from '../pages/line-crop';
import { ReportFallback } from '../report-fallback';
import { openPage } from '../report-navigation';
import { useReportQuery } from '../report-queries';
import { useSaveRowMutation } from '../results/row-mutations';
import { RemoveResultButton } from './remove-result-button';
import { ResultFields } from './result-fields';
import { useResultForm } from './result-form';

const text = strings.reports.results.editor;

interface ResultEditorProps {
  report: ReportDetail;
  /** Undefined adds a row. */
  row: ResultRow | undefined;
}

function ResultEditor({ report, row }: ResultEditorProps): ReactElement {
  const isOnline = useIsOnline();
  const form = useResultForm(row);
  const { mutate, error, isPending } = useSaveRowMutation(report.id, row);
  const { discardDialog, allowExit } = useUnsavedChangesGuard(form.formState.isDirty);

  function closeEditor(): void {
    allowExit();
    navigateBack();
  }

  function saveResult(fields: ResultRowUpdate): void {
    mutate(fields, {
      onSuccess() {
        playSuccessHaptic();
        showToast({ message: text.saved });
        closeEditor();
      },
      onError(saveError) {
        if (!hasErrorCode(saveError, 'invalid_value')) return;
        form.setError('result', { message: text.errors.implausibleValue }, { shouldFocus: true });
      },
    });
  }

  return (
    <StackScreen
      overline={report.title}
      title={row ? text.editTitle : text.addTitle}
      subtitle={text.subtitle}
      footer={
        <>
          {!hasErrorCode(error, 'invalid_value') && <ErrorNotice error={error} />}
          <Button
            label={strings.common.save}
            isDisabled={!isOnline}
            isLoading={isPending}
            onPress={form.handleSubmit(saveResult)}
          />
        </>
      }
    >
      <View className="gap-5">
        {row && <LineCrop report={report} row={row} onOpenPage={openPage} />}
        <ResultFields form={form} row={row} />
      </View>
      {row && <RemoveResultButton row={row} onRemoved={closeEditor} />}
      {discardDialog}
    </StackScreen>
  );
}

export function ResultEditorScreen(): ReactElement {
  const { reportId, rowId } = useLocalSearchParams<{ reportId: string; rowId?: string }>();
  const query = useReportQuery(reportId);
  const row = query.data?.rows.find(({ id }) => id === rowId);
  if (query.data && (row || !rowId)) return <ResultEditor report={query.data} row={row} />;
  return (
    <StackScreen title={rowId ? text.editTitle : text.addTitle}>
      <ReportFallback query={query} notFound={text.notFound} />
    </StackScreen>
  );
}
