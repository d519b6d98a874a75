import { randomUUID } from 'node:crypto';

import type { Connection, DailyMetric, MetricAverage, MetricSeries } from '@/api/schema';
import { formatIsoDate } from '@/i18n/dates';

import { buildSource } from './report-builders';
import { findRecord, type RouteHandlers } from './route';

export function buildConnection(overrides: Partial<Connection> = {}): Connection {
  return {
    id: randomUUID(),
    provider: 'apple_health',
    status: 'connected',
    lastSyncAt: null,
    availableMetrics: [],
    ...overrides,
  };
}

export function buildSyncedConnection(overrides: Partial<Connection> = {}): Connection {
  return buildConnection({
    lastSyncAt: '2026-03-14T02:00:00Z',
    availableMetrics: ['steps'],
    ...overrides,
  });
}

export function buildMetricAverage(overrides: Partial<MetricAverage> = {}): MetricAverage {
  return {
    metric: 'resting_hr',
    name: 'Resting heart rate',
    windowDays: 30,
    dayCount: 30,
    average: 62,
    displayAverage: '62',
    displayUnit: 'bpm',
    ...overrides,
  };
}

export function buildMetricSeries(overrides: Partial<MetricSeries> = {}): MetricSeries {
  return {
    metric: 'resting_hr',
    name: 'Resting heart rate',
    provider: 'apple_health',
    displayUnit: 'bpm',
    description: 'How fast your heart beats at rest.',
    source: buildSource(),
    points: [{ date: formatIsoDate(new Date()), value: 62, displayValue: '62' }],
    averages: [7, 30, 90].map((windowDays) => buildMetricAverage({ windowDays, dayCount: 1 })),
    ...overrides,
  };
}

function getUpsertKey({ date, provider, metric }: DailyMetric) {
  return `${date} ${provider} ${metric}`;
}

export const wearableRoutes: RouteHandlers = {
  'GET /connections': ({ state }) => ({ items: state.connections }),
  'POST /connections': ({ state, body }) => {
    const connection = buildConnection(body);
    const otherConnections = state.connections.filter(({ provider }) => provider !== body.provider);
    state.connections = [...otherConnections, connection];
    return connection;
  },
  'PATCH /connections/{id}': ({ state, params, body }) =>
    Object.assign(findRecord(state.connections, params.id), body),
  'DELETE /connections/{id}': ({ state, params, query }) => {
    const connection = findRecord(state.connections, params.id);
    connection.status = 'disconnected';
    if (query.get('deleteData') !== 'true') return;
    connection.availableMetrics = [];
    state.dailyMetrics = state.dailyMetrics.filter((item) => item.provider !== connection.provider);
  },
  'GET /metrics': ({ state, query }) => ({
    items: state.dailyMetrics.filter(
      ({ metric, date }) =>
        metric === (query.get('metric') ?? metric) &&
        date >= (query.get('from') ?? date) &&
        date <= (query.get('to') ?? date),
    ),
  }),
  'POST /metrics': ({ state, body }) => {
    const items = [...state.dailyMetrics, ...body.items];
    state.dailyMetrics = [...new Map(items.map((item) => [getUpsertKey(item), item])).values()];
    const syncedProviders = [body.provider, ...body.items.map((item) => item.provider)];
    for (const connection of state.connections) {
      if (!syncedProviders.includes(connection.provider)) continue;
      const providerItems = items.filter((item) => item.provider === connection.provider);
      connection.availableMetrics = [...new Set(providerItems.map((item) => item.metric))];
      connection.lastSyncAt = state.now.toISOString();
    }
    return { storedCount: body.items.length, skippedCount: 0 };
  },
  'GET /metrics/overview': ({ state }) => ({
    endDate: formatIsoDate(state.now),
    items: state.metricSeries,
    recordedDayCount: Math.max(0, ...state.metricSeries.map((series) => series.points.length)),
    requiredDayCount: 28,
  }),
  'GET /reports/{id}/metrics': ({ state, params }) => ({
    items: state.reportMetrics[params.id] ?? [],
  }),
};
