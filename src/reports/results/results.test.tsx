import { screen } from '@testing-library/react-native';

import type { Change, ResultRow } from '@/api/schema';
import { buildExplanation, buildReport, buildResultRow } from '@test/api/report-builders';
import { renderApp } from '@test/render-app';
import { renderReport } from '@test/render-report';
import { getButton, pressButton } from '@test/screen-actions';

const ROW_NAME = /^LDL cholesterol,/;

function renderRow(overrides: Partial<ResultRow> = {}) {
  return renderReport({ rows: [buildResultRow(overrides)] });
}

describe('result row', () => {
  it('shows the value, flag and the lab’s range', async () => {
    await renderRow({
      value: 4.1,
      displayValue: '4.10',
      displayRange: 'up to 3.4',
      flag: 'high',
      needsAttention: true,
    });

    expect(getButton(ROW_NAME)).toHaveTextContent(/4\.10 mmol\/L.*High.*Lab’s range: up to 3\.4/);
  });

  it('labels a default range as ours', async () => {
    await renderRow({ rangeSource: 'catalogue' });

    expect(getButton(ROW_NAME)).toHaveTextContent(/Terang’s default range/);
  });

  it('shows the change since the previous report', async () => {
    const change = {
      previousDate: '2025-03-12',
      previousValue: 2.9,
      difference: -0.5,
      displayDifference: '−0.5',
    } as Change;
    await renderRow({ change });

    expect(screen.getByText('−0.5 since Mar 2025')).toBeOnTheScreen();
  });

  it('marks a row that the member edited', async () => {
    await renderRow({ editedByUser: true });

    expect(screen.getByText('Edited')).toBeOnTheScreen();
  });

  it('does not call an adverse qualitative result high', async () => {
    await renderRow({
      value: null,
      displayValue: 'Reactive',
      displayRange: null,
      flag: 'high',
      needsAttention: true,
    });

    expect(getButton(ROW_NAME)).toHaveTextContent(/Reactive.*Worth attention/);
  });

  it('shows the lab’s flag on a line that is not interpreted', async () => {
    await renderRow({ biomarkerCode: null, panelName: null, isFlaggedByLab: true });

    expect(screen.getByText('Flagged by the lab')).toBeOnTheScreen();
  });

  it('highlights the row that the link names', async () => {
    const report = buildReport({ rows: [buildResultRow(), buildResultRow({ name: 'ApoB' })] });

    await renderApp({
      url: `/reports/${report.id}?rowId=${report.rows[1].id}`,
      state: { reports: [report] },
    });

    expect(getButton(/highlighted$/)).toHaveTextContent(/ApoB/);
  });
});

describe('unconfirmed value', () => {
  const unconfirmedFields: Partial<ResultRow> = {
    needsReview: true,
    reviewReasons: ['uncertain_reading'],
  };

  it('has no flag or range bar', async () => {
    await renderRow(unconfirmedFields);

    expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
    expect(screen.queryByText('Normal')).not.toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: ROW_NAME })).not.toBeOnTheScreen();
  });

  it('says why it needs checking', async () => {
    await renderRow(unconfirmedFields);

    expect(screen.getByText('The print was hard to read here.')).toBeOnTheScreen();
  });

  it('still shows its critical notice', async () => {
    await renderRow({ ...unconfirmedFields, criticalNotice: 'Contact a doctor today.' });

    expect(screen.getByRole('alert')).toHaveTextContent('Contact a doctor today.');
  });

  it('becomes a flagged result once confirmed', async () => {
    await renderRow(unconfirmedFields);

    await pressButton(/^It’s right/);

    expect(getButton(ROW_NAME)).toHaveTextContent(/Normal/);
  });

  it('stays unconfirmed when confirming fails', async () => {
    const { server } = await renderRow(unconfirmedFields);
    server.failRoute('PATCH /reports/{id}/rows/{rowId}');

    await pressButton(/^It’s right/);

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
    expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
  });
});

describe('result sheet', () => {
  async function openSheet() {
    const app = await renderRow();
    await pressButton(ROW_NAME);
    return app;
  }

  it('explains the result with its source', async () => {
    await openSheet();

    expect(screen.getByText(buildExplanation().meaning)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /MedlinePlus/ })).toBeOnTheScreen();
  });

  it('opens the original page with the line highlighted', async () => {
    await openSheet();

    await pressButton('On your report, page 1');

    expect(
      screen.getByRole('img', { name: /line for LDL cholesterol highlighted/ }),
    ).toBeOnTheScreen();
  });

  it('opens the editor', async () => {
    await openSheet();

    await pressButton('Edit');

    expect(screen.getByLabelText('Result')).toHaveDisplayValue('2.4');
  });

  it('opens the trend', async () => {
    await openSheet();

    await pressButton('See trend');

    expect(screen).toHavePathname('/biomarkers/ldl_cholesterol');
  });

  it('asks about the result of this report’s month', async () => {
    const { server } = await openSheet();

    await pressButton('Ask about this');

    expect(server.listRequests('POST /chat')).toMatchObject([
      { body: { text: 'What does my LDL cholesterol result from Mar 2026 mean?' } },
    ]);
  });
});

it('gathers several critical results in one notice', async () => {
  const criticalNotice = 'Contact a doctor today.';
  await renderReport({
    rows: ['Potassium', 'Sodium'].map((name) => buildResultRow({ name, criticalNotice })),
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/contact one today/);
  expect(screen.getAllByLabelText(/^(Potassium|Sodium)$/)).toHaveLength(2);
});
