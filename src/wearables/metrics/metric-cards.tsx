import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MetricSeries } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDayMonth } from '@/i18n/dates';
import { PressableCard } from '@/ui/card';
import { createChartPoints } from '@/ui/charts/series-points';
import { Sparkline } from '@/ui/charts/sparkline';
import { Text } from '@/ui/text';

import { openMetric } from '../wearable-navigation';
import { METRIC_DEFINITIONS } from './metric-definitions';
import { MetricLabel } from './metric-label';
import { formatMetricDate } from './metric-text';
import { MetricValue } from './metric-value';

const TILE_POINT_COUNT = 7;
const ROW_WINDOW_DAYS = 30;

interface MetricSparklineProps {
  series: MetricSeries;
  pointCount: number;
  height?: number;
}

function MetricSparkline({ series, pointCount, height }: MetricSparklineProps): ReactElement {
  return (
    <View aria-hidden>
      <Sparkline
        accessibilityLabel={series.name}
        points={createChartPoints({ ...series, points: series.points.slice(-pointCount) })}
        tone={METRIC_DEFINITIONS[series.metric].tone}
        height={height}
      />
    </View>
  );
}

/** The latest value, for the strip on Home. */
export function MetricTile({ series }: { series: MetricSeries }): ReactElement | null {
  const { metric, name, displayUnit } = series;
  const point = series.points.at(-1);
  if (!point) return null;
  const dateLabel = formatMetricDate(metric, point.date, formatDayMonth);
  return (
    <PressableCard
      accessibilityLabel={`${name}, ${point.displayValue} ${displayUnit}, ${dateLabel}`}
      onPress={() => openMetric(metric)}
      hasPadding={false}
      className="min-w-36 gap-1 px-3.5 py-3"
    >
      <View className="flex-row items-center justify-between gap-3">
        <MetricLabel metric={metric} />
        <Text variant="caption" color="tertiary">
          {dateLabel}
        </Text>
      </View>
      <View className="flex-row items-center justify-between gap-2.5">
        <MetricValue value={point.displayValue} unit={displayUnit} variant="heading" />
        <View className="w-11">
          <MetricSparkline series={series} pointCount={TILE_POINT_COUNT} height={26} />
        </View>
      </View>
    </PressableCard>
  );
}

/** The 30-day average or, when those days have no value, the 90-day average. */
export function MetricRow({ series }: { series: MetricSeries }): ReactElement | null {
  const { metric, name, displayUnit } = series;
  const average = series.averages.find(({ windowDays }) => windowDays >= ROW_WINDOW_DAYS);
  if (!average) return null;
  const caption = strings.wearables.metric.average(average.windowDays);
  return (
    <PressableCard
      accessibilityLabel={`${name}, ${caption} ${average.displayAverage} ${displayUnit}`}
      onPress={() => openMetric(metric)}
      className="flex-row items-center gap-3"
    >
      <View className="flex-1 gap-1">
        <MetricLabel metric={metric} name={name} />
        <MetricValue value={average.displayAverage} unit={displayUnit} variant="title" />
        <Text variant="caption" color="tertiary">
          {caption}
        </Text>
      </View>
      <View className="w-2/5">
        <MetricSparkline series={series} pointCount={average.dayCount} />
      </View>
    </PressableCard>
  );
}
