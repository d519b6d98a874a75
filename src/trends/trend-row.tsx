import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Trend } from '@/api/schema';
import { formatDate } from '@/i18n/dates';
import { PressableCard } from '@/ui/card';
import { RangeBar } from '@/ui/charts/range-bar';
import { createChartPoints } from '@/ui/charts/series-points';
import { Sparkline } from '@/ui/charts/sparkline';
import { getFlagTone } from '@/ui/flag-badge';
import { Quantity } from '@/ui/quantity';
import { Text } from '@/ui/text';

import { getLineTone, TrendBadges } from './trend-badges';
import { describeChange, describeTrend } from './trend-text';

/** A sparkline, or a range bar when there is only one reading. */
function TrendThumbnail({ trend }: { trend: Trend }): ReactElement | null {
  const band = { low: trend.refLow, high: trend.refHigh };
  const [firstPoint, secondPoint] = trend.points;
  if (firstPoint && !secondPoint) {
    // The latest result can be a comparator, such as ">90", which has no point.
    if (firstPoint.date !== trend.latestDate) return null;
    return (
      <RangeBar
        accessibilityLabel={trend.name}
        value={firstPoint.value}
        band={band}
        tone={getFlagTone(trend)}
      />
    );
  }
  return (
    <Sparkline
      accessibilityLabel={trend.name}
      points={createChartPoints(trend)}
      tone={getLineTone(trend)}
      height={48}
    />
  );
}

export const TrendRow = memo(function TrendRow({ trend }: { trend: Trend }): ReactElement {
  return (
    <PressableCard
      accessibilityLabel={describeTrend(trend)}
      onPress={() => router.push(`/biomarkers/${trend.biomarkerCode}`)}
      hasPadding={false}
      className="gap-0.5 px-card py-3.5"
    >
      <Text variant="label">{trend.name}</Text>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-2">
          <View className="flex-row flex-wrap items-baseline gap-x-2.5">
            <Quantity value={trend.displayValue} unit={trend.displayUnit} />
            <Text variant="caption" color="tertiary">
              {formatDate(trend.latestDate)}
            </Text>
          </View>
          <TrendBadges trend={trend} />
        </View>
        <View aria-hidden className="w-1/4">
          <TrendThumbnail trend={trend} />
        </View>
      </View>
      {trend.label === null && trend.latestChange && (
        <Text variant="caption" color="secondary" className="mt-1.5">
          {describeChange(trend.latestChange)}
        </Text>
      )}
    </PressableCard>
  );
});
