import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import type { ResultRow } from '@/api/schema';
import { strings } from '@/i18n';
import { Notice } from '@/ui/notice';

import { DecisionNotice } from './decision-notice';

const text = strings.reports.detail;

function getRowLabel({ name, needsReview }: ResultRow): string {
  return needsReview ? text.unconfirmedCritical(name) : name;
}

interface CriticalNoticeProps {
  rows: readonly ResultRow[];
  onOpenResult: (rowId: string) => void;
}

/** One notice for all of `rows` that are far out of range. */
export function CriticalNotice({ rows, onOpenResult }: CriticalNoticeProps): ReactElement | null {
  const criticalRows = rows.filter((row) => row.criticalNotice);
  const [firstRow] = criticalRows;
  if (!firstRow?.criticalNotice) return null;
  if (criticalRows.length === 1) {
    return (
      <Notice
        tone="danger"
        title={getRowLabel(firstRow)}
        message={firstRow.criticalNotice}
        action={{ label: text.viewResult, onPress: () => onOpenResult(firstRow.id) }}
      />
    );
  }
  return (
    <DecisionNotice
      tone="danger"
      icon={CircleAlert}
      title={text.criticalResults.title(criticalRows.length)}
      message={text.criticalResults.message}
      actions={criticalRows.map((row) => ({
        label: getRowLabel(row),
        onPress: () => onOpenResult(row.id),
      }))}
    />
  );
}
