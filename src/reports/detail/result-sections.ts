import type { ResultRow } from '@/api/schema';
import { groupItems } from '@/collections/grouping';
import { strings } from '@/i18n';
import type { ListHeadingProps } from '@/ui/list-heading';

import { getResultKind } from '../results/result-kind';

const text = strings.reports.detail.sections;

interface ResultSection extends ListHeadingProps {
  rows: ResultRow[];
}

export type ResultListItem =
  | { type: 'heading'; key: string; heading: ListHeadingProps }
  | { type: 'review' | 'result'; key: string; row: ResultRow; isFirst: boolean; isLast: boolean };

/** The total includes unconfirmed rows, so that a panel with one never reads as wholly in range. */
function createPanelSection(title: string, panelRows: ResultRow[]): ResultSection {
  const rows = panelRows.filter((row) => getResultKind(row) === 'interpreted');
  const inRangeCount = rows.filter((row) => row.flag === 'normal').length;
  const totalCount = panelRows.filter((row) => row.needsReview || row.flag !== 'unknown').length;
  return {
    title,
    detail: totalCount > 1 ? text.inRange(inRangeCount, totalCount) : undefined,
    rows,
  };
}

function listSections(rows: readonly ResultRow[]): ResultSection[] {
  const rowsByKind = groupItems(rows, getResultKind);
  const attentionRows = (rowsByKind.get('interpreted') ?? []).filter((row) => row.needsAttention);
  const panelSections = [...groupItems(rows, (row) => row.panelName)].flatMap(
    ([panelName, panelRows]) => (panelName ? createPanelSection(panelName, panelRows) : []),
  );
  return [
    { title: text.review, hint: text.reviewHint, rows: rowsByKind.get('unconfirmed') ?? [] },
    { title: text.attention, rows: attentionRows },
    ...panelSections.filter((section) => section.rows.some((row) => !row.needsAttention)),
    {
      title: text.notInterpreted,
      hint: text.notInterpretedHint,
      rows: rowsByKind.get('notInterpreted') ?? [],
    },
  ];
}

/**
 * Flattens rows into list items: those to confirm, those worth attention, each panel in printed order,
 * then lines that are not interpreted. A result worth attention also stays in its panel, unless the
 * panel would hold nothing else.
 */
export function buildResultItems(rows: readonly ResultRow[]): ResultListItem[] {
  return listSections(rows)
    .filter((section) => section.rows.length > 0)
    .flatMap(({ rows: sectionRows, ...heading }): ResultListItem[] => [
      { type: 'heading', key: heading.title, heading },
      ...sectionRows.map((row, index): ResultListItem => ({
        type: getResultKind(row) === 'unconfirmed' ? 'review' : 'result',
        key: `${heading.title}/${row.id}`,
        row,
        isFirst: index === 0,
        isLast: index === sectionRows.length - 1,
      })),
    ]);
}
