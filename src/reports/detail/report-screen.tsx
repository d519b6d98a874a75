import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { ReportDetail } from '@/api/schema';
import { reportListQuery } from '@/api/shared-queries';
import { strings } from '@/i18n';
import { DestructiveDialog } from '@/ui/destructive-dialog';
import { navigateBack } from '@/ui/navigate-back';
import { FixedScreen, StackScreen } from '@/ui/screen';
import { NavigationBar } from '@/ui/screen-header';
import { useTitleCollapse } from '@/ui/use-title-collapse';

import { ReportFallback } from '../report-fallback';
import { removeDeletedReport, useDeleteReportMutation, useReportQuery } from '../report-queries';
import { isDamaged, isExtracted } from '../report-status';
import { describeReport } from '../report-text';
import { ResultSheet } from '../results/result-sheet';
import { ReportFooter } from './report-footer';
import { ReportMenu } from './report-menu';
import { ReportOverview } from './report-overview';
import { ResultList } from './result-list';

const text = strings.reports.detail;

interface ReportViewProps {
  report: ReportDetail;
  highlightedRowId?: string;
}

function ReportView({ report, highlightedRowId }: ReportViewProps): ReactElement {
  const { isTitleCollapsed, onScroll } = useTitleCollapse();
  const deleteMutation = useDeleteReportMutation(report.id);
  const [openOverlay, setOpenOverlay] = useState<'result' | 'delete' | null>(null);
  const [selectedRowId, setSelectedRowId] = useState<string>();
  const selectedRow = report.rows.find((row) => row.id === selectedRowId);
  const closeOverlay = (): void => setOpenOverlay(null);
  const requestDeletion = (): void => setOpenOverlay('delete');

  function openResult(rowId: string): void {
    setSelectedRowId(rowId);
    setOpenOverlay('result');
  }

  return (
    <FixedScreen>
      <NavigationBar
        title={isTitleCollapsed ? report.title : undefined}
        actions={!isDamaged(report) && <ReportMenu report={report} onDelete={requestDeletion} />}
      />
      <ResultList
        report={report}
        highlightedRowId={highlightedRowId}
        onOpenResult={openResult}
        onScroll={onScroll}
        ListHeaderComponent={
          <ReportOverview report={report} onOpenResult={openResult} onDelete={requestDeletion} />
        }
        ListFooterComponent={isExtracted(report) ? <ReportFooter report={report} /> : null}
      />
      {selectedRow && (
        <ResultSheet
          report={report}
          row={selectedRow}
          isOpen={openOverlay === 'result'}
          onClose={closeOverlay}
        />
      )}
      <DestructiveDialog
        text={text.deletion}
        mutation={deleteMutation}
        isOpen={openOverlay === 'delete'}
        onClose={closeOverlay}
        onCompleted={() => {
          navigateBack();
          void removeDeletedReport(report.id);
        }}
      />
    </FixedScreen>
  );
}

export function ReportScreen(): ReactElement {
  const { reportId, rowId } = useLocalSearchParams<{ reportId: string; rowId?: string }>();
  const query = useReportQuery(reportId);
  const listedReports = useQuery({ ...reportListQuery, enabled: false }).data;
  if (query.data) return <ReportView report={query.data} highlightedRowId={rowId} />;

  const listedReport = listedReports?.find((report) => report.id === reportId);
  return (
    <StackScreen
      overline={listedReport && describeReport(listedReport)}
      title={listedReport?.title ?? text.fallbackTitle}
    >
      <ReportFallback query={query} />
    </StackScreen>
  );
}
