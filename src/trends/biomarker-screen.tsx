import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';

import { invalidateHealthData } from '@/api/invalidation';
import { trendListQuery } from '@/api/shared-queries';
import { strings } from '@/i18n';
import { EmptyState } from '@/ui/empty-state';
import { QueryView } from '@/ui/query-view';
import { StackScreen } from '@/ui/screen';
import { SectionLabel } from '@/ui/section-label';
import { CardSkeleton } from '@/ui/skeleton';

import { BiomarkerDetail } from './biomarker-detail';
import { CachedTrendCard } from './cached-trend-card';
import { useTrendQuery } from './trend-queries';

export function BiomarkerScreen(): ReactElement {
  const text = strings.trends.detail;
  const { biomarkerCode } = useLocalSearchParams<{ biomarkerCode: string }>();
  const query = useTrendQuery(biomarkerCode);
  const { data: cachedTrends } = useQuery({ ...trendListQuery, enabled: false });
  const cachedTrend = cachedTrends?.find((trend) => trend.biomarkerCode === biomarkerCode);

  return (
    <StackScreen
      overline={(query.data?.trend ?? cachedTrend)?.panelName ?? strings.trends.title}
      title={query.data?.name ?? cachedTrend?.name ?? text.fallbackTitle}
      onRefresh={invalidateHealthData}
    >
      {query.data === undefined && cachedTrend && (
        <>
          <CachedTrendCard trend={cachedTrend} />
          <SectionLabel title={text.readingsTitle} />
        </>
      )}
      <QueryView query={query} skeleton={<CardSkeleton />}>
        {(detail) =>
          detail ? (
            <BiomarkerDetail detail={detail} />
          ) : (
            <EmptyState icon={ChartLine} tone="neutral" {...text.notFound} />
          )
        }
      </QueryView>
    </StackScreen>
  );
}
