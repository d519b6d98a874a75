import { fireEvent, screen } from '@testing-library/react-native';

import { buildReport } from '@test/api/report-builders';
import { launchApp, renderApp } from '@test/render-app';
import {
  disconnectNetwork,
  fillField,
  getButton,
  pressButton,
  pressControl,
} from '@test/screen-actions';

const url = '/locker';

const screening = buildReport({
  title: 'Annual health screening',
  type: 'screening',
  reportDate: '2026-01-01',
});
const xRay = buildReport({ title: 'Chest X-ray', type: 'radiology', reportDate: '2025-12-31' });

function renderLocker(reports = [screening, xRay]) {
  return renderApp({ url, state: { reports } });
}

function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

describe('list', () => {
  it('groups reports by year, with undated ones first', async () => {
    await renderLocker([screening, buildReport({ reportDate: null }), xRay]);

    expect(listHeadings()).toEqual(['Locker', 'No date yet', '2026', '2025']);
  });

  it.each([
    ['Reading…', { status: 'processing' }],
    ['Couldn’t be read', { status: 'failed' }],
    ['Needs a date', { reportDate: null }],
    ['2 to check', { counts: { ...screening.counts, needsReview: 2 } }],
  ] as const)('shows the badge “%s”', async (expectedLabel, fields) => {
    await renderLocker([buildReport(fields)]);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('opens a report', async () => {
    const { getPathname } = await renderLocker();

    await pressButton(/^Chest X-ray/);

    expect(getPathname()).toBe(`/reports/${xRay.id}`);
  });

  it('leads from an empty Locker to Add report', async () => {
    const { getPathname } = await renderLocker([]);

    await pressButton('Add report');

    expect(getPathname()).toBe('/reports/new');
  });

  it('loads on retry after an error', async () => {
    const { server } = await renderApp({
      url,
      state: { reports: [xRay] },
      prepare: (environment) => environment.server.failRoute('GET /reports'),
    });
    server.restoreRoute('GET /reports');

    await pressButton('Try again');

    expect(screen.getByText('Chest X-ray')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('filters by type', async () => {
    await renderLocker();

    await pressControl('radio', 'Radiology');

    expect(screen.getByText(xRay.title)).toBeOnTheScreen();
    expect(screen.queryByText(screening.title)).not.toBeOnTheScreen();
  });

  it('searches titles regardless of case, punctuation and word order', async () => {
    await renderLocker();

    await fillField('Search by title', 'xray CHEST ');

    expect(screen.getByText(xRay.title)).toBeOnTheScreen();
    expect(screen.queryByText(screening.title)).not.toBeOnTheScreen();
  });

  it('offers to show all reports when nothing matches', async () => {
    await renderLocker();
    await fillField('Search by title', 'thyroid');

    await pressButton('Show all');

    expect(screen.getByText(screening.title)).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('carries the selected reports to a new link', async () => {
    const { getPathname } = await renderLocker();

    await pressButton('Share');
    await pressControl('checkbox', /^Chest X-ray/);
    await pressButton('Share 1 report');

    expect(getPathname()).toBe(`/shares/new?reportIds=${xRay.id}`);
  });

  it('selects all the reports that match the filter', async () => {
    const { getPathname } = await renderLocker();
    await pressButton('Share');
    await pressControl('radio', 'Radiology');

    await pressButton('Select all');
    await pressButton('Share 1 report');

    expect(getPathname()).toBe(`/shares/new?reportIds=${xRay.id}`);
  });

  it('starts with a long press', async () => {
    await renderLocker();

    fireEvent(getButton(/^Chest X-ray/), 'longPress');

    expect(screen.getByRole('checkbox', { name: /^Chest X-ray/ })).toBeChecked();
  });

  it('leaves out a report that has not been read', async () => {
    await renderLocker([buildReport({ status: 'processing' }), xRay]);

    await pressButton('Share');

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });
});

describe('offline', () => {
  it('lists cached reports after a cold start', async () => {
    const app = await renderLocker();
    await disconnectNetwork(app.device);

    await launchApp(app, { url });

    expect(screen.getByText(xRay.title)).toBeOnTheScreen();
  });

  it('disables adding and sharing', async () => {
    const { device } = await renderLocker();

    await disconnectNetwork(device);

    expect(getButton('Add report')).toBeDisabled();
    expect(getButton('Share')).toBeDisabled();
  });
});
