import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';

import { formatDayMonth, formatShortMonthYear } from '@/i18n/dates';

import { useTheme } from '../theme';
import type { Tone } from '../tokens';
import { ChartDot } from './chart-dot';
import { ChartFrame } from './chart-frame';
import type { ChartPoint } from './chart-point';
import { createBandProps } from './reference-band';
import type { Band } from './scale';
import { useChartTheme } from './use-chart-theme';
import { useTapSelection } from './use-tap-selection';

/** With more points than this, full-size dots would overlap. */
const DENSE_POINT_COUNT = 20;

/** Up to this span, axis labels show the day, since several points can share a month. */
const MAX_DAY_LABEL_SPAN_DAYS = 180;

function selectDateFormatter(points: ChartPoint[]): (date: Date) => string {
  const spanDays = differenceInCalendarDays(points.at(-1)?.date ?? 0, points[0]?.date ?? 0);
  return spanDays > MAX_DAY_LABEL_SPAN_DAYS ? formatShortMonthYear : formatDayMonth;
}

interface TrendChartProps {
  /** The chart's text summary. */
  accessibilityLabel: string;
  /** Oldest first. */
  points: ChartPoint[];
  band?: Band;
  tone?: Tone;
  height?: number;
  selectedIndex?: number;
  onSelect?: (index: number) => void;
  formatDateLabel?: (date: Date) => string;
  formatValueLabel?: (value: number) => string;
}

export function TrendChart({
  accessibilityLabel,
  points,
  band,
  tone = 'accent',
  height = 220,
  selectedIndex,
  onSelect,
  formatDateLabel = selectDateFormatter(points),
  formatValueLabel = String,
}: TrendChartProps): ReactElement {
  const { colors } = useTheme();
  const chartTheme = useChartTheme();
  const dotRadius = points.length > DENSE_POINT_COUNT ? 2 : 5;
  const getDotTone = (index: number): Tone => points[index]?.tone ?? tone;
  const { interaction, releaseHandlers } = useTapSelection(onSelect);

  return (
    <ChartFrame accessibilityLabel={accessibilityLabel} height={height} {...releaseHandlers}>
      {(width) => (
        <LineChart
          {...createBandProps(points, band ?? {}, colors.accentFill)}
          data={points}
          xKey="date"
          series={[{ yKey: 'value', color: colors[`${tone}Fill`], strokeWidth: 2.5 }]}
          width={width}
          height={height}
          theme={chartTheme}
          curve="monotone"
          area={!band}
          areaFill={{ fromOpacity: 0.18, toOpacity: 0 }}
          showHorizontalGridLines
          formatXLabel={(date) => formatDateLabel(new Date(date))}
          formatYLabel={formatValueLabel}
          selectedIndex={selectedIndex}
          crosshair={{ color: colors.borderStrong, strokeWidth: 1, opacity: 1 }}
          tooltip={false}
          interaction={interaction}
          renderDot={({ x, y, dataIndex }) => (
            <ChartDot x={x} y={y} radius={dotRadius} tone={getDotTone(dataIndex)} />
          )}
          renderActiveDot={({ x, y, dataIndex }) => (
            <ChartDot x={x} y={y} radius={7} tone={getDotTone(dataIndex)} isHighlighted />
          )}
        />
      )}
    </ChartFrame>
  );
}
