import type { ReactElement } from 'react';

import type { ReportDetail, ResultRow } from '@/api/schema';
import { strings } from '@/i18n';
import { ExplanationSections } from '@/trends/explanation-card';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useDeferredAction } from '@/ui/use-deferred-action';

import { LineCrop } from '../pages/line-crop';
import { openPage, openResultEditor } from '../report-navigation';
import { describeReportDate } from '../report-text';
import { ResultActions } from './result-actions';
import { getResultKind } from './result-kind';
import { describeStatus } from './result-text';
import { ResultValue } from './result-value';
import { ProvisionalValue, ReviewPanel } from './review-panel';

const text = strings.reports.results;

interface ResultSheetProps {
  report: ReportDetail;
  row: ResultRow;
  isOpen: boolean;
  onClose: () => void;
}

export function ResultSheet({ report, row, ...controls }: ResultSheetProps): ReactElement {
  const { deferAction, runDeferredAction } = useDeferredAction();
  const kind = getResultKind(row);

  function navigateAfterClosing(navigate: () => void): void {
    deferAction(navigate);
    controls.onClose();
  }

  function editRow(): void {
    navigateAfterClosing(() => openResultEditor({ reportId: report.id, rowId: row.id }));
  }

  return (
    <Sheet
      {...controls}
      title={row.name}
      subtitle={`${row.panelName ?? describeStatus(row)} · ${describeReportDate(report)}`}
      onClosed={runDeferredAction}
      footer={
        kind !== 'unconfirmed' && (
          <ResultActions
            row={row}
            reportDate={report.reportDate}
            onEdit={editRow}
            onNavigate={navigateAfterClosing}
          />
        )
      }
    >
      {kind === 'interpreted' && <ResultValue row={row} />}
      {row.criticalNotice ? <Notice tone="danger" message={row.criticalNotice} /> : null}
      <LineCrop
        report={report}
        row={row}
        onOpenPage={(target) => navigateAfterClosing(() => openPage(target))}
      />
      {row.pageNumber === null && <Notice tone="neutral" message={text.addedByMember} />}
      {kind === 'unconfirmed' && <ReviewPanel key={row.id} row={row} onEdit={editRow} />}
      {kind === 'notInterpreted' && (
        <>
          <ProvisionalValue row={row} />
          <Text color="secondary">{text.notInterpretedMessage}</Text>
        </>
      )}
      {row.explanation && (
        <ExplanationSections explanation={row.explanation} titles={text.explanation} />
      )}
    </Sheet>
  );
}
