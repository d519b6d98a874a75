import type { ReportDetail } from '@/api/schema';

import { buildReport } from './api/report-builders';
import { renderApp } from './render-app';

/** Opens Report detail for a member's only report. */
export async function renderReport(overrides: Partial<ReportDetail> = {}) {
  const report = buildReport(overrides);
  const app = await renderApp({ url: `/reports/${report.id}`, state: { reports: [report] } });
  return { ...app, report };
}
