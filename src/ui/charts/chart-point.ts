import type { Tone } from '../tokens';

// A type alias, because chart-kit requires an implicit index signature, which an interface lacks.
export type ChartPoint = {
  date: Date;
  /** Null leaves a gap in the line. */
  value: number | null;
  /** Overrides the line's tone for this point's dot. */
  tone?: Tone;
};
