import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { invalidateHealthData } from './invalidation';
import { eraseCachedReport, reloadPageImages } from './report-files';
import type { Report } from './schema';
import { reportListQuery, STATUS_POLL_INTERVAL_MS, trendListQuery } from './shared-queries';

function isProcessing(report: Report): boolean {
  return report.status === 'processing';
}

function applyListChanges(previousReports: Report[], reports: Report[]): void {
  const previousStatuses = new Map(previousReports.map(({ id, status }) => [id, status]));
  const currentIds = new Set(reports.map(({ id }) => id));
  const deletedReports = previousReports.filter(({ id }) => !currentIds.has(id));
  const finishedReports = reports.filter(
    (report) => !isProcessing(report) && report.status !== previousStatuses.get(report.id),
  );

  deletedReports.forEach(({ id }) => void eraseCachedReport(id));
  finishedReports.forEach(({ id }) => void reloadPageImages(id));

  const changedIds = [...deletedReports, ...finishedReports].map(({ id }) => id);
  if (changedIds.length > 0) void invalidateHealthData(...changedIds);
}

/**
 * Keeps the Locker and Trends lists current on every screen, so that both are readable offline. When
 * a report finishes processing or is deleted, on any phone, the data derived from it is refreshed.
 */
export function useReportSync(): void {
  useQuery({ ...trendListQuery, notifyOnChangeProps: [] });
  const { data: reports } = useQuery({
    ...reportListQuery,
    refetchInterval: ({ state }) =>
      state.data?.some(isProcessing) ? STATUS_POLL_INTERVAL_MS : false,
  });

  const previousReports = useRef(reports);
  useEffect(() => {
    if (previousReports.current && reports) applyListChanges(previousReports.current, reports);
    previousReports.current = reports;
  }, [reports]);
}
