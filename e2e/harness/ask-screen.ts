import type { Page } from '@playwright/test';

import type { AppDriver } from './app-driver';

interface Fixtures {
  app: AppDriver;
  page: Page;
}

export async function askQuestion({ app, page }: Fixtures, text: string) {
  await page.getByLabel('Your question').fill(text);
  await app.pressButton('Send');
}
