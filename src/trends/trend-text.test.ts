import type { Change } from '@/api/schema';
import { buildTrend, buildTrendReading } from '@test/api/trends';

import {
  describeChange,
  describeLabel,
  describeRange,
  describeSeries,
  listChanges,
} from './trend-text';

const change: Change = {
  previousRowId: 'row-2',
  previousReportId: 'report-2',
  previousDate: '2025-03-12',
  previousValue: 2.1,
  displayPreviousValue: '2.10',
  difference: 0.3,
  displayDifference: '+0.30',
  percent: 14,
};

it('reports no clear trend when three readings have no label', () => {
  expect(describeLabel(buildTrend({ label: null }))).toBe('No clear trend');
});

it('lists the change once when there are two readings', () => {
  expect(listChanges(buildTrend({ latestChange: change, totalChange: change }))).toEqual([change]);
});

it('lists the latest change before the total change', () => {
  const totalChange = { ...change, previousRowId: 'row-1' };
  expect(listChanges(buildTrend({ latestChange: change, totalChange }))).toEqual([
    change,
    totalChange,
  ]);
});

it('keeps the printed precision of a change', () => {
  expect(describeChange(change)).toBe('+0.30 since Mar 2025');
});

it('words a zero difference as no change', () => {
  expect(describeChange({ ...change, difference: 0 })).toBe('No change since Mar 2025');
});

it.each([
  ['report', '≤ 3.4', 'Lab’s range: ≤ 3.4 mmol/L'],
  ['catalogue', '≤ 3.39', 'Terang’s default range: ≤ 3.39 mmol/L'],
  ['none', null, 'No reference range'],
] as const)('attributes a range whose source is %s', (rangeSource, displayRange, expectedText) => {
  expect(describeRange(buildTrendReading({ rangeSource, displayRange }), 'mmol/L')).toBe(
    expectedText,
  );
});

it('summarises a chart by its first and last readings', () => {
  const points = [
    buildTrendReading({ date: '2024-03-12', value: 2.1 }),
    buildTrendReading({ date: '2026-03-12', value: 2.9 }),
  ];

  expect(describeSeries('LDL', 'mmol/L', points)).toBe(
    'LDL: 2 readings, from 2.1 mmol/L on 12 Mar 2024 to 2.9 mmol/L on 12 Mar 2026',
  );
});
