import type { Report, Share } from '@/api/schema';
import { strings } from '@/i18n';
import { formatRelativeTime } from '@/i18n/dates';
import { describeReportDate } from '@/reports/report-text';

const text = strings.shares;

const MAX_NAMED_REPORT_COUNT = 3;

interface ShareDescription {
  title: string;
  /** The single report's date, or one line for each of the first few reports. */
  details: string[];
}

/** Describes a share by its reports, which are looked up in `allReports`. */
export function describeShare(
  { reportIds }: Share,
  allReports: readonly Report[],
): ShareDescription {
  if (reportIds.length === 0) return { title: text.noReports, details: [] };
  const reports = allReports.filter(({ id }) => reportIds.includes(id));
  const [firstReport] = reports;
  if (firstReport && reportIds.length === 1) {
    return { title: firstReport.title, details: [describeReportDate(firstReport)] };
  }
  const details = reports
    .slice(0, MAX_NAMED_REPORT_COUNT)
    .map((report) => `${report.title} · ${describeReportDate(report)}`);
  if (reports.length > details.length)
    details.push(text.moreReports(reports.length - details.length));
  return { title: text.reportCount(reportIds.length), details };
}

export function describeLastOpened({ lastOpenedAt }: Share): string {
  return lastOpenedAt ? text.lastOpened(formatRelativeTime(lastOpenedAt)) : text.neverOpened;
}
