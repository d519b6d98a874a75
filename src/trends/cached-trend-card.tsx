import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trend } from '@/api/schema';
import { Card } from '@/ui/card';
import { createChartPoints } from '@/ui/charts/series-points';
import { TrendChart } from '@/ui/charts/trend-chart';

import { LatestValue } from './latest-value';
import { getLineTone } from './trend-badges';
import { describeTrend } from './trend-text';

/** Draws a trend from the cached list, while its readings are loading or unavailable offline. */
export function CachedTrendCard({ trend }: { trend: Trend }): ReactElement {
  return (
    <Card hasPadding={false} className="pb-3.5">
      <LatestValue trend={trend} />
      {trend.points.length > 1 && (
        <View className="px-1.5">
          <TrendChart
            accessibilityLabel={describeTrend(trend)}
            points={createChartPoints(trend)}
            band={{ low: trend.refLow, high: trend.refHigh }}
            tone={getLineTone(trend)}
          />
        </View>
      )}
    </Card>
  );
}
