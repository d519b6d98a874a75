import { act, screen } from '@testing-library/react-native';

import type { MetricSeries } from '@/api/schema';
import { TrendChart } from '@/ui/charts/trend-chart';
import { buildMetricAverage, buildMetricSeries } from '@test/api/wearables';
import { renderApp } from '@test/render-app';
import { getButton, pressButton, pressControl } from '@test/screen-actions';

const now = new Date('2026-03-31T15:20');

function buildPoint(date: string, value: number) {
  return { date, value, displayValue: String(value) };
}

function renderMetric(overrides: Partial<MetricSeries> = {}) {
  const series = buildMetricSeries({
    points: [
      buildPoint('2026-03-10', 71),
      buildPoint('2026-03-27', 58),
      buildPoint('2026-03-29', 59),
      buildPoint('2026-03-31', 66),
    ],
    averages: [
      buildMetricAverage({ windowDays: 7, displayAverage: '61' }),
      buildMetricAverage({ windowDays: 30, displayAverage: '64' }),
    ],
    ...overrides,
  });
  return renderApp({ url: `/metrics/${series.metric}`, state: { now, metricSeries: [series] } });
}

function getChartProps() {
  return screen.UNSAFE_getByType(TrendChart).props as Parameters<typeof TrendChart>[0];
}

describe('Metric', () => {
  it('opens on the 30-day average', async () => {
    await renderMetric();

    expect(screen.getByText('64 bpm')).toBeOnTheScreen();
  });

  it('shows the average of the chosen period', async () => {
    await renderMetric();

    await pressControl('radio', '7 days');

    expect(screen.getByText('61 bpm')).toBeOnTheScreen();
  });

  it('plots a day without data as a gap', async () => {
    await renderMetric();

    await pressControl('radio', '7 days');

    expect(getChartProps().points.map((point) => point.value)).toEqual([
      null,
      null,
      58,
      null,
      59,
      null,
      66,
    ]);
  });

  it("replaces the average with the selected day's value", async () => {
    await renderMetric();

    act(() => getChartProps().onSelect?.(27));

    expect(screen.queryByText('64 bpm')).toBeNull();
    expect(screen.getAllByText('59 bpm')).toHaveLength(2);
  });

  it("dates the period's extremes", async () => {
    await renderMetric();

    expect(screen.getByText('Lowest · 27 Mar')).toBeOnTheScreen();
    expect(screen.getByText('Highest · 10 Mar')).toBeOnTheScreen();
  });

  it("does not call today's unfinished step count the lowest", async () => {
    await renderMetric({
      metric: 'steps',
      points: [buildPoint('2026-03-30', 8200), buildPoint('2026-03-31', 40)],
    });

    expect(screen.getByText('Lowest · 30 Mar')).toBeOnTheScreen();
  });

  it('says when the period has no data', async () => {
    await renderMetric({ points: [buildPoint('2026-01-20', 60)] });

    expect(screen.getByText('Nothing was recorded in the last 30 days.')).toBeOnTheScreen();
  });

  it('asks about the chosen period', async () => {
    const { server } = await renderMetric();

    await pressButton('Ask about this');

    expect(server.listRequests('POST /chat')).toMatchObject([
      { body: { text: 'What was my average resting heart rate over the last 30 days?' } },
    ]);
  });

  it.each(['hrv_ms', 'unknown'])('leads to Connections when %s has no series', async (metric) => {
    await renderApp({ url: `/metrics/${metric}` });

    expect(getButton('Open Connections')).toBeOnTheScreen();
  });
});
