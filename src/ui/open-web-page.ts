import { openBrowserAsync } from 'expo-web-browser';

import { strings } from '@/i18n';

import { showToast } from './toast';

/** Opens `url` in the in-app browser, and reports a failure as a toast. */
export function openWebPage(url: string): void {
  openBrowserAsync(url).catch(() =>
    showToast({ message: strings.common.linkFailed, isError: true }),
  );
}
