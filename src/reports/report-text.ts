import type { Report } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/dates';

const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE;

/** Returns the report's date or, labelled as such, the date of its upload. */
export function describeReportDate({ reportDate, createdAt }: Report): string {
  return reportDate ? formatDate(reportDate) : strings.reports.addedOn(formatDate(createdAt));
}

/** Returns the date, with the report's type unless its title already names the type. */
export function describeReport(report: Report): string {
  const date = describeReportDate(report);
  const typeName = strings.reports.types[report.type];
  const isTypeOmitted =
    report.type === 'other' || report.title.toLowerCase().includes(typeName.toLowerCase());
  return isTypeOmitted ? date : `${date} · ${typeName}`;
}

/** Rounds up, so that a file just over a limit never reads as equal to it. */
export function formatFileSize(byteCount: number): string {
  if (byteCount < BYTES_PER_MEGABYTE) return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
  return `${Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10} MB`;
}
