import { randomUUID } from 'node:crypto';

import type { Biomarker, ReportDetail, ResultExplanation, ResultRow, Source } from '@/api/schema';

export function buildSource(overrides: Partial<Source> = {}): Source {
  return {
    title: 'Cholesterol Levels',
    publisher: 'MedlinePlus',
    url: 'https://medlineplus.gov/lab-tests/cholesterol-levels/',
    ...overrides,
  };
}

export function buildExplanation(overrides: Partial<ResultExplanation> = {}): ResultExplanation {
  return {
    measures: 'The cholesterol that can build up in artery walls.',
    meaning: 'This value is within the range on your report.',
    influences: 'Diet, activity and some medicines can sway it.',
    source: buildSource(),
    ...overrides,
  };
}

export function buildBiomarker(overrides: Partial<Biomarker> = {}): Biomarker {
  return {
    code: 'ldl_cholesterol',
    name: 'LDL cholesterol',
    aliases: ['LDL'],
    panelCode: 'lipids',
    panelName: 'Lipids',
    canonicalUnit: 'mmol/L',
    units: ['mmol/L', 'mg/dL'],
    unitFactors: { 'mmol/L': 1, 'mg/dL': 0.02586 },
    unitOffsets: { 'mmol/L': 0, 'mg/dL': 0 },
    direction: 'lower_better',
    explanation: buildExplanation().measures,
    ...overrides,
  };
}

export function buildResultRow(overrides: Partial<ResultRow> = {}): ResultRow {
  return {
    id: randomUUID(),
    reportId: randomUUID(),
    biomarkerCode: 'ldl_cholesterol',
    name: 'LDL cholesterol',
    rawName: 'LDL-C',
    panelName: 'Lipids',
    value: 2.4,
    valueText: null,
    unit: 'mmol/L',
    refLow: null,
    refHigh: 3.4,
    rangeSource: 'report',
    displayValue: '2.4',
    displayUnit: 'mmol/L',
    displayRange: '≤ 3.4',
    canonicalValue: 2.4,
    canonicalUnit: 'mmol/L',
    flag: 'normal',
    needsAttention: false,
    isFlaggedByLab: false,
    criticalNotice: null,
    needsReview: false,
    reviewReasons: [],
    editedByUser: false,
    pageNumber: 1,
    boundingBox: { x: 0.1, y: 0.3, width: 0.8, height: 0.02 },
    explanation: buildExplanation(),
    ...overrides,
  };
}

export function buildReport(overrides: Partial<ReportDetail> = {}): ReportDetail {
  const { id = randomUUID(), rows = [] } = overrides;
  const fileKey = randomUUID();
  return {
    type: 'blood',
    title: 'Blood test',
    reportDate: '2026-03-12',
    status: 'ready',
    errorCode: null,
    summary: 'Every result is within its range.',
    headline: 'Every result is within its range.',
    counts: {
      inRange: rows.length,
      outOfRange: 0,
      unflagged: 0,
      needsReview: 0,
      notInterpreted: 0,
    },
    fileKeys: [fileKey],
    pageCount: 1,
    createdAt: '2026-03-14T02:00:00Z',
    files: [{ key: fileKey, contentType: 'application/pdf', byteCount: 48_000 }],
    pages: [{ pageNumber: 1, width: 1240, height: 1754 }],
    duplicateOfReportId: null,
    hasBirthDateMismatch: false,
    isRetakeAdvised: false,
    ...overrides,
    id,
    rows: rows.map((row) => ({ ...row, reportId: id })),
  };
}
