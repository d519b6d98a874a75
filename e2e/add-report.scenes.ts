import type { Page } from '@playwright/test';

import { createMember } from './harness/member';
import { writeOversizedPdf, readLockedPdf, renderPhoto } from './harness/printed-report';
import { buildReportPdf } from './harness/report-pdf';
import { pickReportFiles } from './harness/report-screens';
import { defineScene } from './harness/scene';
import { formatScreeningPages } from './harness/screening-reports';

function renderPhotos(page: Page) {
  return Promise.all(formatScreeningPages(1).map((html) => renderPhoto(page, html)));
}

defineScene('add-report', async ({ app }) => {
  await app.openScreen('/reports/new', await createMember());
  await app.findText('Choose a PDF').waitFor();
});

defineScene('add-report-too-large', async ({ app, page }) => {
  await pickReportFiles({ app, page }, await writeOversizedPdf());
  await page.getByRole('alert').waitFor();
});

defineScene('add-report-camera-denied', async ({ app }) => {
  await app.setDevSetting('camera', 'denied');
  await app.openScreen('/reports/new', await createMember());
  await app.pressButton('Take photos');
  await app.findText('Open Settings').waitFor();
});

defineScene('add-report-photos', async ({ app, page }) => {
  await pickReportFiles({ app, page }, await renderPhotos(page), 'Choose photos');
  await app.findText('Add page').waitFor();
});

defineScene('add-report-photo-options', async ({ app, page }) => {
  await pickReportFiles({ app, page }, await renderPhotos(page), 'Choose photos');
  await app.pressButton('Page 2');
});

defineScene('add-report-uploading', async ({ app, page }) => {
  await pickReportFiles({ app, page }, await buildReportPdf());
  await app.stallRequests('POST /reports/*/files');
  await app.pressButton('Upload report');
  await app.findText('Uploading your report').waitFor();
});

defineScene('add-report-error', async ({ app, page }) => {
  await pickReportFiles({ app, page }, await buildReportPdf());
  await app.failRequests('POST /reports/*/files');
  await app.pressButton('Upload report');
  await page.getByRole('alert').waitFor();
});

defineScene('add-report-offline', async ({ app, page }) => {
  await pickReportFiles({ app, page }, await buildReportPdf());
  await app.setOffline(true);
  await app.findText('You’re offline').waitFor();
});

defineScene('add-report-password', async ({ app, page }) => {
  await pickReportFiles({ app, page }, await readLockedPdf());
  await app.pressButton('Upload report');
  await page.getByLabel('PDF password').fill('password');
});

defineScene('add-report-page-chooser', async ({ app, page }) => {
  const pages = Array.from({ length: 14 }, () => []);
  await pickReportFiles({ app, page }, await buildReportPdf({ pages }));
  await app.pressButton('Upload report');
  for (const name of ['Page 3', 'Page 4', 'Page 7'])
    await page.getByRole('checkbox', { name }).click();
});
