import type { ResultRow } from '@/api/schema';
import { strings } from '@/i18n';
import { describeChange, describeRange, formatQuantity } from '@/trends/trend-text';

import { getResultKind } from './result-kind';

const text = strings.reports.results;

/** Returns the range with its source, and without the unit that the value beside it has. */
export function describeRowRange(row: ResultRow): string | null {
  return row.displayRange === null ? null : describeRange(row, '');
}

/** Returns the text of the row's badge. */
export function describeStatus(row: ResultRow): string {
  switch (getResultKind(row)) {
    case 'unconfirmed':
      return text.unconfirmed;
    case 'notInterpreted':
      return row.isFlaggedByLab ? text.flaggedByLab : text.notInterpreted;
    case 'interpreted':
      return isAdverseWithoutRange(row) ? text.worthAttention : strings.common.flags[row.flag];
  }
}

/** Returns true for a result such as "Reactive", which "High" or "No flag" would misdescribe. */
export function isAdverseWithoutRange({ needsAttention, displayRange, flag }: ResultRow): boolean {
  return needsAttention && (displayRange === null || flag === 'unknown');
}

/** Returns everything that a result's row shows, as one screen-reader label. */
export function describeResult(row: ResultRow): string {
  return [
    row.name,
    formatQuantity(row.displayValue, row.displayUnit),
    describeStatus(row),
    describeRowRange(row),
    row.change && describeChange(row.change),
    row.editedByUser && text.edited,
  ]
    .filter(Boolean)
    .join(', ');
}
