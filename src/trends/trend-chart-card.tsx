import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trend, TrendReading } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate, parseDate } from '@/i18n/dates';
import { Card, Divider } from '@/ui/card';
import { BandLegend } from '@/ui/charts/band-legend';
import { RangeBar } from '@/ui/charts/range-bar';
import { TrendChart } from '@/ui/charts/trend-chart';
import { getFlagTone } from '@/ui/flag-badge';

import { LatestValue } from './latest-value';
import { ReadingRow } from './reading-row';
import { getLineTone } from './trend-badges';
import { describeSeries } from './trend-text';

interface TrendChartCardProps {
  trend: Trend;
  readings: readonly TrendReading[];
  selectedReading: TrendReading;
  onSelectIndex: (index: number) => void;
}

function ReadingsChart({
  trend,
  readings,
  selectedReading,
  onSelectIndex,
}: TrendChartCardProps): ReactElement {
  const summary = describeSeries(trend.name, trend.displayUnit, readings);
  const band = { low: selectedReading.refLow, high: selectedReading.refHigh };
  const points = readings.map((reading) => ({
    date: parseDate(reading.date),
    value: reading.value,
    tone: getFlagTone(reading),
  }));
  const isSingleDate = readings.every((reading) => reading.date === selectedReading.date);

  if (isSingleDate) {
    return (
      <View className="px-card py-4">
        <RangeBar
          accessibilityLabel={summary}
          value={selectedReading.value}
          band={band}
          tone={getFlagTone(selectedReading)}
        />
      </View>
    );
  }
  return (
    <View className="px-1.5">
      <TrendChart
        accessibilityLabel={summary}
        points={points}
        band={band}
        tone={getLineTone(trend)}
        selectedIndex={readings.indexOf(selectedReading)}
        onSelect={onSelectIndex}
      />
    </View>
  );
}

/** The latest value, the chart with the selected reading's own range, and a link to that reading. */
export function TrendChartCard(props: TrendChartCardProps): ReactElement {
  const { trend, selectedReading } = props;
  return (
    <Card hasPadding={false}>
      <LatestValue trend={trend} />
      <ReadingsChart {...props} />
      {selectedReading.displayRange !== null && (
        <View className="px-card pb-3.5">
          <BandLegend
            label={strings.trends.detail.selectedRange(formatDate(selectedReading.date))}
          />
        </View>
      )}
      <Divider />
      <ReadingRow reading={selectedReading} displayUnit={trend.displayUnit} />
    </Card>
  );
}
