import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { invalidateHealthData } from '@/api/invalidation';
import type { Trend } from '@/api/schema';
import { trendListQuery } from '@/api/shared-queries';
import { strings } from '@/i18n';
import { EmptyState } from '@/ui/empty-state';
import { FilterChips } from '@/ui/filter-chips';
import { QueryView } from '@/ui/query-view';
import { FixedScreen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { ScreenList } from '@/ui/screen-list';
import { SearchField } from '@/ui/search-field';
import { SegmentedControl } from '@/ui/segmented-control';
import { TrendMetricsSection } from '@/wearables/metrics/metric-sections';
import { metricOverviewQuery } from '@/wearables/wearable-queries';

import { EMPTY_FILTER, filterTrends, listPanelOptions, type TrendFilter } from './trend-filter';
import { TrendOverview } from './trend-overview';
import { TrendRow } from './trend-row';

const text = strings.trends;

type DataSource = keyof typeof text.sources;

const sourceOptions = (['labResults', 'wearables'] as const).map((value) => ({
  value,
  label: text.sources[value],
}));

interface FilterControlsProps {
  trends: readonly Trend[];
  filter: TrendFilter;
  onChange: (filter: TrendFilter) => void;
}

function FilterControls({ trends, filter, onChange }: FilterControlsProps): ReactElement {
  return (
    <View className="-mb-1 gap-2">
      <SearchField
        label={text.search}
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <FilterChips
        accessibilityLabel={text.panelFilter}
        options={listPanelOptions(trends)}
        value={filter.panelCode}
        onChange={(panelCode) => onChange({ ...filter, panelCode })}
      />
    </View>
  );
}

function NoTrendsState(): ReactElement {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={ChartLine}
      {...text.empty}
      action={{
        label: strings.common.addReport,
        icon: Plus,
        isDisabled: !isOnline,
        onPress: () => router.push('/reports/new'),
      }}
    />
  );
}

function NoMatchesState({ onReset }: { onReset: () => void }): ReactElement {
  const { title, message, action } = text.noMatches;
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={title}
      message={message}
      action={{ label: action, onPress: onReset }}
    />
  );
}

function WearableTrends(): ReactElement {
  const overview = useQuery(metricOverviewQuery);
  return <QueryView query={overview}>{() => <TrendMetricsSection />}</QueryView>;
}

export function TrendsScreen(): ReactElement {
  const query = useQuery(trendListQuery);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [source, setSource] = useState<DataSource>('labResults');
  const trends = source === 'labResults' ? (query.data ?? []) : [];

  return (
    <FixedScreen>
      <ScreenList
        data={filterTrends(trends, filter)}
        keyExtractor={(trend) => trend.biomarkerCode}
        renderItem={({ item }) => <TrendRow trend={item} />}
        onRefresh={invalidateHealthData}
        ListHeaderComponent={
          <View className="gap-card-gap pb-card-gap">
            <ScreenHeader
              title={text.title}
              actions={
                <SegmentedControl
                  accessibilityLabel={text.sourceFilter}
                  options={sourceOptions}
                  value={source}
                  onChange={setSource}
                />
              }
            />
            <TrendOverview trends={trends} />
            {trends.length > 0 && (
              <FilterControls trends={trends} filter={filter} onChange={setFilter} />
            )}
          </View>
        }
        ListEmptyComponent={
          source === 'wearables' ? (
            <WearableTrends />
          ) : (
            <QueryView query={query} empty={<NoTrendsState />}>
              {() => <NoMatchesState onReset={() => setFilter(EMPTY_FILTER)} />}
            </QueryView>
          )
        }
      />
    </FixedScreen>
  );
}
