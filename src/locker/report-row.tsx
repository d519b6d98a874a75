import type { ReactElement } from 'react';

import type { Report } from '@/api/schema';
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

const COUNT_BADGES = [
  { key: 'outOfRange', tone: 'warning' },
  { key: 'needsReview', tone: 'info' },
  { key: 'notInterpreted', tone: 'neutral' },
] as const;

/** The in-range count is shown only alone, so that it never reassures over another badge. */
function listBadges({ status, reportDate, counts }: Report): StatusBadge[] {
  if (status === 'processing') return [{ label: text.processing, tone: 'info' }];
  if (status === 'failed') return [{ label: text.failed, tone: 'danger' }];
  const badges: StatusBadge[] = COUNT_BADGES.filter(({ key }) => counts[key] > 0).map(
    ({ key, tone }) => ({ label: `${counts[key]} ${strings.home.counts[key]}`, tone }),
  );
  if (reportDate === null) badges.unshift({ label: text.undated, tone: 'info' });
  if (badges.length > 0 || counts.inRange === 0) return badges;
  return [{ label: `${counts.inRange} ${strings.home.counts.inRange}`, tone: 'accent' }];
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
