import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import { useState, type ReactElement } from 'react';

import type { MetricOverview, MetricSeries } from '@/api/schema';
import { strings } from '@/i18n';
import { AskAboutButton } from '@/ui/ask-about-button';
import { Card, Divider } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { QueryView } from '@/ui/query-view';
import { StackScreen } from '@/ui/screen';
import { SectionLabel } from '@/ui/section-label';
import { SegmentedControl } from '@/ui/segmented-control';
import { CardSkeleton } from '@/ui/skeleton';
import { SourceLink } from '@/ui/source-link';
import { Text } from '@/ui/text';

import { openConnections } from '../wearable-navigation';
import { metricOverviewQuery } from '../wearable-queries';
import { MetricChartCard } from './metric-chart-card';
import { MetricDayList } from './metric-day-list';
import { METRICS } from './metric-definitions';
import { selectWindow } from './metric-window';
import { PatternProgress } from './pattern-progress';

const text = strings.wearables.metric;

const DEFAULT_WINDOW_DAYS = 30;
const WINDOW_OPTIONS = [7, 30, 90].map((value) => ({ value, label: text.dayCount(value) }));

interface MetricDetailProps {
  series: MetricSeries;
  overview: MetricOverview;
}

function MetricDetail({ series, overview }: MetricDetailProps): ReactElement {
  const [windowDays, setWindowDays] = useState(DEFAULT_WINDOW_DAYS);
  const metricWindow = selectWindow(series, overview.endDate, windowDays);
  return (
    <>
      <SegmentedControl
        accessibilityLabel={text.period}
        options={WINDOW_OPTIONS}
        value={windowDays}
        onChange={setWindowDays}
      />
      <MetricChartCard key={metricWindow.startDate} series={series} metricWindow={metricWindow} />
      <PatternProgress overview={overview} />
      <SectionLabel title={text.aboutTitle} />
      <Card className="gap-3">
        <Text color="secondary">{series.description}</Text>
        <Divider />
        <SourceLink source={series.source} />
        <AskAboutButton question={text.question(series.name, windowDays)} />
      </Card>
      {metricWindow.points.length > 0 && (
        <>
          <SectionLabel title={text.daysTitle} />
          <MetricDayList series={series} days={metricWindow.days} />
        </>
      )}
    </>
  );
}

export function MetricScreen(): ReactElement {
  const params = useLocalSearchParams<{ metric: string }>();
  const query = useQuery(metricOverviewQuery);
  const metric = METRICS.find((candidate) => candidate === params.metric);
  const series = query.data?.items.find((item) => item.metric === metric);
  const { metrics, providers, title } = strings.wearables;
  return (
    <StackScreen
      overline={series ? text.provider(providers[series.provider]) : metric && title}
      title={metric ? metrics[metric] : title}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<CardSkeleton />}>
        {(overview) =>
          series ? (
            <MetricDetail series={series} overview={overview} />
          ) : (
            <EmptyState
              icon={Watch}
              tone="pattern"
              {...text.empty}
              action={{ label: text.openConnections, onPress: openConnections }}
            />
          )
        }
      </QueryView>
    </StackScreen>
  );
}
