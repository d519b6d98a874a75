import { clsx } from 'clsx';
import SearchX from 'lucide-react-native/icons/search-x';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ChatMessage } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { SeriesPreview } from '@/trends/series-preview';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';

import { AnswerEvidence } from './answer-evidence';
import { AnswerText } from './answer-text';
import { CallButtons } from './call-buttons';

const KIND_ICONS = {
  answer: { icon: Sunrise, tone: 'accent' },
  unanswered: { icon: SearchX, tone: 'neutral' },
  urgent_care: { icon: Siren, tone: 'danger' },
  clinician_referral: { icon: Stethoscope, tone: 'info' },
} as const;

export const AnswerCard = memo(function AnswerCard({
  answer,
}: {
  answer: ChatMessage;
}): ReactElement {
  const { kind = 'answer', chart, citations } = answer;
  const { icon, tone } = KIND_ICONS[kind];
  return (
    <View
      className={clsx(
        'gap-3.5 rounded-card border bg-card p-card',
        kind === 'urgent_care' ? 'border-danger' : 'border-border',
      )}
    >
      <View accessible className="flex-row items-center gap-2.5">
        <IconTile icon={icon} tone={tone} size="small" />
        <Text variant="overline" color={tone} className="flex-1">
          {strings.assistant.kinds[kind]}
        </Text>
        <Text variant="caption" color="tertiary">
          {formatDate(answer.createdAt)}
        </Text>
      </View>
      <AnswerText text={answer.text} />
      <CallButtons contacts={answer.phoneContacts} />
      {chart && (
        <View className="rounded-field border border-border p-3.5">
          <SeriesPreview chart={chart} tone={chart.metric ? 'pattern' : 'info'} />
        </View>
      )}
      {citations.length > 0 && <AnswerEvidence citations={citations} />}
    </View>
  );
});
