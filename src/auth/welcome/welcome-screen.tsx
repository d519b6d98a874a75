import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { strings } from '@/i18n';
import { LegalLinks } from '@/legal/legal-links';
import { BrandScreen, BrandScreenHeader } from '@/ui/brand/brand-screen';
import { Logo } from '@/ui/brand/logo';
import { useBottomInset } from '@/ui/screen-insets';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

import { DemoDeck } from './demo-deck';
import { SignInOptions } from './sign-in-options';

export function WelcomeScreen(): ReactElement {
  const { scheme } = useTheme();
  const paddingBottom = useBottomInset();
  return (
    <BrandScreen>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow overflow-hidden">
        <BrandScreenHeader>
          <Logo size={30} />
          <Text variant="heading">{strings.common.appName}</Text>
        </BrandScreenHeader>
        <View className="grow justify-center py-3">
          <DemoDeck cardScheme={scheme} />
        </View>
        <View className="px-gutter" style={{ paddingBottom }}>
          <SignInOptions />
          <Text variant="caption" color="secondary" className="mt-3.5 text-center">
            {strings.auth.welcome.disclaimer}
          </Text>
          <LegalLinks />
        </View>
      </ScrollView>
    </BrandScreen>
  );
}
