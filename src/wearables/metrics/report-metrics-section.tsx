import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MetricAverage } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { Card, Divider } from '@/ui/card';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';

import { useReportMetricsQuery } from '../wearable-queries';
import { MetricLabel } from './metric-label';
import { MetricValue } from './metric-value';

const text = strings.wearables.reportContext;

function AverageCell({ average }: { average: MetricAverage }): ReactElement {
  return (
    <View accessible className="min-w-[50%] gap-1 pr-2">
      <MetricLabel metric={average.metric} />
      <MetricValue value={average.displayAverage} unit={average.displayUnit} variant="heading" />
    </View>
  );
}

interface ReportMetricsSectionProps {
  reportId: string;
  /** Names the report in the title, on a screen that shows several. */
  reportDate?: string;
}

/** Wearable averages for the 30 days before a report. Renders nothing when there are none. */
export function ReportMetricsSection({
  reportId,
  reportDate,
}: ReportMetricsSectionProps): ReactElement | null {
  const averages = useReportMetricsQuery(reportId).data;
  if (!averages?.length) return null;
  const dayCounts = averages.map((average) => average.dayCount);
  return (
    <View className="gap-card-gap">
      <SectionLabel title={reportDate ? text.datedTitle(formatDate(reportDate)) : text.title} />
      <Card className="gap-4">
        <View className="flex-row flex-wrap gap-y-4">
          {averages.map((average) => (
            <AverageCell key={average.metric} average={average} />
          ))}
        </View>
        <Divider />
        <Text variant="caption" color="tertiary">
          {text.note(Math.min(...dayCounts), Math.max(...dayCounts))}
        </Text>
      </Card>
    </View>
  );
}
