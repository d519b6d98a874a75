import type { ReactElement } from 'react';

import type { ResultCounts } from '@/api/schema';
import { strings } from '@/i18n';
import { CountBar } from '@/ui/charts/count-bar';

const SEGMENTS = [
  { key: 'inRange', tone: 'accent' },
  { key: 'outOfRange', tone: 'warning' },
  { key: 'needsReview', tone: 'info' },
  { key: 'unflagged', tone: 'neutral' },
  { key: 'notInterpreted', tone: 'neutral' },
] as const;

export function ResultCountBar({ counts }: { counts: ResultCounts }): ReactElement {
  return (
    <CountBar
      segments={SEGMENTS.map(({ key, tone }) => ({
        label: strings.home.counts[key],
        count: counts[key],
        tone,
      }))}
    />
  );
}
