import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';

import { invalidateHealthData } from '@/api/invalidation';
import type { ReportDetail } from '@/api/schema';
import { ListHeading } from '@/ui/list-heading';
import { ScreenList } from '@/ui/screen-list';

import { ResultListRow } from '../results/result-list-row';
import { ReviewCard } from '../results/review-card';
import { buildResultItems, type ResultListItem } from './result-sections';

/** Where a highlighted row comes to rest, as a fraction of the viewport's height. */
const HIGHLIGHT_VIEW_POSITION = 0.3;

type ListSlots = 'ListHeaderComponent' | 'ListFooterComponent' | 'onScroll';

interface ResultListProps extends Pick<FlashListProps<ResultListItem>, ListSlots> {
  report: ReportDetail;
  /** The row to scroll to and outline. */
  highlightedRowId?: string;
  onOpenResult: (rowId: string) => void;
}

export function ResultList({
  report,
  highlightedRowId,
  onOpenResult,
  ...listProps
}: ResultListProps): ReactElement {
  const listRef = useRef<FlashListRef<ResultListItem>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const items = useMemo(() => buildResultItems(report.rows), [report.rows]);
  const highlightedIndex = items.findIndex(
    (item) => item.type !== 'heading' && item.row.id === highlightedRowId,
  );

  // The list scrolls once for each row id, and not when an edit changes that row's index.
  const scrollToHighlight = useEffectEvent(() =>
    listRef.current?.scrollToIndex({
      index: highlightedIndex,
      viewPosition: HIGHLIGHT_VIEW_POSITION,
    }),
  );
  const canScroll = isListLoaded && highlightedIndex >= 0;
  useEffect(() => {
    if (canScroll) void scrollToHighlight();
  }, [canScroll, highlightedRowId]);

  function renderItem({ item, index }: { item: ResultListItem; index: number }): ReactElement {
    if (item.type === 'heading') return <ListHeading {...item.heading} />;
    const { row, isFirst, isLast } = item;
    const isHighlighted = index === highlightedIndex;
    return item.type === 'review' ? (
      <ReviewCard report={report} row={row} isHighlighted={isHighlighted} />
    ) : (
      <ResultListRow
        row={row}
        isFirst={isFirst}
        isLast={isLast}
        isHighlighted={isHighlighted}
        onPress={() => onOpenResult(row.id)}
      />
    );
  }

  return (
    <ScreenList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      onLoad={() => setIsListLoaded(true)}
      onRefresh={invalidateHealthData}
      {...listProps}
    />
  );
}
