import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MetricSeries } from '@/api/schema';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { Text } from '@/ui/text';

import { formatMetricDate } from './metric-text';
import { MetricValue } from './metric-value';
import type { MetricDay } from './metric-window';

const COLLAPSED_DAY_COUNT = 7;

const text = strings.wearables.metric;

interface MetricDayListProps {
  series: MetricSeries;
  /** Oldest first. The list shows them newest first. */
  days: readonly MetricDay[];
}

export function MetricDayList({ series, days }: MetricDayListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDays = days.slice(isExpanded ? 0 : -COLLAPSED_DAY_COUNT).reverse();
  return (
    <RowGroup>
      {visibleDays.map(({ date, point }) => (
        <View
          key={date}
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-3 px-card py-3.5"
        >
          <Text color="secondary">{formatMetricDate(series.metric, date)}</Text>
          {point ? (
            <MetricValue value={point.displayValue} unit={series.displayUnit} variant="label" />
          ) : (
            <Text variant="caption" color="tertiary">
              {text.noValue}
            </Text>
          )}
        </View>
      ))}
      {visibleDays.length < days.length && (
        <Button
          label={text.showAllDays(days.length)}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
