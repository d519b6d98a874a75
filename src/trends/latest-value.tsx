import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trend } from '@/api/schema';
import { strings } from '@/i18n';
import { Quantity } from '@/ui/quantity';
import { Text } from '@/ui/text';

import { TrendBadges } from './trend-badges';
import { formatLatestDate } from './trend-text';

export function LatestValue({ trend }: { trend: Trend }): ReactElement {
  return (
    <View accessible className="gap-1.5 px-card pb-1 pt-card">
      <Text variant="overline" color="secondary">
        {strings.trends.detail.latest(formatLatestDate(trend))}
      </Text>
      <Quantity value={trend.displayValue} unit={trend.displayUnit} variant="display" />
      <TrendBadges trend={trend} />
    </View>
  );
}
