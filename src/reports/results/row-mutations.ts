import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import type { ResultRow, ResultRowUpdate } from '@/api/schema';
import { useRequestId } from '@/api/use-request-id';

import { ignoreNotFound, refreshReport } from '../report-queries';

function storeRow(savedRow: ResultRow): void {
  refreshReport(savedRow.reportId, (report) => {
    const rowsById = new Map([...report.rows, savedRow].map((row) => [row.id, row]));
    return { ...report, rows: [...rowsById.values()] };
  });
}

function updateRow({ reportId, id }: ResultRow, body: ResultRowUpdate): Promise<ResultRow> {
  const params = { path: { id: reportId, rowId: id } };
  return unwrapResponse(api.PATCH('/reports/{id}/rows/{rowId}', { params, body }));
}

export function useConfirmRowMutation(
  onConfirmed: (row: ResultRow) => void,
): UseMutationResult<ResultRow, Error, ResultRow> {
  return useMutation({
    mutationFn: (row) => updateRow(row, { needsReview: false }),
    onSuccess(row) {
      onConfirmed(row);
      storeRow(row);
    },
  });
}

/** Updates `row` or, without one, adds a row to the report. */
export function useSaveRowMutation(
  reportId: string,
  row: ResultRow | undefined,
): UseMutationResult<ResultRow, Error, ResultRowUpdate> {
  const getRequestId = useRequestId();
  return useMutation({
    mutationFn(fields) {
      if (row) return updateRow(row, fields);
      const biomarkerCode = fields.biomarkerCode ?? '';
      return unwrapResponse(
        api.POST('/reports/{id}/rows', {
          params: { path: { id: reportId } },
          body: { ...fields, biomarkerCode, requestId: getRequestId(fields) },
        }),
      );
    },
    onSuccess: storeRow,
  });
}

export function useDeleteRowMutation({
  reportId,
  id: rowId,
}: ResultRow): UseMutationResult<unknown, Error, void> {
  const params = { path: { id: reportId, rowId } };
  return useMutation({
    mutationFn: () => api.DELETE('/reports/{id}/rows/{rowId}', { params }).catch(ignoreNotFound),
  });
}

/** Removes a deleted row from the cached report and all derived data. */
export function removeDeletedRow({ reportId, id }: ResultRow): void {
  refreshReport(reportId, (report) => ({
    ...report,
    rows: report.rows.filter((row) => row.id !== id),
  }));
}
