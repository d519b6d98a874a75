import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MetricSeries, SeriesPoint } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDayMonth } from '@/i18n/dates';
import { Card, Divider } from '@/ui/card';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';

import { MetricChart } from './metric-chart';
import { isPartialTotal, METRIC_DEFINITIONS } from './metric-definitions';
import { MetricLabel } from './metric-label';
import { formatMetricDate } from './metric-text';
import { MetricValue } from './metric-value';
import type { MetricWindow } from './metric-window';

const text = strings.wearables.metric;

interface MetricChartCardProps {
  series: MetricSeries;
  metricWindow: MetricWindow;
}

interface HeadlineProps extends MetricChartCardProps {
  selectedPoint?: SeriesPoint;
  onClearSelection: () => void;
}

/** The selected day's value or, without a selection, the window's average. */
function Headline({
  series,
  metricWindow,
  selectedPoint,
  onClearSelection,
}: HeadlineProps): ReactElement {
  const { metric, displayUnit } = series;
  const { average, days, startDate, endDate } = metricWindow;
  const value = selectedPoint?.displayValue ?? average?.displayAverage;
  return (
    <View className="gap-1">
      <MetricLabel
        metric={metric}
        name={
          selectedPoint ? formatMetricDate(metric, selectedPoint.date) : text.average(days.length)
        }
      />
      {value ? <MetricValue value={value} unit={displayUnit} variant="display" /> : null}
      {selectedPoint ? (
        <TextButton
          label={text.showAverage}
          className="-my-3 self-start"
          onPress={onClearSelection}
        />
      ) : (
        <Text variant="caption" color="tertiary" className="min-h-5">
          {`${formatDayMonth(startDate)} – ${formatDayMonth(endDate)}`}
        </Text>
      )}
    </View>
  );
}

interface ExtremeProps {
  label: string;
  point: SeriesPoint;
  unit: string;
}

function Extreme({ label, point, unit }: ExtremeProps): ReactElement {
  return (
    <View accessible className="min-w-[50%] gap-0.5">
      <Text variant="caption" color="secondary">
        {`${label} · ${formatDayMonth(point.date)}`}
      </Text>
      <MetricValue value={point.displayValue} unit={unit} variant="heading" />
    </View>
  );
}

export function MetricChartCard({ series, metricWindow }: MetricChartCardProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const { days, points } = metricWindow;
  const { extremeLabels } = METRIC_DEFINITIONS[series.metric];
  const pointsByValue = [...points].sort((left, right) => left.value - right.value);
  const maxPoint = pointsByValue.at(-1);
  const minPoint =
    pointsByValue.find(({ date }) => !isPartialTotal(series.metric, date)) ?? maxPoint;

  if (!minPoint || !maxPoint) {
    return (
      <Card>
        <Text color="secondary" className="py-12 text-center">
          {text.emptyWindow(days.length)}
        </Text>
      </Card>
    );
  }
  return (
    <Card className="gap-3">
      <Headline
        series={series}
        metricWindow={metricWindow}
        selectedPoint={selectedIndex === undefined ? undefined : days[selectedIndex]?.point}
        onClearSelection={() => setSelectedIndex(undefined)}
      />
      <View className="-mx-2.5 -mb-2">
        <MetricChart
          accessibilityLabel={text.chartSummary(series.name, points.length, days.length)}
          metric={series.metric}
          days={days}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </View>
      {points.length < days.length && (
        <Text variant="caption" color="tertiary">
          {text.coverage(points.length, days.length)}
        </Text>
      )}
      <Divider />
      <View className="flex-row flex-wrap gap-y-3">
        <Extreme label={extremeLabels.min} point={minPoint} unit={series.displayUnit} />
        <Extreme label={extremeLabels.max} point={maxPoint} unit={series.displayUnit} />
      </View>
    </Card>
  );
}
