import type { FamilyCondition } from '@/api/schema';

const MAX_SUGGESTION_COUNT = 6;

/** Returns the conditions in which a word of the name or of an alias starts with `typedText`. */
export function suggestConditions(
  conditions: readonly FamilyCondition[],
  typedText: string,
): string[] {
  const searchText = typedText.trim().toLowerCase();
  if (conditions.some(({ name }) => name.toLowerCase() === searchText)) return [];
  const isMatch = (term: string): boolean => ` ${term.toLowerCase()}`.includes(` ${searchText}`);
  const matches = new Set([
    ...conditions.filter(({ name }) => isMatch(name)),
    ...conditions.filter(({ aliases }) => aliases.some(isMatch)),
  ]);
  return [...matches].slice(0, MAX_SUGGESTION_COUNT).map(({ name }) => name);
}
