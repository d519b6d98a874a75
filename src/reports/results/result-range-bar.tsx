import type { ReactElement } from 'react';

import type { ResultRow } from '@/api/schema';
import { RangeBar } from '@/ui/charts/range-bar';
import { getFlagTone } from '@/ui/flag-badge';

import { getResultKind } from './result-kind';
import { describeResult } from './result-text';

/** Renders nothing unless the row is a confirmed number that the server has flagged. */
export function ResultRangeBar({ row }: { row: ResultRow }): ReactElement | null {
  const isComparable = getResultKind(row) === 'interpreted' && row.flag !== 'unknown';
  if (!isComparable || row.value === null) return null;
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
