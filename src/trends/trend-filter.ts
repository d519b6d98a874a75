import type { Trend } from '@/api/schema';
import { strings } from '@/i18n';
import type { Option } from '@/ui/option';

export interface TrendFilter {
  searchText: string;
  /** Null selects every panel. */
  panelCode: string | null;
}

export const EMPTY_FILTER: TrendFilter = { searchText: '', panelCode: null };

/** Removes case, whitespace and punctuation, so that "ldl c" matches "LDL-C". */
export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s(),./-]/g, '');
}

export function filterTrends(
  trends: readonly Trend[],
  { searchText, panelCode }: TrendFilter,
): Trend[] {
  const searchTerm = normalizeName(searchText);
  return trends.filter(
    (trend) =>
      (panelCode === null || trend.panelCode === panelCode) &&
      [trend.name, trend.panelName, ...trend.aliases].some((name) =>
        normalizeName(name).includes(searchTerm),
      ),
  );
}

/** Returns "All", then each panel of `trends` in order of first appearance. */
export function listPanelOptions(trends: readonly Trend[]): Option<string | null>[] {
  const panelNames = new Map(trends.map((trend) => [trend.panelCode, trend.panelName]));
  return [
    { value: null, label: strings.trends.allPanels },
    ...Array.from(panelNames, ([value, label]) => ({ value, label })),
  ];
}
