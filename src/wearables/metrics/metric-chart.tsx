import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import type { Metric } from '@/api/schema';
import { formatDayMonth, parseDate } from '@/i18n/dates';
import { ChartFrame } from '@/ui/charts/chart-frame';
import type { ChartPoint } from '@/ui/charts/chart-point';
import { TrendChart } from '@/ui/charts/trend-chart';
import { useChartTheme } from '@/ui/charts/use-chart-theme';
import { playSelectionHaptic } from '@/ui/haptics';
import { useTheme } from '@/ui/theme';
import { radii, type Tone } from '@/ui/tokens';

import { METRIC_DEFINITIONS } from './metric-definitions';
import type { MetricDay } from './metric-window';

const CHART_HEIGHT = 220;
const DAYS_PER_WEEK = 7;
/** Keeps a recorded zero distinguishable from a gap. */
const MIN_BAR_HEIGHT = 2;
const UNSELECTED_BAR_OPACITY = 0.3;

interface DailyChartProps {
  accessibilityLabel: string;
  points: ChartPoint[];
  tone: Tone;
  height: number;
  selectedIndex?: number;
  onSelect: (index: number) => void;
  formatDateLabel: (date: Date) => string;
  formatValueLabel: (value: number) => string;
}

function DailyBarChart(props: DailyChartProps): ReactElement {
  const { points, height, selectedIndex } = props;
  const { colors } = useTheme();
  const chartTheme = useChartTheme();

  function selectBar({ dataIndex }: { dataIndex: number }): void {
    playSelectionHaptic();
    props.onSelect(dataIndex);
  }

  return (
    <ChartFrame accessibilityLabel={props.accessibilityLabel} height={height}>
      {(width) => (
        <BarChart
          data={points}
          xKey="date"
          yKey="value"
          width={width}
          height={height}
          theme={chartTheme}
          yTickCount={4}
          tooltip={false}
          selectionAnimation={false}
          formatXLabel={(date) => props.formatDateLabel(new Date(date))}
          formatYLabel={props.formatValueLabel}
          interaction={{ mode: 'tap', onSelect: selectBar }}
          renderBar={({ bar }) => (
            <Rect
              x={bar.x}
              y={Math.min(bar.y, bar.baselineY - MIN_BAR_HEIGHT)}
              width={bar.width}
              height={Math.max(bar.height, MIN_BAR_HEIGHT)}
              rx={Math.min(bar.width / 2, radii.small)}
              fill={colors[`${props.tone}Fill`]}
              opacity={
                (selectedIndex ?? bar.dataIndex) === bar.dataIndex ? 1 : UNSELECTED_BAR_OPACITY
              }
            />
          )}
        />
      )}
    </ChartFrame>
  );
}

function formatWeekday(date: Date): string {
  return format(date, 'EEEEEE');
}

interface MetricChartProps extends Pick<
  DailyChartProps,
  'accessibilityLabel' | 'selectedIndex' | 'onSelect'
> {
  metric: Metric;
  days: readonly MetricDay[];
}

/** One position for each of `days`. A day without a value is drawn as a gap, never as zero. */
export function MetricChart({ metric, days, ...chartProps }: MetricChartProps): ReactElement {
  const { chartType, tone, axisDivisor, formatAxisLabel } = METRIC_DEFINITIONS[metric];
  const Chart = chartType === 'bar' ? DailyBarChart : TrendChart;
  return (
    <Chart
      {...chartProps}
      points={days.map(({ date, point }) => ({
        date: parseDate(date),
        value: point ? point.value / axisDivisor : null,
      }))}
      tone={tone}
      height={CHART_HEIGHT}
      formatDateLabel={days.length <= DAYS_PER_WEEK ? formatWeekday : formatDayMonth}
      formatValueLabel={formatAxisLabel}
    />
  );
}
