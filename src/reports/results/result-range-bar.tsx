import type { ReactElement } from 'react';

import type { ResultRow } from '@/api/schema';
import { RangeBar } from '@/ui/charts/range-bar';
import { getFlagTone } from '@/ui/flag-badge';

import { getResultKind } from './result-kind';
import { describeResult } from './result-text';

/** Returns true for a confirmed number that the server has compared with a range. */
export function hasRangeBar(row: ResultRow): row is ResultRow & { value: number } {
  const isCompared = row.flag !== 'unknown' && row.displayRange !== null;
  return getResultKind(row) === 'interpreted' && row.value !== null && isCompared;
}

export function ResultRangeBar({ row }: { row: ResultRow }): ReactElement | null {
  if (!hasRangeBar(row)) return null;
  return (
    <RangeBar
      accessibilityLabel={describeResult(row)}
      value={row.value}
      previousValue={row.change?.previousValue}
      band={{ low: row.refLow, high: row.refHigh }}
      tone={getFlagTone(row)}
    />
  );
}
