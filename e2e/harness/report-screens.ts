import type { Locator, Page } from '@playwright/test';

import type { AppDriver } from './app-driver';
import { createMember } from './member';

type Files = Parameters<Locator['setInputFiles']>[0];

/** Opens Add report as a new member and picks `files` through the button named `source`. */
export async function pickReportFiles(
  { app, page }: { app: AppDriver; page: Page },
  files: Files,
  source = 'Choose a PDF',
) {
  const member = await createMember();
  await app.openScreen('/reports/new', member);
  await app.chooseFiles(page.getByRole('button', { name: source }), files);
  return member;
}

/** A result worth attention is listed twice, so this returns the first match. */
export function findResult(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name},`) }).first();
}
