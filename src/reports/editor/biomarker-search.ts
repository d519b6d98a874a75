import type { Biomarker } from '@/api/schema';
import { normalizeName } from '@/trends/trend-filter';

/** Returns exact matches of a name or alias, then prefix matches, then other matches. */
export function searchBiomarkers(
  biomarkers: readonly Biomarker[],
  searchText: string,
): Biomarker[] {
  const searchTerm = normalizeName(searchText);
  const matchers: ((name: string) => boolean)[] = [
    (name): boolean => name === searchTerm,
    (name): boolean => name.startsWith(searchTerm),
    (name): boolean => name.includes(searchTerm),
  ];
  const candidates = biomarkers.map((biomarker) => ({
    biomarker,
    names: [biomarker.name, ...biomarker.aliases].map(normalizeName),
  }));
  const matches = matchers.flatMap((isMatch) =>
    candidates.filter(({ names }) => names.some(isMatch)),
  );
  return Array.from(new Set(matches), ({ biomarker }) => biomarker);
}
