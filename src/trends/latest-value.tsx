import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trend } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { Quantity } from '@/ui/quantity';
import { Text } from '@/ui/text';

import { TrendBadges } from './trend-badges';

export function LatestValue({ trend }: { trend: Trend }): ReactElement {
  return (
    <View accessible className="gap-1.5 px-card pb-1 pt-card">
      <Text variant="overline" color="secondary">
        {strings.trends.detail.latest(formatDate(trend.latestDate))}
      </Text>
      <Quantity value={trend.displayValue} unit={trend.displayUnit} variant="display" />
      <TrendBadges trend={trend} />
    </View>
  );
}
