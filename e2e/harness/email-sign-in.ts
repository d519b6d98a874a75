import type { Page } from '@playwright/test';

import type { AppDriver } from './app-driver';
import { generateEmail, readEmailCode } from './member';

/** Goes from Welcome to the code field with a new address, and returns the emailed code. */
export async function requestEmailCode({ app, page }: { app: AppDriver; page: Page }) {
  const email = generateEmail();
  await app.openScreen('/');
  await app.pressButton('Continue with email');
  await page.getByLabel('Email address').fill(email);
  await app.pressButton('Send code');
  await page.getByLabel('6-digit code').waitFor();
  return readEmailCode(email);
}

export async function enterWrongCodes(page: Page, correctCode: string, attemptCount: number) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const response = page.waitForResponse('**/auth/email/verify');
    await page.getByLabel('6-digit code').fill(wrongCode);
    await response;
    await page.getByRole('alert').waitFor();
  }
}
