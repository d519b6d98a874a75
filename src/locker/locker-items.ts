import type { Report, ReportType } from '@/api/schema';
import { groupItems } from '@/collections/grouping';
import { strings } from '@/i18n';
import { parseDate } from '@/i18n/dates';
import { TYPE_OPTIONS } from '@/reports/report-types';
import { normalizeName } from '@/trends/trend-filter';
import type { Option } from '@/ui/option';

export interface LockerFilter {
  searchText: string;
  /** Null selects every type. */
  type: ReportType | null;
}

export const EMPTY_FILTER: LockerFilter = { searchText: '', type: null };

export type LockerItem =
  | { type: 'heading'; key: string; title: string; reportCount: number }
  | { type: 'report'; key: string; report: Report };

/** A title matches when it contains every word of `searchText`, in any order. */
export function filterReports(
  reports: readonly Report[],
  { searchText, type }: LockerFilter,
): Report[] {
  const searchTerms = searchText.split(/\s+/).map(normalizeName);
  return reports.filter(
    (report) =>
      (type === null || report.type === type) &&
      searchTerms.every((term) => normalizeName(report.title).includes(term)),
  );
}

/** Returns "All", then each type that is selected or that some report has. */
export function listTypeOptions(
  reports: readonly Report[],
  selectedType: ReportType | null,
): Option<ReportType | null>[] {
  const types = new Set([selectedType, ...reports.map((report) => report.type)]);
  return [
    { value: null, label: strings.locker.allTypes },
    ...TYPE_OPTIONS.filter((option) => types.has(option.value)),
  ];
}

function getGroupTitle({ reportDate }: Report): string {
  return reportDate ? String(parseDate(reportDate).getFullYear()) : strings.locker.undated;
}

/** Groups `reports`, which are newest first, by year. Undated reports come first. */
export function buildLockerItems(reports: readonly Report[]): LockerItem[] {
  const orderedReports = [
    ...reports.filter((report) => report.reportDate === null),
    ...reports.filter((report) => report.reportDate !== null),
  ];
  return [...groupItems(orderedReports, getGroupTitle)].flatMap(([title, group]): LockerItem[] => [
    { type: 'heading', key: title, title, reportCount: group.length },
    ...group.map((report): LockerItem => ({ type: 'report', key: report.id, report })),
  ]);
}
