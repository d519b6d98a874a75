import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import Hand from 'lucide-react-native/icons/hand';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { publicConfigQuery } from '@/api/shared-queries';
import { strings } from '@/i18n';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { SectionLabel } from '@/ui/section-label';
import { ListSkeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { LegalScreen } from './legal-screen';
import { LegalSection } from './legal-section';

const text = strings.legal.privacy;

function composeEmail(address: string): void {
  openURL(`mailto:${address}`).catch(() =>
    showToast({ message: text.contact.mailUnavailable(address), isError: true }),
  );
}

export function PrivacyScreen(): ReactElement {
  const config = useQuery(publicConfigQuery);
  return (
    <LegalScreen text={text}>
      <LegalSection icon={FolderHeart} {...text.sections.collection} />
      <LegalSection icon={Target} {...text.sections.purposes} />
      <LegalSection icon={Eye} {...text.sections.disclosure} />
      <LegalSection icon={ShieldCheck} {...text.sections.protection} />
      <LegalSection icon={Clock} {...text.sections.retention} />
      <LegalSection icon={Hand} {...text.sections.rights} />
      <SectionLabel title={text.contact.title} />
      <QueryView query={config} skeleton={<ListSkeleton rowCount={1} />}>
        {({ dataProtectionContact }) => (
          <ListRow
            icon={Mail}
            title={text.contact.officer}
            subtitle={dataProtectionContact}
            onPress={() => composeEmail(dataProtectionContact)}
          />
        )}
      </QueryView>
      <Text variant="caption" color="secondary">
        {text.contact.regulator}
      </Text>
    </LegalScreen>
  );
}
