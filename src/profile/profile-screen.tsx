import Constants from 'expo-constants';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Link2 from 'lucide-react-native/icons/link-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import Watch from 'lucide-react-native/icons/watch';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useUser } from '@/auth/session-store';
import { strings } from '@/i18n';
import { RowGroup } from '@/ui/card';
import { Entrance } from '@/ui/entrance';
import { TabScreen } from '@/ui/screen';
import { SectionLabel } from '@/ui/section-label';
import { SettingsRow } from '@/ui/settings-row';
import { Text } from '@/ui/text';

import { AccountCard } from './account-card';
import { AppLockRow } from './app-lock-row';
import { AppearanceRow } from './appearance-row';
import { SignOutRow } from './sign-out-row';

const text = strings.profile;

interface SectionProps {
  index: number;
  title: string;
  children: ReactNode;
}

function Section({ index, title, children }: SectionProps): ReactElement {
  return (
    <Entrance index={index} className="gap-card-gap">
      <SectionLabel title={title} />
      <RowGroup>{children}</RowGroup>
    </Entrance>
  );
}

type LinkRowProps = Omit<ComponentProps<typeof SettingsRow>, 'onPress'> & { href: string };

function LinkRow({ href, ...row }: LinkRowProps): ReactElement {
  return <SettingsRow {...row} onPress={() => router.navigate(href)} />;
}

export function ProfileScreen(): ReactElement {
  const user = useUser();
  return (
    <TabScreen title={text.title}>
      <Entrance index={0}>{user && <AccountCard user={user} />}</Entrance>
      <Section index={1} title={text.sections.health}>
        <LinkRow
          href="/personal-details"
          icon={UserRoundPen}
          title={text.personalDetails.title}
          subtitle={text.personalDetails.subtitle}
        />
        <LinkRow href="/family" icon={UsersRound} {...text.family} />
        <LinkRow href="/connections" icon={Watch} {...text.connections} />
      </Section>
      <Section index={2} title={text.sections.data}>
        <LinkRow href="/shares" icon={Link2} {...text.shares} />
        <LinkRow
          href="/export"
          icon={Download}
          title={text.export.title}
          subtitle={text.export.subtitle}
        />
      </Section>
      <Section index={3} title={text.sections.preferences}>
        <AppLockRow />
        <AppearanceRow />
      </Section>
      <Section index={4} title={text.sections.about}>
        <LinkRow href="/privacy" icon={ShieldCheck} title={text.privacy} />
        <LinkRow href="/disclaimer" icon={Stethoscope} title={text.disclaimer} />
      </Section>
      <Section index={5} title={text.sections.account}>
        <SignOutRow />
        <LinkRow
          isDestructive
          href="/delete-account"
          icon={Trash}
          title={text.deleteAccount.title}
        />
      </Section>
      <View className="items-center gap-0.5 pt-3">
        <Text variant="badge" color="tertiary">
          {text.version(Constants.expoConfig?.version ?? '')}
        </Text>
        <Text variant="caption" color="tertiary" className="text-center">
          {text.promise}
        </Text>
      </View>
    </TabScreen>
  );
}
