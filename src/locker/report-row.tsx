import type { ReactElement } from 'react';

import type { Report, ResultCounts } from '@/api/schema';
import { strings } from '@/i18n';
import { describeReport } from '@/reports/report-text';
import { reportTypeIcons } from '@/reports/report-types';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import type { Tone } from '@/ui/tokens';

const text = strings.locker.statuses;

interface StatusBadge {
  label: string;
  tone: Tone;
}

function listCountBadge(counts: ResultCounts, key: keyof ResultCounts, tone: Tone): StatusBadge[] {
  return counts[key] > 0 ? [{ label: `${counts[key]} ${strings.home.counts[key]}`, tone }] : [];
}

/** Returns only the most pressing tier, so that "in range" never reassures over anything else. */
function listBadges({ status, reportDate, counts }: Report): StatusBadge[] {
  if (status === 'processing') return [{ label: text.processing, tone: 'info' }];
  if (status === 'failed') return [{ label: text.failed, tone: 'danger' }];
  const tiers: StatusBadge[][] = [
    [
      ...(reportDate === null ? [{ label: text.undated, tone: 'info' } as const] : []),
      ...listCountBadge(counts, 'outOfRange', 'warning'),
      ...listCountBadge(counts, 'needsReview', 'info'),
    ],
    listCountBadge(counts, 'notInterpreted', 'neutral'),
    listCountBadge(counts, 'inRange', 'accent'),
  ];
  return tiers.find((badges) => badges.length > 0) ?? [];
}

interface ReportRowProps {
  report: Report;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ReportRow({ report, ...controls }: ReportRowProps): ReactElement {
  const subtitle = describeReport(report);
  const badges = listBadges(report);
  return (
    <ListRow
      title={report.title}
      subtitle={subtitle}
      icon={reportTypeIcons[report.type]}
      tone={report.status === 'failed' ? 'neutral' : 'accent'}
      accessibilityLabel={[report.title, subtitle, ...badges.map(({ label }) => label)].join(', ')}
      {...controls}
    >
      {badges.length > 0 && badges.map((badge) => <Badge key={badge.label} {...badge} />)}
    </ListRow>
  );
}
