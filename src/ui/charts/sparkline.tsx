import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { useTheme } from '../theme';
import type { Tone } from '../tokens';
import { ChartDot } from './chart-dot';
import { ChartFrame } from './chart-frame';
import type { ChartPoint } from './chart-point';
import { createBandProps } from './reference-band';
import type { Band } from './scale';
import { useChartTheme } from './use-chart-theme';

/** chart-kit's padding is fixed, so the chart overflows its frame by these distances in points. */
const OVERFLOW = { top: 14, right: 14, bottom: 10, left: 6 };

/** With more points than this, only the latest has a dot. */
const MAX_DOT_COUNT = 8;

interface SparklineProps {
  accessibilityLabel: string;
  /** Oldest first. */
  points: ChartPoint[];
  band?: Band;
  tone?: Tone;
  height?: number;
}

/** A time-scaled line without axes that fills its parent's width. */
export function Sparkline({
  accessibilityLabel,
  points,
  band,
  tone = 'accent',
  height = 40,
}: SparklineProps): ReactElement {
  const { colors } = useTheme();
  const chartTheme = useChartTheme();
  return (
    <ChartFrame accessibilityLabel={accessibilityLabel} height={height}>
      {(width) => (
        <View className="pointer-events-none" style={{ top: -OVERFLOW.top, left: -OVERFLOW.left }}>
          <LineChart
            {...createBandProps(points, band ?? {}, colors.accentFill)}
            data={points}
            xKey="date"
            series={[{ yKey: 'value', color: colors[`${tone}Fill`], strokeWidth: 2 }]}
            width={width + OVERFLOW.left + OVERFLOW.right}
            height={height + OVERFLOW.top + OVERFLOW.bottom}
            theme={chartTheme}
            curve="monotone"
            area={!band}
            areaFill={{ fromOpacity: 0.2, toOpacity: 0 }}
            labelStrategy="hide"
            formatYLabel={() => ''}
            renderDot={({ x, y, dataIndex }) => {
              const isLatest = dataIndex === points.length - 1;
              if (!isLatest && (!band || points.length > MAX_DOT_COUNT)) return null;
              return (
                <ChartDot
                  x={x}
                  y={y}
                  radius={4}
                  tone={points[dataIndex]?.tone ?? tone}
                  isHighlighted={isLatest}
                />
              );
            }}
          />
        </View>
      )}
    </ChartFrame>
  );
}
