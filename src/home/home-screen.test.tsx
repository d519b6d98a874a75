import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildReport } from '@test/api/report-builders';
import { setAppState } from '@test/app-state';
import { renderApp } from '@test/render-app';

it('invites a first upload, without Sparks, on an empty account', async () => {
  await renderApp();

  expect(
    await screen.findByText('Upload your first report to build your health picture.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Sparks')).toBeNull();
});

it('summarises the latest report with its date', async () => {
  const report = buildReport({ reportDate: '2026-03-12', headline: 'LDL is above its range.' });

  await renderApp({ state: { reports: [report] } });

  expect(
    await screen.findByLabelText('Latest report, Blood test, 12 Mar 2026, LDL is above its range.'),
  ).toBeOnTheScreen();
});

it('counts unconfirmed results apart from those in range', async () => {
  const counts = { inRange: 18, outOfRange: 2, needsReview: 1, unflagged: 0, notInterpreted: 3 };

  await renderApp({ state: { reports: [buildReport({ counts })] } });

  expect(
    await screen.findByLabelText('18 in range, 2 out of range, 1 to check, 3 not interpreted'),
  ).toBeOnTheScreen();
});

it('does not present the upload date as the date of an undated report', async () => {
  const report = buildReport({ reportDate: null, createdAt: '2026-03-14T02:00:00Z' });

  await renderApp({ state: { reports: [report] } });

  expect(await screen.findByText('Added 14 Mar 2026')).toBeOnTheScreen();
});

it.each([
  ['processing', /Reading your report/],
  ['failed', /couldn’t read this report/],
] as const)('describes a report in status %s', async (status, expectedText) => {
  await renderApp({ state: { reports: [buildReport({ status, headline: null })] } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows a skeleton instead of the empty state while loading', async () => {
  await renderApp({ prepare: ({ server }) => server.stallRoute('GET /reports') });

  expect(screen.getAllByRole('progressbar', { name: 'Loading' })).not.toHaveLength(0);
  expect(screen.queryByText(/Upload your first report/)).toBeNull();
});

it('recovers from a failed load on retry', async () => {
  const app = await renderApp({ prepare: ({ server }) => server.failRoute('GET /reports') });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  app.server.restoreRoute('GET /reports');

  fireEvent.press(retryButton);

  expect(await screen.findByText(/Upload your first report/)).toBeOnTheScreen();
});

it('disables Add report while offline', async () => {
  const { device } = await renderApp({ state: { reports: [buildReport()] } });
  await screen.findByText('Latest report');

  act(() => device.networkMonitor.setConnected(false));

  expect(screen.getByRole('button', { name: 'Add report' })).toBeDisabled();
});

it('updates the greeting on a return from the background', async () => {
  await renderApp({ state: { now: new Date('2026-03-14T09:00') } });
  await screen.findByText('Good morning.');

  await setAppState('background');
  jest.setSystemTime(new Date('2026-03-14T20:00'));
  await setAppState('active');

  expect(screen.getByText('Good evening.')).toBeOnTheScreen();
});
