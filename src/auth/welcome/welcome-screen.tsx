import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { strings } from '@/i18n';
import { LegalLinks } from '@/legal/legal-links';
import { BrandScreen, BrandScreenHeader } from '@/ui/brand/brand-screen';
import { Logo } from '@/ui/brand/logo';
import { useBottomInset, useTopInset } from '@/ui/screen-insets';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

import { DemoDeck } from './demo-deck';
import { SignInOptions } from './sign-in-options';

/** Below this usable height in points, three stacked sign-in buttons would need scrolling. */
const COMPACT_HEIGHT = 720;

/** Below this width in points, the full-size headline and sun would overlap. */
const COMPACT_WIDTH = 370;

export function WelcomeScreen(): ReactElement {
  const { scheme } = useTheme();
  const paddingBottom = useBottomInset();
  const paddingTop = useTopInset();
  const { width, height, fontScale } = useWindowDimensions();
  const isShort = (height - paddingTop - paddingBottom) / fontScale < COMPACT_HEIGHT;
  const isNarrow = width / fontScale < COMPACT_WIDTH;
  return (
    <BrandScreen>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow overflow-hidden">
        <BrandScreenHeader>
          <Logo size={30} />
          <Text variant="heading">{strings.common.appName}</Text>
        </BrandScreenHeader>
        <View className={clsx('grow justify-center', !isShort && 'py-3')}>
          <DemoDeck cardScheme={scheme} isCompact={isShort || isNarrow} />
        </View>
        <View className="px-gutter" style={{ paddingBottom }}>
          <SignInOptions isCompact={isShort} />
          <Text variant="caption" color="secondary" className="mt-3 text-center">
            {strings.auth.welcome.disclaimer}
          </Text>
          <LegalLinks />
        </View>
      </ScrollView>
    </BrandScreen>
  );
}
