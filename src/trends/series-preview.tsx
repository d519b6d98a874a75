import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SeriesChart, SeriesPoint } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { BandLegend } from '@/ui/charts/band-legend';
import { RangeBar } from '@/ui/charts/range-bar';
import { createChartPoints } from '@/ui/charts/series-points';
import { Sparkline } from '@/ui/charts/sparkline';
import { Quantity } from '@/ui/quantity';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/tokens';

import { describeSeries } from './trend-text';

interface EndpointLabelProps {
  point: SeriesPoint;
  unit: string;
  isRightAligned?: boolean;
}

function EndpointLabel({ point, unit, isRightAligned = false }: EndpointLabelProps): ReactElement {
  return (
    <View className={clsx('shrink', isRightAligned && 'items-end')}>
      <Quantity value={point.displayValue} unit={unit} variant="label" />
      <Text variant="caption" color="tertiary">
        {formatDate(point.date)}
      </Text>
    </View>
  );
}

/** A small chart with its first and last values. A single reading is drawn as a range bar. */
export function SeriesPreview({
  chart,
  tone = 'info',
}: {
  chart: SeriesChart;
  tone?: Tone;
}): ReactElement | null {
  const [firstPoint, ...laterPoints] = chart.points;
  if (!firstPoint) return null;
  const lastPoint = laterPoints.at(-1);
  const band =
    chart.refLow === null && chart.refHigh === null
      ? undefined
      : { low: chart.refLow, high: chart.refHigh };
  const summary = describeSeries(chart.name, chart.displayUnit, chart.points);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="badge" color="secondary">
          {chart.name}
        </Text>
        {band && <BandLegend label={strings.trends.referenceRange} />}
      </View>
      {lastPoint ? (
        <Sparkline
          accessibilityLabel={summary}
          points={createChartPoints(chart)}
          band={band}
          tone={tone}
          height={72}
        />
      ) : (
        <RangeBar
          accessibilityLabel={summary}
          value={firstPoint.value}
          band={band ?? {}}
          tone={tone}
        />
      )}
      <View className="flex-row justify-between gap-3">
        <EndpointLabel point={firstPoint} unit={chart.displayUnit} />
        {lastPoint && <EndpointLabel point={lastPoint} unit={chart.displayUnit} isRightAligned />}
      </View>
    </View>
  );
}
