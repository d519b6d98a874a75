import type { ResultRowCreation, ResultRowUpdate } from '@/api/schema';

import { buildReport, buildResultRow } from './report-builders';
import { findRecord, removeRecord, type RouteHandlers } from './route';

export const PAGE_IMAGE_CONTENT = Buffer.from('page image');
export const ORIGINAL_FILE_CONTENT = Buffer.from('original file');

function getDisplayFields({ value, valueText, unit }: ResultRowCreation | ResultRowUpdate) {
  const displayValue = value?.toString() ?? valueText;
  return { ...(displayValue && { displayValue }), ...(unit && { displayUnit: unit }) };
}

export const reportRoutes: RouteHandlers = {
  'GET /biomarkers': ({ state }) => ({ items: state.biomarkers }),
  'GET /reports': ({ state }) => ({
    items: state.reports
      .filter((report) => report.status !== 'uploading')
      .map(({ rows, files, pages, narrative, ...report }) => report),
  }),
  'POST /reports': ({ state, body: { requestId, fileCount, ...fields } }) => {
    const report = buildReport({ ...fields, status: 'uploading', summary: null, headline: null });
    state.reports.unshift(report);
    state.expectedFileCounts[report.id] = fileCount;
    return report;
  },
  'POST /reports/{id}/files': ({ state, params, body }) => {
    const report = findRecord(state.reports, params.id);
    const isLastFile = Number(body.fileIndex) + 1 === state.expectedFileCounts[report.id];
    if (isLastFile) report.status = 'processing';
    return report;
  },
  'GET /reports/{id}': ({ state, params }) => findRecord(state.reports, params.id),
  'PATCH /reports/{id}': ({ state, params, body: { dismissWarnings, ...fields } }) =>
    Object.assign(
      findRecord(state.reports, params.id),
      fields,
      fields.reportDate ? { dateSuggestion: undefined } : {},
      dismissWarnings ? { duplicateOfReportId: null, hasBirthDateMismatch: false } : {},
    ),
  'DELETE /reports/{id}': ({ state, params }) => removeRecord(state.reports, params.id),
  'POST /reports/{id}/retry': ({ state, params }) => {
    const report = findRecord(state.reports, params.id);
    report.status = 'processing';
    report.errorCode = null;
    return report;
  },
  'GET /reports/{id}/rows': ({ state, params }) => ({
    items: findRecord(state.reports, params.id).rows,
  }),
  'POST /reports/{id}/rows': ({ state, params, body }) => {
    const fields = { ...body, ...getDisplayFields(body), reportId: params.id, editedByUser: true };
    const row = buildResultRow({ ...fields, pageNumber: null, boundingBox: undefined });
    findRecord(state.reports, params.id).rows.push(row);
    return row;
  },
  'PATCH /reports/{id}/rows/{rowId}': ({ state, params, body: { needsReview, ...fields } }) => {
    const row = findRecord(findRecord(state.reports, params.id).rows, params.rowId);
    row.editedByUser ||= Object.keys(fields).length > 0;
    row.needsReview = false;
    row.reviewReasons = [];
    return Object.assign(row, fields, getDisplayFields(fields));
  },
  'DELETE /reports/{id}/rows/{rowId}': ({ state, params }) =>
    removeRecord(findRecord(state.reports, params.id).rows, params.rowId),
  'GET /reports/{id}/pages/{pageNumber}': () => PAGE_IMAGE_CONTENT,
  'GET /files/{key}': () => ORIGINAL_FILE_CONTENT,
};
