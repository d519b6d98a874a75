import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { ReportDetail } from '@/api/schema';
import { strings } from '@/i18n';
import { Entrance } from '@/ui/entrance';
import { Notice } from '@/ui/notice';
import { ScreenHeader } from '@/ui/screen-header';

import { OriginalCard } from '../pages/original-card';
import { openAddReport } from '../report-navigation';
import { isExtracted } from '../report-status';
import { describeReport } from '../report-text';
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
      {report.rows.map(({ id, name, needsReview, criticalNotice }) =>
        criticalNotice ? (
          <Notice
            key={id}
            tone="danger"
            title={needsReview ? text.unconfirmedCritical(name) : name}
            message={criticalNotice}
            action={{ label: text.viewResult, onPress: () => onOpenResult(id) }}
          />
        ) : null,
      )}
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

/** Everything above the list of results. */
export function ReportOverview(props: ReportOverviewProps): ReactElement {
  const { report } = props;
  return (
    <View className="gap-card-gap pb-card-gap">
      <ScreenHeader overline={describeReport(report)} title={report.title} />
      {report.status === 'processing' && <ProcessingCard />}
      {report.status === 'failed' && <FailureCard report={report} />}
      {isExtracted(report) && <ExtractedOverview {...props} />}
      <OriginalCard report={report} />
      {report.narrative && <NarrativeQuotes reportId={report.id} narrative={report.narrative} />}
    </View>
  );
}
