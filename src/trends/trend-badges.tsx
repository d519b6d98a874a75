import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trend } from '@/api/schema';
import { strings } from '@/i18n';
import { Badge } from '@/ui/badge';
import { FlagBadge } from '@/ui/flag-badge';
import type { IconComponent } from '@/ui/icon';
import type { Tone } from '@/ui/tokens';

import { describeLabel } from './trend-text';

export const labelTones = { attention: 'warning', improving: 'accent', stable: 'neutral' } as const;

/** Returns the tone of a trend's line: amber if its latest value or its direction is adverse. */
export function getLineTone({ needsAttention, label }: Trend): Tone {
  return needsAttention || label === 'attention' ? 'warning' : 'accent';
}

function getLabelIcon({ label, percentPerYear }: Trend): IconComponent | undefined {
  if (label === null || percentPerYear === null) return undefined;
  if (label === 'stable') return MoveRight;
  return percentPerYear > 0 ? TrendingUp : TrendingDown;
}

/** The flag always accompanies the label, because a stable trend can be out of range. */
export function TrendBadges({ trend }: { trend: Trend }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <FlagBadge flag={trend.flag} needsAttention={trend.needsAttention} />
      <Badge
        label={describeLabel(trend)}
        tone={labelTones[trend.label ?? 'stable']}
        icon={getLabelIcon(trend)}
      />
      {trend.label !== null && trend.isEarlySign && (
        <Badge label={strings.trends.earlySign} tone="info" />
      )}
    </View>
  );
}
