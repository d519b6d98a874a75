import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './app-driver';
import { setServerClock } from './member';
import { apiUrl } from './settings';

export { expect };

export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page }, runTest) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    const app = new AppDriver(page);
    await app.setDevSetting('apiUrl', apiUrl);

    await runTest(app);

    await setServerClock(new Date());
    expect(uncaughtErrors).toEqual([]);
  },
});
