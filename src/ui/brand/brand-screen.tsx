import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenBannerContext } from '../screen-banner';
import { useTopInset } from '../screen-insets';
import { BrandBackground } from './brand-background';

/** A full-bleed screen on the brand gradient, with a light status bar while it is focused. */
export function BrandScreen({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <BrandBackground className="flex-1">
      {isFocused && <StatusBar style="light" />}
      {children}
    </BrandBackground>
  );
}

/** The top of a BrandScreen: the status bar inset, the app-wide banner and one row of content. */
export function BrandScreenHeader({ children }: { children: ReactNode }): ReactElement {
  const banner = use(ScreenBannerContext);
  const paddingTop = useTopInset();
  return (
    <View className="z-10" style={{ paddingTop }}>
      {banner}
      <View className="flex-row items-center gap-2.5 px-gutter py-2">{children}</View>
    </View>
  );
}
