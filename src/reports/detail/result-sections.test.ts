import type { ResultRow } from '@/api/schema';
import { buildResultRow } from '@test/api/report-builders';

import { buildResultItems } from './result-sections';

const normalRow = buildResultRow({ name: 'HDL' });
const highRow = buildResultRow({ name: 'LDL', flag: 'high', needsAttention: true });
const unconfirmedRow = buildResultRow({
  name: 'Triglycerides',
  needsReview: true,
  needsAttention: true,
});
const unmappedRow = buildResultRow({ name: 'Zonulin', biomarkerCode: null, panelName: null });

function listLabels(rows: ResultRow[]) {
  return buildResultItems(rows).map((item) =>
    item.type === 'heading' ? `# ${item.heading.title}` : item.row.name,
  );
}

it('orders rows to check, results to look at, panels, then lines not interpreted', () => {
  expect(listLabels([unmappedRow, normalRow, highRow, unconfirmedRow])).toEqual([
    '# Please check these',
    'Triglycerides',
    '# Results to look at',
    'LDL',
    '# Lipids',
    'HDL',
    'LDL',
    '# Not interpreted',
    'Zonulin',
  ]);
});

it('gathers a panel whose rows are printed apart', () => {
  const kidneyRow = buildResultRow({ name: 'Urea', panelName: 'Kidney' });
  const laterRow = buildResultRow({ name: 'ApoB' });

  expect(listLabels([normalRow, kidneyRow, laterRow])).toEqual([
    '# Lipids',
    'HDL',
    'ApoB',
    '# Kidney',
    'Urea',
  ]);
});

it('does not single out a favourable result that is out of range', () => {
  expect(listLabels([buildResultRow({ name: 'LDL', flag: 'low' })])).toEqual(['# Lipids', 'LDL']);
});

it('omits a panel that would only repeat the results to look at', () => {
  const kidneyRow = buildResultRow({ name: 'Urea', panelName: 'Kidney' });

  expect(listLabels([highRow, kidneyRow])).toEqual([
    '# Results to look at',
    'LDL',
    '# Kidney',
    'Urea',
  ]);
});

it('does not count an unconfirmed row as in range', () => {
  expect(buildResultItems([normalRow, unconfirmedRow])).toContainEqual(
    expect.objectContaining({ heading: { title: 'Lipids', detail: '1 of 2 in range' } }),
  );
});
