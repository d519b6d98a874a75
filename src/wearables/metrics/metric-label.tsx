import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Metric } from '@/api/schema';
import { strings } from '@/i18n';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

import { METRIC_DEFINITIONS } from './metric-definitions';

interface MetricLabelProps {
  metric: Metric;
  name?: string;
}

export function MetricLabel({
  metric,
  name = strings.wearables.shortMetricNames[metric],
}: MetricLabelProps): ReactElement {
  const { icon, tone } = METRIC_DEFINITIONS[metric];
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon icon={icon} color={tone} size={15} strokeWidth={2.4} />
      <Text variant="overline" color={tone} className="shrink">
        {name}
      </Text>
    </View>
  );
}
