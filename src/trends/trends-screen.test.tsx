import { fireEvent, screen } from '@testing-library/react-native';

import type { Trend } from '@/api/schema';
import { buildTrend } from '@test/api/trends';
import { advanceTime, launchApp, renderApp } from '@test/render-app';

const ldl = buildTrend({ aliases: ['LDL-C', 'Bad cholesterol'] });
const hba1c = buildTrend({
  biomarkerCode: 'hba1c',
  name: 'HbA1c',
  aliases: [],
  panelCode: 'glucose',
  panelName: 'Blood sugar',
});

function renderTrends(...trends: Trend[]) {
  return renderApp({ url: '/trends', state: { trends } });
}

function findRow(name: string) {
  return screen.findByLabelText(new RegExp(`^${name},`));
}

it('asks for three reports instead of a label when there are two', async () => {
  await renderTrends({ ...hba1c, label: null, points: hba1c.points.slice(1) });

  expect(await findRow('HbA1c')).toHaveTextContent(/Need 3 reports/);
  expect(screen.queryByText(/stable|improving|worth attention/i)).toBeNull();
});

it('shows the change so far for a trend without a label', async () => {
  const latestChange = {
    previousRowId: 'row-1',
    previousReportId: 'report-1',
    previousDate: '2025-03-12',
    previousValue: 5.4,
    displayPreviousValue: '5.4',
    difference: 0.5,
    displayDifference: '+0.5',
    percent: 9,
  };

  await renderTrends({ ...hba1c, label: null, latestChange });

  expect(await findRow('HbA1c')).toHaveTextContent(/\+0.5 since Mar 2025/);
});

it('shows a high flag beside a stable label', async () => {
  await renderTrends({ ...hba1c, label: 'stable', flag: 'high', needsAttention: true });

  expect(await findRow('HbA1c')).toHaveTextContent(/High.*Stable/);
});

it('marks a label from a short span as an early sign', async () => {
  await renderTrends({ ...ldl, label: 'attention', isEarlySign: true });

  expect(await findRow('LDL cholesterol')).toHaveTextContent(/Worth attention.*Early sign/);
});

it.each(['ldl c', ' BAD ', 'lipids'])('finds LDL by searching for "%s"', async (searchText) => {
  await renderTrends(ldl, hba1c);

  fireEvent.changeText(await screen.findByLabelText('Search biomarkers'), searchText);

  expect(await findRow('LDL cholesterol')).toBeOnTheScreen();
  expect(screen.queryByText('HbA1c')).toBeNull();
});

it('filters by panel', async () => {
  await renderTrends(ldl, hba1c);

  fireEvent.press(await screen.findByRole('radio', { name: 'Blood sugar' }));

  expect(await findRow('HbA1c')).toBeOnTheScreen();
  expect(screen.queryByText('LDL cholesterol')).toBeNull();
});

it('resets a search that matches nothing', async () => {
  await renderTrends(ldl);
  fireEvent.changeText(await screen.findByLabelText('Search biomarkers'), 'ferritin');

  fireEvent.press(await screen.findByRole('button', { name: 'Show all' }));

  expect(await findRow('LDL cholesterol')).toBeOnTheScreen();
});

it('replaces lab results with the state of the wearable metrics', async () => {
  const { server } = await renderTrends(ldl);
  server.failRoute('GET /metrics/overview');

  fireEvent.press(await screen.findByRole('radio', { name: 'Wearables' }));

  expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
  expect(screen.queryByText('LDL cholesterol')).toBeNull();
});

it('opens a biomarker from its row', async () => {
  const { getPathname } = await renderTrends(ldl);

  fireEvent.press(await findRow('LDL cholesterol'));
  await advanceTime(1);

  expect(getPathname()).toBe('/biomarkers/ldl_cholesterol');
});

it('explains how to start when nothing is tracked', async () => {
  await renderTrends();

  expect(await screen.findByText('No trends yet')).toBeOnTheScreen();
});

it('offers a retry when loading fails', async () => {
  await renderApp({ url: '/trends', prepare: ({ server }) => server.failRoute('GET /trends') });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('draws a biomarker that was never opened from the cached list while offline', async () => {
  const app = await renderTrends(ldl);
  await findRow('LDL cholesterol');
  app.server.isReachable = false;

  await launchApp(app, { url: '/biomarkers/ldl_cholesterol' });

  expect(await screen.findByText('Latest · 12 Mar 2026')).toBeOnTheScreen();
});
