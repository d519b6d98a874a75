import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { AppDriver } from './harness/app-driver';
import { corruptReport } from './harness/database';
import { createMember, seedReport } from './harness/member';
import { formatPage, formatTable, renderPdf } from './harness/printed-report';
import { defineQueryScenes } from './harness/query-scenes';
import { findResult } from './harness/report-screens';
import { defineScene } from './harness/scene';
import { createMemberWithScreenings, ULTRASOUND_PAGE } from './harness/screening-reports';
import { apiUrl, appUrl } from './harness/settings';

async function openScreening(app: AppDriver, page: Page) {
  const { member, report } = await createMemberWithScreenings(page);
  await app.openScreen(`/reports/${report.id}`, member);
  await app.findText('In plain language').waitFor();
}

async function openScreeningAtRow(app: AppDriver, page: Page, name: string) {
  const { member, report } = await createMemberWithScreenings(page);
  const row = report.rows.find((candidate) => candidate.name === name)!;
  await app.openScreen(`/reports/${report.id}?rowId=${row.id}`, member);
  await findResult(page, name).waitFor();
}

async function openResultSheet(app: AppDriver, page: Page, name: string) {
  await openScreeningAtRow(app, page, name);
  await findResult(page, name).click();
  await page
    .getByRole('button', { name: /^On your report/ })
    .locator('img')
    .waitFor();
}

async function openSeededReport(app: AppDriver, seed?: Parameters<typeof seedReport>[1]) {
  const member = await createMember();
  await app.openScreen(`/reports/${(await seedReport(member, seed)).id}`, member);
  await app.findText('Original report').waitFor();
}

defineScene('report', ({ app, page }) => openScreening(app, page));

defineScene('report-highlighted-row', ({ app, page }) =>
  openScreeningAtRow(app, page, 'Triglycerides'),
);

defineScene('report-result', ({ app, page }) => openResultSheet(app, page, 'LDL cholesterol'));

defineScene('report-result-not-interpreted', ({ app, page }) =>
  openResultSheet(app, page, 'Zonulin'),
);

defineScene('report-page', async ({ app, page }) => {
  await openResultSheet(app, page, 'LDL cholesterol');
  await app.pressButton(/^On your report/);
  await page.getByRole('img', { name: /^Page 1/ }).waitFor();
});

defineScene('report-edit-result', async ({ app, page }) => {
  await openResultSheet(app, page, 'LDL cholesterol');
  await app.pressButton('Edit');
  await page.getByRole('radio', { name: 'mg/dL' }).waitFor();
});

defineScene('report-add-result-errors', async ({ app, page }) => {
  await openSeededReport(app);
  await app.pressButton('Add a result we missed');
  await page.getByRole('textbox', { name: 'Range to' }).fill('1,250');
  await app.pressButton('Save');
});

defineScene('report-choose-test', async ({ app, page }) => {
  await openSeededReport(app);
  await app.pressButton('Add a result we missed');
  await app.pressButton(/^Test,/);
  await page.getByRole('textbox', { name: 'Search tests' }).fill('chol');
  await page.getByRole('radio').first().waitFor();
});

defineScene('report-review', async ({ app, page }) => {
  await openSeededReport(app, {
    pages: [
      [
        ['Potassium', '6.8', 'mmol/L', '3.5 - 5.1'],
        ['Haemoglobin', '134', 'g/dL', '11.5 - 15.0'],
        ['Sodium', '139', 'mmol/L', '135 - 145'],
      ],
    ],
  });
  await page
    .getByRole('button', { name: /^On your report/ })
    .locator('img')
    .waitFor();
  await page.getByRole('button', { name: /^It’s right/ }).scrollIntoViewIfNeeded();
});

defineScene('report-radiology', async ({ app, page }) => {
  const { buffer } = await renderPdf(page, ULTRASOUND_PAGE);
  await openSeededReport(app, { buffer, type: 'radiology', title: 'Abdominal ultrasound' });
});

defineScene('report-missing-date', ({ app }) => openSeededReport(app, { date: null }));

defineScene('report-date-correction', ({ app }) =>
  openSeededReport(app, { reportDate: '2026-04-02' }),
);

defineScene('report-warnings', async ({ app, page }) => {
  const member = await createMember();
  await member.api.PATCH('/account', { body: { dob: '1981-04-17' } });
  const details = ['Date of birth: 23 Jun 1954', 'Collected: 12 Mar 2026'];
  const table = formatTable([['Sodium', '139', 'mmol/L', '135 - 145']]);
  const { buffer } = await renderPdf(page, formatPage(details, table));
  await seedReport(member, { buffer });
  await app.openScreen(`/reports/${(await seedReport(member, { buffer })).id}`, member);
  await app.findText('Is this report yours?').waitFor();
});

defineScene('report-failed', async ({ app, page }) => {
  const { buffer } = await renderPdf(
    page,
    formatPage(
      [],
      '<p>Thank you for visiting. Parking is free for the first hour, and the car park closes at ten.</p>',
    ),
  );
  await openSeededReport(app, { buffer });
});

defineScene('report-damaged', async ({ app }) => {
  const member = await createMember();
  const report = await seedReport(member);
  await corruptReport(report.id);
  await app.openScreen(`/reports/${report.id}`, member);
  await app.findText('can’t be opened').waitFor();
});

defineScene('report-processing', async ({ app, page }) => {
  const member = await createMember();
  const report = await seedReport(member);
  const json = { ...report, status: 'processing', reportDate: null, rows: [] };
  const headers = { 'Access-Control-Allow-Origin': appUrl };
  await page.route(`${apiUrl}/reports/${report.id}`, (route) => route.fulfill({ json, headers }));
  await app.openScreen(`/reports/${report.id}`, member);
  await app.findText('Reading your report').waitFor();
});

defineQueryScenes('report', `/reports/${randomUUID()}`, 'GET /reports/*');

defineScene('report-deleted', async ({ app }) => {
  await app.openScreen(`/reports/${randomUUID()}`, await createMember());
  await app.findText('no longer here').waitFor();
});

defineScene('report-offline', async ({ app }) => {
  await openSeededReport(app);
  await app.setOffline(true);
  await app.findText('You’re offline').waitFor();
});

defineScene('report-menu', async ({ app }) => {
  await openSeededReport(app);
  await app.pressButton('Report options');
});

defineScene('report-rename', async ({ app }) => {
  await openSeededReport(app);
  await app.pressButton('Report options');
  await app.pressButton('Rename or edit');
  await app.findText('Report details').waitFor();
});

defineScene('report-delete', async ({ app }) => {
  await openSeededReport(app);
  await app.pressButton('Report options');
  await app.pressButton('Delete report');
  await app.findText('Delete this report?').waitFor();
});
