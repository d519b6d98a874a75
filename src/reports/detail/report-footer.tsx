import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { ReportDetail } from '@/api/schema';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { ReportMetricsSection } from '@/wearables/metrics/report-metrics-section';

import { openResultEditor } from '../report-navigation';
import { GlossarySection } from './narrative-sections';

const text = strings.reports.detail;

/** Everything below the list of results. */
export function ReportFooter({ report }: { report: ReportDetail }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View className="gap-card-gap">
      {report.rows.length > 0 && (
        <Button
          label={text.addMissedResult}
          icon={Plus}
          variant="secondary"
          size="compact"
          isDisabled={!isOnline}
          onPress={() => openResultEditor({ reportId: report.id })}
        />
      )}
      <ReportMetricsSection reportId={report.id} />
      <GlossarySection terms={report.narrative?.terms ?? []} />
      <Text variant="caption" color="tertiary" className="px-2 pt-3 text-center">
        {text.disclaimer}
      </Text>
    </View>
  );
}
