import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './tokens';

/** Returns the top safe-area inset, with a minimum for windows without a status bar. */
export function useTopInset(): number {
  return Math.max(useSafeAreaInsets().top, spacing.cardGap);
}

/** Returns the bottom safe-area inset, with a minimum for phones without a home indicator. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.cardGap);
}

/** Returns the distance from the bottom of the screen to the top of the floating tab bar. */
export function useTabBarClearance(): number {
  return useBottomInset() + spacing.tabBar;
}

/** Returns the obscured height at the bottom of the current screen, tab bar included. */
export function useBottomClearance(): number {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return useBottomInset() + (isInsideTabs ? spacing.tabBar : 0);
}
