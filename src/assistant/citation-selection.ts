import type { Citation } from '@/api/schema';

const MAX_VISIBLE_COUNT = 3;

/**
 * Returns the citations to show under an answer, data first, with at least one of each kind present.
 * An edited or deleted record takes precedence, because it tells the member that the answer is outdated.
 */
export function selectVisibleCitations(citations: readonly Citation[]): Citation[] {
  const scienceCitations = citations.filter(({ kind }) => kind === 'science');
  const dataCitations = [
    ...citations.filter(({ kind, state }) => kind === 'data' && state),
    ...citations.filter(({ kind, state }) => kind === 'data' && !state),
  ];
  const dataCount = MAX_VISIBLE_COUNT - Math.min(scienceCitations.length, 1);
  return [...dataCitations.slice(0, dataCount), ...scienceCitations].slice(0, MAX_VISIBLE_COUNT);
}
