import { router } from 'expo-router';

export function openReportRow({ reportId, rowId }: { reportId: string; rowId: string }): void {
  router.push({ pathname: '/reports/[reportId]', params: { reportId, rowId } });
}
