import { router } from 'expo-router';

/** Pops the current screen, or opens `fallbackRoute` when a deep link left no history. */
export function navigateBack(fallbackRoute = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackRoute);
}
