import type { Page } from '@playwright/test';

import { defineScene, getScreenshotPath } from './harness/scene';
import { createMemberWithScreenings } from './harness/screening-reports';
import { apiUrl } from './harness/settings';

async function openSharePage(page: Page) {
  const { member, report, previousReport } = await createMemberWithScreenings(page);
  const { data: share } = await member.api.POST('/shares', {
    body: { reportIds: [report.id, previousReport.id], expiresInDays: 7, includeOriginals: true },
  });
  await page.goto(share!.url);
}

defineScene('share-page', async ({ page }) => {
  await openSharePage(page);
  await page.pdf({ path: getScreenshotPath('share-page-print.pdf'), format: 'A4' });
});

defineScene('share-page-unavailable', async ({ page }) => {
  await page.goto(`${apiUrl}/s/unknown`);
  await page.getByRole('heading', { name: 'Link no longer available' }).waitFor();
});
