import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Metric } from '@/api/schema';
import { strings } from '@/i18n';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

import { METRIC_DEFINITIONS, METRICS } from '../metrics/metric-definitions';

const text = strings.wearables;

function MissingMetric({ metric }: { metric: Metric }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 rounded-tile border border-dashed border-border-strong px-2.5 py-1">
      <Icon icon={METRIC_DEFINITIONS[metric].icon} color="neutralFill" size={13} />
      <Text variant="caption" color="tertiary" className="shrink">
        {`${text.shortMetricNames[metric]} · ${text.notProvided}`}
      </Text>
    </View>
  );
}

/** The metrics that a connection supplies, followed by the others, greyed out. */
export function MetricAvailability({
  availableMetrics,
}: {
  availableMetrics: readonly Metric[];
}): ReactElement {
  const missingMetrics = METRICS.filter((metric) => !availableMetrics.includes(metric));
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {availableMetrics.map((metric) => {
        const { icon, tone } = METRIC_DEFINITIONS[metric];
        return <Badge key={metric} label={text.shortMetricNames[metric]} icon={icon} tone={tone} />;
      })}
      {missingMetrics.map((metric) => (
        <MissingMetric key={metric} metric={metric} />
      ))}
    </View>
  );
}
