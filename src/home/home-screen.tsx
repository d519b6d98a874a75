import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';

import { invalidateHealthData } from '@/api/invalidation';
import { reportListQuery } from '@/api/shared-queries';
import { strings } from '@/i18n';
import { formatWeekdayDate } from '@/i18n/dates';
import { SparksSection } from '@/sparks/sparks-section';
import { Entrance } from '@/ui/entrance';
import { IconButton } from '@/ui/icon-button';
import { QueryView } from '@/ui/query-view';
import { TabScreen } from '@/ui/screen';
import { CardSkeleton, ListSkeleton } from '@/ui/skeleton';
import { HomeMetricsSection } from '@/wearables/metrics/metric-sections';

import { FirstReportPrompt } from './first-report-prompt';
import { getGreeting } from './greeting';
import { LatestReportCard } from './latest-report-card';
import { useCurrentTime } from './use-current-time';

const skeleton = (
  <>
    <CardSkeleton />
    <ListSkeleton rowCount={3} />
  </>
);

export function HomeScreen(): ReactElement {
  const reports = useQuery(reportListQuery);
  const now = useCurrentTime();
  return (
    <TabScreen
      overline={formatWeekdayDate(now)}
      title={getGreeting(now)}
      actions={
        <IconButton
          icon={Watch}
          accessibilityLabel={strings.home.openConnections}
          onPress={() => router.push('/connections')}
        />
      }
      onRefresh={invalidateHealthData}
    >
      <QueryView query={reports} skeleton={skeleton}>
        {([latestReport]) =>
          latestReport ? (
            <Entrance>
              <LatestReportCard report={latestReport} />
            </Entrance>
          ) : (
            <FirstReportPrompt />
          )
        }
      </QueryView>
      {reports.data && <HomeMetricsSection />}
      <SparksSection hasReports={Boolean(reports.data?.length)} />
    </TabScreen>
  );
}
