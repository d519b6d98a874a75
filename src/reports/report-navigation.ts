import { router } from 'expo-router';

export function openAddReport(): void {
  router.push('/reports/new');
}

export function openReport(reportId: string): void {
  router.push(`/reports/${reportId}`);
}

/** Opens the page viewer. With `rowId`, that row's line is highlighted. */
export function openPage(params: { reportId: string; pageNumber: number; rowId?: string }): void {
  router.push({ pathname: '/reports/[reportId]/original', params });
}

/** Opens the result editor. Without `rowId`, it adds a row. */
export function openResultEditor(params: { reportId: string; rowId?: string }): void {
  router.push({ pathname: '/reports/[reportId]/result', params });
}

export function openNewShare(reportIds: readonly string[]): void {
  router.push({ pathname: '/shares/new', params: { reportIds: reportIds.join(',') } });
}
