import { screen } from '@testing-library/react-native';

import { buildReport } from '@test/api/report-builders';
import { selectDate } from '@test/fake-date-picker';
import { advanceTime } from '@test/render-app';
import { renderReport } from '@test/render-report';
import { pressButton } from '@test/screen-actions';

const dateSuggestion = { date: '2026-02-10', reason: 'printed_date' } as const;

it('saves the date chosen for an undated report', async () => {
  const { report } = await renderReport({ reportDate: null });

  await pressButton('Report date, Choose a date');
  selectDate('2025-11-04');
  await advanceTime(1);

  expect(report.reportDate).toBe('2025-11-04');
});

it('corrects the date to the printed one with one press', async () => {
  const { report } = await renderReport({ dateSuggestion });

  await pressButton('Use 10 Feb 2026');

  expect(report.reportDate).toBe('2026-02-10');
});

it('stops asking once the member keeps their date', async () => {
  await renderReport({ dateSuggestion });

  await pressButton('Keep 12 Mar 2026');

  expect(screen.queryByText('Is the date right?')).not.toBeOnTheScreen();
});

it('opens the report that this one duplicates', async () => {
  const { id } = buildReport();
  const { getPathname } = await renderReport({ duplicateOfReportId: id });

  await pressButton('See the other');

  expect(getPathname()).toBe(`/reports/${id}`);
});

it('dismisses the birth date warning when the member keeps the report', async () => {
  await renderReport({ hasBirthDateMismatch: true });

  await pressButton('Keep it');

  expect(screen.queryByText('Is this report yours?')).not.toBeOnTheScreen();
});

it('offers to delete a report with another birth date', async () => {
  await renderReport({ hasBirthDateMismatch: true });

  await pressButton('Delete it');

  expect(screen.getByText('Delete this report?')).toBeOnTheScreen();
});
