import { screen } from '@testing-library/react-native';

import type { MetricAverage } from '@/api/schema';
import { buildMetricAverage, buildMetricSeries, buildSyncedConnection } from '@test/api/wearables';
import { renderApp } from '@test/render-app';
import { getButton, pressButton } from '@test/screen-actions';

import { HomeMetricsSection, TrendMetricsSection } from './metric-sections';
import { ReportMetricsSection } from './report-metrics-section';

function renderWithDayCount(dayCount: number) {
  const points = Array.from({ length: dayCount }, (_, index) => ({
    date: `2026-03-${String(index + 1).padStart(2, '0')}`,
    value: 62,
    displayValue: '62',
  }));
  return renderApp({
    component: HomeMetricsSection,
    state: { metricSeries: [buildMetricSeries({ points })] },
  });
}

function renderReportMetrics(averages: MetricAverage[]) {
  return renderApp({
    component: () => <ReportMetricsSection reportId="report" />,
    state: { reportMetrics: { report: averages } },
  });
}

describe('HomeMetricsSection', () => {
  it('prompts to connect when there is no data', async () => {
    const { getPathname } = await renderApp({ component: HomeMetricsSection });

    await pressButton(/Connect a wearable/);

    expect(getPathname()).toBe('/connections');
  });

  it('opens a metric from the tile of its latest value', async () => {
    const { getPathname } = await renderWithDayCount(3);

    await pressButton('Resting heart rate, 62 bpm, 3 Mar');

    expect(getPathname()).toBe('/metrics/resting_hr');
  });

  it('prompts to reconnect an expired provider', async () => {
    const connections = [buildSyncedConnection({ provider: 'oura', status: 'expired' })];
    await renderApp({
      component: HomeMetricsSection,
      state: { connections, metricSeries: [buildMetricSeries()] },
    });

    expect(await screen.findByText('Reconnect Oura')).toBeOnTheScreen();
  });

  it('shows progress towards patterns before 28 days', async () => {
    await renderWithDayCount(27);

    expect(screen.getByText('27 of 28 days')).toBeOnTheScreen();
  });

  it('hides the progress at 28 days', async () => {
    await renderWithDayCount(28);

    expect(screen.queryByText('Patterns are on their way')).toBeNull();
  });
});

describe('TrendMetricsSection', () => {
  it('shows the 30-day average of each metric', async () => {
    await renderApp({
      component: TrendMetricsSection,
      state: { metricSeries: [buildMetricSeries()] },
    });

    expect(getButton('Resting heart rate, 30-day average 62 bpm')).toBeOnTheScreen();
  });
});

describe('ReportMetricsSection', () => {
  it('shows an average with the number of days behind it', async () => {
    await renderReportMetrics([buildMetricAverage({ dayCount: 21 })]);

    expect(screen.getByText('62 bpm')).toBeOnTheScreen();
    expect(screen.getByText(/over 21 recorded days/)).toBeOnTheScreen();
  });

  it('shows nothing for a report without wearable data', async () => {
    await renderReportMetrics([]);

    expect(screen.queryByText(/30 days before/)).toBeNull();
  });
});
