import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';

import type { ResultRow } from '@/api/schema';
import { Badge } from '@/ui/badge';
import { FlagBadge } from '@/ui/flag-badge';

import { getResultKind } from './result-kind';
import { describeStatus, isAdverseWithoutRange } from './result-text';

export function ResultBadge({ row }: { row: ResultRow }): ReactElement {
  const label = describeStatus(row);
  switch (getResultKind(row)) {
    case 'unconfirmed':
      return <Badge label={label} tone="info" icon={CircleQuestionMark} />;
    case 'notInterpreted':
      return <Badge label={label} tone={row.isFlaggedByLab ? 'warning' : 'neutral'} />;
    case 'interpreted':
      return isAdverseWithoutRange(row) ? (
        <Badge label={label} tone="warning" icon={CircleAlert} />
      ) : (
        <FlagBadge flag={row.flag} needsAttention={row.needsAttention} />
      );
  }
}
