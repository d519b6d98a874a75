import type { Page } from '@playwright/test';

import type { AppDriver } from './harness/app-driver';
import { createMember, seedReport } from './harness/member';
import { renderPdf } from './harness/printed-report';
import { defineQueryScenes } from './harness/query-scenes';
import { defineScene } from './harness/scene';
import { createMemberWithScreenings, ULTRASOUND_PAGE } from './harness/screening-reports';

async function openFullLocker(app: AppDriver, page: Page) {
  const { member } = await createMemberWithScreenings(page);
  const { buffer } = await renderPdf(page, ULTRASOUND_PAGE);
  await seedReport(member, { buffer, type: 'radiology', title: 'Abdominal ultrasound' });
  await seedReport(member, {
    title: 'Kidney follow-up',
    date: '2025-09-02',
    pages: [
      [
        ['Creatinine', '72', 'umol/L', '45 - 84'],
        ['Sodium', '139', 'mmol/L', '135 - 145'],
      ],
    ],
  });
  await seedReport(member, {
    title: 'Clinic letter',
    type: 'other',
    reportDate: '2024-11-18',
    pages: [[]],
  });
  await app.openScreen('/locker', member);
  await app.findText('Annual screening').waitFor();
}

defineScene('locker', ({ app, page }) => openFullLocker(app, page));

defineScene('locker-selection', async ({ app, page }) => {
  await openFullLocker(app, page);
  await app.pressButton('Share');
  await page.getByRole('checkbox', { name: /^Annual screening/ }).click();
});

defineScene('locker-no-matches', async ({ app, page }) => {
  await openFullLocker(app, page);
  await page.getByRole('textbox', { name: 'Search by title' }).fill('thyroid');
});

defineScene('locker-offline', async ({ app, page }) => {
  await openFullLocker(app, page);
  await app.setOffline(true);
  await app.findText('You’re offline').waitFor();
});

defineScene('locker-empty', async ({ app }) => {
  await app.openScreen('/locker', await createMember());
  await app.findText('Your Locker is empty').waitFor();
});

defineQueryScenes('locker', '/locker', 'GET /reports');
