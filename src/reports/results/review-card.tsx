import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReportDetail, ResultRow } from '@/api/schema';
import { Text } from '@/ui/text';

import { LineCrop } from '../pages/line-crop';
import { openPage, openResultEditor } from '../report-navigation';
import { ResultBadge } from './result-badge';
import { ReviewPanel } from './review-panel';

interface ReviewCardProps {
  report: ReportDetail;
  row: ResultRow;
  isHighlighted: boolean;
}

export function ReviewCard({ report, row, isHighlighted }: ReviewCardProps): ReactElement {
  return (
    <View
      className={clsx(
        'mb-card-gap gap-3 rounded-card bg-card p-card',
        isHighlighted ? 'border-2 border-accent' : 'border border-border',
      )}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="label" className="shrink">
          {row.name}
        </Text>
        <ResultBadge row={row} />
      </View>
      <LineCrop report={report} row={row} onOpenPage={openPage} />
      {/* The key discards the request state when the list recycles this card for another row. */}
      <ReviewPanel
        key={row.id}
        row={row}
        onEdit={() => openResultEditor({ reportId: report.id, rowId: row.id })}
      />
    </View>
  );
}
