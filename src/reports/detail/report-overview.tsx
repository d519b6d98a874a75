import Camera from 'lucide-react-native/icons/camera';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { ReportDetail } from '@/api/schema';
import { strings } from '@/i18n';
import { EmptyState } from '@/ui/empty-state';
import { Entrance } from '@/ui/entrance';
import { Notice } from '@/ui/notice';
import { ScreenHeader } from '@/ui/screen-header';

import { OriginalCard } from '../pages/original-card';
import { openAddReport } from '../report-navigation';
import { isDamaged, isExtracted } from '../report-status';
import { describeReport } from '../report-text';
import { CriticalNotice } from './critical-notice';
import { FailureCard } from './failure-card';
import { NarrativeQuotes } from './narrative-sections';
import { ProcessingCard } from './processing-card';
import { ReportWarnings } from './report-warnings';
import { SummaryCard } from './summary-card';

const text = strings.reports.detail;

interface ReportOverviewProps {
  report: ReportDetail;
  onOpenResult: (rowId: string) => void;
  onDelete: () => void;
}

function ExtractedOverview({ report, onOpenResult, onDelete }: ReportOverviewProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Entrance className="gap-card-gap">
      <CriticalNotice rows={report.rows} onOpenResult={onOpenResult} />
      <ReportWarnings report={report} onDelete={onDelete} />
      <SummaryCard report={report} />
      {report.isRetakeAdvised && (
        <Notice
          tone="warning"
          icon={Camera}
          {...text.retake}
          action={{ label: text.addAnother, isDisabled: !isOnline, onPress: openAddReport }}
        />
      )}
    </Entrance>
  );
}

function DamagedReportState({ onDelete }: Pick<ReportOverviewProps, 'onDelete'>): ReactElement {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={FileX}
      tone="danger"
      {...text.failures.damaged_record}
      action={{
        ...text.menu.delete,
        variant: 'destructive',
        isDisabled: !isOnline,
        onPress: onDelete,
      }}
    />
  );
}

function OverviewContent(props: ReportOverviewProps): ReactElement {
  const { report, onDelete } = props;
  if (isDamaged(report)) return <DamagedReportState onDelete={onDelete} />;
  return (
    <>
      {report.status === 'processing' && <ProcessingCard />}
      {report.status === 'failed' && <FailureCard report={report} />}
      {isExtracted(report) && <ExtractedOverview {...props} />}
      {report.narrative && <NarrativeQuotes reportId={report.id} narrative={report.narrative} />}
      <OriginalCard report={report} />
    </>
  );
}

/** Everything above the list of results. */
export function ReportOverview(props: ReportOverviewProps): ReactElement {
  return (
    <View className="gap-card-gap pb-card-gap">
      <ScreenHeader overline={describeReport(props.report)} title={props.report.title} />
      <OverviewContent {...props} />
    </View>
  );
}
