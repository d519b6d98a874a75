import { randomUUID } from 'node:crypto';

import type { Trend, TrendDetail, TrendReading } from '@/api/schema';

import { buildExplanation } from './report-builders';
import { requireRecord, type RouteHandlers } from './route';

export function buildTrend(overrides: Partial<Trend> = {}): Trend {
  return {
    biomarkerCode: 'ldl_cholesterol',
    name: 'LDL cholesterol',
    aliases: ['LDL'],
    panelCode: 'lipids',
    panelName: 'Lipids',
    label: 'stable',
    percentPerYear: 0,
    isEarlySign: false,
    flag: 'normal',
    needsAttention: false,
    latestDate: '2026-03-12',
    displayValue: '2.4',
    displayUnit: 'mmol/L',
    refLow: null,
    refHigh: 3.4,
    points: ['2024-03-12', '2025-03-12', '2026-03-12'].map((date) => ({
      rowId: randomUUID(),
      date,
      value: 2.4,
    })),
    ...overrides,
  };
}

export function buildTrendReading(overrides: Partial<TrendReading> = {}): TrendReading {
  const { value = 2.4 } = overrides;
  return {
    rowId: randomUUID(),
    reportId: randomUUID(),
    reportTitle: 'Blood test',
    date: '2026-03-12',
    value,
    displayValue: String(value),
    printedQuantity: `${value} mmol/L`,
    isConverted: false,
    refLow: null,
    refHigh: 3.4,
    displayRange: '≤ 3.4',
    rangeSource: 'report',
    flag: 'normal',
    needsAttention: false,
    editedByUser: false,
    ...overrides,
  };
}

export function buildTrendDetail(overrides: Partial<TrendDetail> = {}): TrendDetail {
  const { trend = buildTrend() } = overrides;
  return {
    name: trend.name,
    trend,
    sentence: `Your ${trend.name} has been stable.`,
    readings: trend.points.map((point) => buildTrendReading(point)),
    excludedReadings: [],
    explanation: buildExplanation(),
    ...overrides,
  };
}

export const trendRoutes: RouteHandlers = {
  'GET /trends': ({ state }) => ({ items: state.trends }),
  'GET /trends/{biomarkerCode}': ({ state, params }) =>
    requireRecord(state.trendDetails[params.biomarkerCode]),
};
