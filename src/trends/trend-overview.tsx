import type { ReactElement } from 'react';

import type { Trend } from '@/api/schema';
import { strings } from '@/i18n';
import { CountBar } from '@/ui/charts/count-bar';

import { labelTones } from './trend-badges';

const LABELS = ['attention', 'improving', 'stable'] as const;

/** Counts trends by label. Renders nothing until at least one has a label. */
export function TrendOverview({ trends }: { trends: readonly Trend[] }): ReactElement | null {
  if (trends.every((trend) => trend.label === null)) return null;
  const segments = LABELS.map((label) => ({
    label: strings.trends.labels[label].toLowerCase(),
    count: trends.filter((trend) => trend.label === label).length,
    tone: labelTones[label],
  }));
  return <CountBar segments={segments} />;
}
