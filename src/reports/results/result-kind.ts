import type { ResultRow } from '@/api/schema';

/** Only an `interpreted` row is shown with a flag, range bar or change. */
type ResultKind = 'interpreted' | 'unconfirmed' | 'notInterpreted';

/** The order of the conditions matches the server's `ResultCounts`. */
export function getResultKind({ biomarkerCode, needsReview }: ResultRow): ResultKind {
  if (biomarkerCode === null) return 'notInterpreted';
  return needsReview ? 'unconfirmed' : 'interpreted';
}
