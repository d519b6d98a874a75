import LinkOff from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';

import type { Report, Share } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';

import { describeLastOpened, describeShare } from './share-text';

interface EndedShareRowProps {
  share: Share;
  reports: readonly Report[];
}

/** An expired or revoked link. */
export function EndedShareRow({ share, reports }: EndedShareRowProps): ReactElement {
  return (
    <ListRow
      icon={LinkOff}
      tone="neutral"
      title={describeShare(share, reports).title}
      subtitle={`${strings.shares.created(formatDate(share.createdAt))}\n${describeLastOpened(share)}`}
      trailing={<Badge label={share.revoked ? strings.shares.revoked : strings.shares.expired} />}
    />
  );
}
