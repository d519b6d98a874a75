import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Change, ResultRow } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { formatQuantity } from '@/trends/trend-text';
import { Badge } from '@/ui/badge';
import { Quantity } from '@/ui/quantity';
import { Text } from '@/ui/text';

import { ResultBadge } from './result-badge';
import { ResultRangeBar } from './result-range-bar';
import { describeRowRange } from './result-text';

const text = strings.reports.results;

function describePrevious(change: Change, displayUnit: string): string {
  const quantity = formatQuantity(change.displayPreviousValue, displayUnit);
  return text.previous(quantity, formatDate(change.previousDate));
}

function LegendRow({ label, markClass }: { label: string; markClass: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="w-4 items-center">
        <View className={markClass} />
      </View>
      <Text variant="caption" color="secondary" className="flex-1">
        {label}
      </Text>
    </View>
  );
}

/** A confirmed value at display size, against its range and the previous reading. */
export function ResultValue({ row }: { row: ResultRow }): ReactElement {
  const range = describeRowRange(row);
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Quantity
          value={row.displayValue}
          unit={row.displayUnit}
          variant={row.value === null ? 'title' : 'display'}
        />
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          {row.editedByUser && <Badge label={text.edited} icon={Pencil} />}
          <ResultBadge row={row} />
        </View>
      </View>
      <ResultRangeBar row={row} />
      <View className="gap-1">
        {range ? (
          <LegendRow label={range} markClass="h-1.5 w-4 rounded-full bg-accent-fill opacity-40" />
        ) : null}
        {row.change && (
          <LegendRow
            label={describePrevious(row.change, row.displayUnit)}
            markClass="h-3 w-3 rounded-full border-2 border-neutral-fill"
          />
        )}
      </View>
    </View>
  );
}
