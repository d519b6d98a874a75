import { clsx } from 'clsx';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ResultRow } from '@/api/schema';
import { strings } from '@/i18n';
import { describeChange } from '@/trends/trend-text';
import { Badge } from '@/ui/badge';
import { Divider } from '@/ui/card';
import { Quantity } from '@/ui/quantity';
import { Text } from '@/ui/text';

import { ResultBadge } from './result-badge';
import { getResultKind } from './result-kind';
import { hasRangeBar, ResultRangeBar } from './result-range-bar';
import { describeResult, describeRowRange } from './result-text';

function RowCaptions({ row }: { row: ResultRow }): ReactElement | null {
  const captions = [describeRowRange(row), row.change && describeChange(row.change)];
  if (!captions.some(Boolean)) return null;
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      {captions.filter(Boolean).map((caption) => (
        <Text key={caption} variant="caption" color="secondary">
          {caption}
        </Text>
      ))}
    </View>
  );
}

function RowContent({ row }: { row: ResultRow }): ReactElement {
  const isInterpreted = getResultKind(row) === 'interpreted';
  return (
    <View className="gap-1.5 px-card py-3.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="label" className="shrink">
            {row.name}
          </Text>
          {row.editedByUser && <Badge label={strings.reports.results.edited} icon={Pencil} />}
        </View>
        <View className="max-w-[55%]">
          <Quantity
            value={row.displayValue}
            unit={row.displayUnit}
            variant={isInterpreted && row.value !== null ? 'heading' : 'label'}
            color={isInterpreted ? 'primary' : 'tertiary'}
          />
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {hasRangeBar(row) ? <ResultRangeBar row={row} /> : <RowCaptions row={row} />}
        </View>
        {(isInterpreted || row.isFlaggedByLab) && (
          <View className="min-w-24 shrink items-end">
            <ResultBadge row={row} />
          </View>
        )}
      </View>
      {hasRangeBar(row) && <RowCaptions row={row} />}
    </View>
  );
}

interface ResultListRowProps {
  row: ResultRow;
  isFirst: boolean;
  isLast: boolean;
  isHighlighted: boolean;
  onPress: () => void;
}

/** Each row draws its own part of its group's card, so that the list can virtualise single rows. */
export function ResultListRow({
  row,
  isFirst,
  isLast,
  isHighlighted,
  onPress,
}: ResultListRowProps): ReactElement {
  const label = describeResult(row);
  return (
    <View
      className={clsx(
        'border-x border-border bg-card',
        isFirst && 'rounded-t-card border-t',
        isLast && 'mb-card-gap rounded-b-card border-b',
      )}
    >
      {!isFirst && <Divider className="mx-card" />}
      <Pressable
        role="button"
        aria-label={isHighlighted ? strings.reports.results.highlighted(label) : label}
        onPress={onPress}
        className="active:opacity-60"
      >
        {isHighlighted && <View className="absolute inset-0 rounded-card border-2 border-accent" />}
        <RowContent row={row} />
      </Pressable>
    </View>
  );
}
