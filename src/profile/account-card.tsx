import { differenceInYears } from 'date-fns/differenceInYears';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { User } from '@/api/schema';
import { strings } from '@/i18n';
import { formatMonthYear, parseDate } from '@/i18n/dates';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

const text = strings.profile;

function DetailTile({ label, value }: { label: string; value: string | null }): ReactElement {
  return (
    <View accessible className="grow gap-0.5 rounded-field bg-neutral-tint p-2.5">
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text isNumeric variant="label" color={value ? 'primary' : 'secondary'}>
        {value ?? text.detailLabels.notSet}
      </Text>
    </View>
  );
}

export function AccountCard({ user }: { user: User }): ReactElement {
  const { email, dob, sexAtBirth, heightCm, createdAt } = user;
  return (
    <Card>
      <View className="gap-4">
        <View className="flex-row items-center gap-3.5">
          <View className="h-12 w-12 items-center justify-center rounded-full bg-accent">
            <Icon icon={UserRound} color="inverse" size={22} />
          </View>
          <View className="flex-1 gap-0.5">
            {/* Selectable, since an Apple relay address is needed to sign in with an email code. */}
            <Text selectable variant="label">
              {email ?? text.hiddenEmail}
            </Text>
            <Text variant="caption" color="secondary">
              {text.memberSince(formatMonthYear(createdAt))}
            </Text>
          </View>
        </View>
        <View className="flex-row flex-wrap gap-1">
          <DetailTile
            label={text.detailLabels.age}
            value={dob && String(differenceInYears(new Date(), parseDate(dob)))}
          />
          <DetailTile
            label={text.detailLabels.sexAtBirth}
            value={
              sexAtBirth === 'unspecified' ? null : strings.onboarding.details.sexes[sexAtBirth]
            }
          />
          <DetailTile
            label={text.detailLabels.height}
            value={heightCm === null ? null : text.formatHeight(heightCm)}
          />
        </View>
      </View>
    </Card>
  );
}
