import type { Page } from '@playwright/test';

import type { AppDriver } from './harness/app-driver';
import { createMember } from './harness/member';
import { defineQueryScenes } from './harness/query-scenes';
import { defineScene } from './harness/scene';
import { createMemberWithScreenings } from './harness/screening-reports';

async function openShares(app: AppDriver, page: Page) {
  const { member, report, previousReport } = await createMemberWithScreenings(page);
  const createShare = async (reportIds: string[]) =>
    (await member.api.POST('/shares', { body: { reportIds, expiresInDays: 7 } })).data!;
  const revokedShare = await createShare([previousReport.id]);
  await fetch(revokedShare.url);
  await member.api.DELETE('/shares/{id}', { params: { path: { id: revokedShare.id } } });
  const newShare = await createShare([report.id, previousReport.id]);
  await app.openScreen(`/shares?newShareId=${newShare.id}`, member);
  await app.findText('Annual screening').waitFor();
}

defineScene('shares', ({ app, page }) => openShares(app, page));

defineScene('shares-revoke', async ({ app, page }) => {
  await openShares(app, page);
  await app.pressButton('Revoke');
});

defineScene('shares-offline', async ({ app, page }) => {
  await openShares(app, page);
  await app.setOffline(true);
  await app.findText('You’re offline').waitFor();
});

defineScene('shares-new', async ({ app, page }) => {
  const { member } = await createMemberWithScreenings(page);
  await app.openScreen('/shares/new', member);
  await page.getByRole('checkbox', { name: /^Annual screening/ }).click();
});

defineScene('shares-empty', async ({ app }) => {
  await app.openScreen('/shares', await createMember());
  await app.findText('Nothing is shared').waitFor();
});

defineQueryScenes('shares', '/shares', 'GET /shares');
