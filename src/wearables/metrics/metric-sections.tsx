import { useQuery } from '@tanstack/react-query';
import Unplug from 'lucide-react-native/icons/unplug';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { MetricSeries } from '@/api/schema';
import { strings } from '@/i18n';
import { ListRow } from '@/ui/list-row';
import { SectionLabel } from '@/ui/section-label';

import { openConnections } from '../wearable-navigation';
import { connectionListQuery, metricOverviewQuery } from '../wearable-queries';
import { MetricRow, MetricTile } from './metric-cards';
import { PatternProgress } from './pattern-progress';

const text = strings.wearables;

function ReconnectPrompt(): ReactElement | null {
  const connections = useQuery(connectionListQuery).data;
  const expiredConnection = connections?.find(({ status }) => status === 'expired');
  if (!expiredConnection) return null;
  const prompt = text.reconnectPrompt(text.providers[expiredConnection.provider]);
  return <ListRow icon={Unplug} tone="warning" {...prompt} onPress={openConnections} />;
}

interface MetricSectionProps {
  children: (seriesList: MetricSeries[]) => ReactNode;
}

/** Supplements another screen, so it has no loading or error state of its own. */
function MetricSection({ children }: MetricSectionProps): ReactElement | null {
  const overview = useQuery(metricOverviewQuery).data;
  if (!overview) return null;
  if (overview.items.length === 0) {
    return <ListRow icon={Watch} tone="pattern" {...text.prompt} onPress={openConnections} />;
  }
  return (
    <View className="gap-card-gap">
      <ReconnectPrompt />
      {children(overview.items)}
      <PatternProgress overview={overview} />
    </View>
  );
}

export function HomeMetricsSection(): ReactElement {
  return (
    <MetricSection>
      {(seriesList) => (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-gutter"
          contentContainerClassName="gap-2 px-gutter"
        >
          {seriesList.map((series) => (
            <MetricTile key={series.metric} series={series} />
          ))}
        </ScrollView>
      )}
    </MetricSection>
  );
}

export function TrendMetricsSection(): ReactElement {
  return (
    <MetricSection>
      {(seriesList) => (
        <>
          <SectionLabel
            title={text.averagesTitle}
            action={{ label: text.manage, onPress: openConnections }}
          />
          {seriesList.map((series) => (
            <MetricRow key={series.metric} series={series} />
          ))}
        </>
      )}
    </MetricSection>
  );
}
