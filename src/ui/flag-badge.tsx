import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { strings } from '@/i18n';

import { Badge } from './badge';
import type { Tone } from './tokens';

const flagIcons = { low: ArrowDown, normal: Check, high: ArrowUp, unknown: undefined };

interface FlagBadgeProps {
  flag: keyof typeof flagIcons;
  /** False for a favourable out-of-range value, such as a high HDL, which is not shown in amber. */
  needsAttention?: boolean;
}

export function getFlagTone({
  flag,
  needsAttention = flag === 'low' || flag === 'high',
}: FlagBadgeProps): Tone {
  if (needsAttention) return 'warning';
  return flag === 'normal' ? 'accent' : 'neutral';
}

export function FlagBadge(props: FlagBadgeProps): ReactElement {
  return (
    <Badge
      label={strings.common.flags[props.flag]}
      tone={getFlagTone(props)}
      icon={flagIcons[props.flag]}
    />
  );
}
