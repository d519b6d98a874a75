import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Trend } from '@/api/schema';
import { formatDate } from '@/i18n/dates';
import { PressableCard } from '@/ui/card';
import { RangeBar } from '@/ui/charts/range-bar';
import { Sparkline } from '@/ui/charts/sparkline';
import { getFlagTone } from '@/ui/flag-badge';
import { Quantity } from '@/ui/quantity';
import { Text } from '@/ui/text';

import { createChartPoints } from './series-points';
import { getLineTone, TrendBadges } from './trend-badges';
import { describeChange, describeTrend, listChanges } from './trend-text';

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
      height={44}
    />
  );
}

export const TrendRow = memo(function TrendRow({ trend }: { trend: Trend }): ReactElement {
  const changes = listChanges(trend);
  return (
    <PressableCard
      accessibilityLabel={describeTrend(trend)}
      onPress={() => router.push(`/biomarkers/${trend.biomarkerCode}`)}
      className="gap-1.5"
    >
      <View className="flex-row items-start gap-3">
        <Text variant="label" className="flex-1">
          {trend.name}
        </Text>
        <Text variant="caption" color="tertiary" className="max-w-[40%] pt-0.5 text-right">
          {formatDate(trend.latestDate)}
        </Text>
      </View>
      <View className="min-h-touch flex-row items-center gap-3">
        <View className="flex-1">
          <Quantity value={trend.displayValue} unit={trend.displayUnit} variant="title" />
        </View>
        <View aria-hidden className="w-2/5">
          <TrendThumbnail trend={trend} />
        </View>
      </View>
      <TrendBadges trend={trend} />
      {changes.length > 0 && (
        <View className="mt-1 flex-row flex-wrap gap-x-4">
          {changes.map((change) => (
            <Text key={change.previousRowId} variant="caption" color="secondary">
              {describeChange(change)}
            </Text>
          ))}
        </View>
      )}
    </PressableCard>
  );
});
