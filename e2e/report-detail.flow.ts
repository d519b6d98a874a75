import type { Page } from '@playwright/test';

import { expect, test } from './harness/fixtures';
import { createMember, seedReport } from './harness/member';
import { findResult } from './harness/report-screens';
import { createMemberWithScreenings } from './harness/screening-reports';
import { createMemberWithSeries, RISING_LDL } from './harness/yearly-reports';

test('a corrected value is marked as edited and updates the trend chart', async ({ app, page }) => {
  await app.openScreen('/biomarkers/ldl_cholesterol', await createMemberWithSeries(RISING_LDL));
  await expect(page.getByRole('img', { name: /3 readings.* to 125 mg\/dL/ })).toBeVisible();
  await app.pressButton(/^12 Mar 2026/);
  await findResult(page, 'LDL cholesterol').click();
  await app.pressButton('Edit');

  await page.getByRole('textbox', { name: 'Result' }).fill('95');
  await app.pressButton('Save');

  await expect(findResult(page, 'LDL cholesterol')).toHaveText(/Edited.*95\s+mg\/dL/);
  await app.pressButton('Back');
  await expect(page.getByRole('img', { name: /3 readings.* to 95 mg\/dL/ })).toBeVisible();
});

test('a line that was not interpreted gets a flag once it is matched to a test', async ({
  app,
  page,
}) => {
  const member = await createMember();
  const report = await seedReport(member, {
    pages: [
      [
        ['Creatinine', '0.9', 'mg/dL', '0.6 - 1.2'],
        ['Analyte X7', '130', 'mg/dL', '70 - 99'],
      ],
    ],
  });
  await app.openScreen(`/reports/${report.id}`, member);
  await findResult(page, 'Analyte X7').click();
  await app.pressButton('Match to a test');

  await app.pressButton('Test, Choose a test');
  await page.getByRole('textbox', { name: 'Search tests' }).fill('fasting gluc');
  await page.getByRole('radio', { name: 'Fasting glucose' }).click();
  await page.getByRole('button', { name: 'Test, Fasting glucose' }).waitFor();
  await app.pressButton('Save');

  await expect(findResult(page, 'Fasting glucose')).toHaveText(/130\s+mg\/dL.*High/);
});

test('a link to a row scrolls the report to that row', async ({ app, page }) => {
  const { member, report } = await createMemberWithScreenings(page);
  const row = report.rows.find(({ biomarkerCode }) => biomarkerCode === 'hbsag')!;

  await app.openScreen(`/reports/${report.id}?rowId=${row.id}`, member);

  await expect(page.getByRole('button', { name: /Non-reactive.*highlighted$/ })).toBeInViewport({
    ratio: 1,
  });
});

test.describe('page viewer', () => {
  const getPageBox = async (page: Page) =>
    (await page.getByRole('img', { name: 'Page 1' }).boundingBox())!;
  const getZoomFactor = async (page: Page) =>
    (await getPageBox(page)).width / page.viewportSize()!.width;

  test.beforeEach(async ({ app, page }) => {
    const member = await createMember();
    const report = await seedReport(member);
    await app.openScreen(`/reports/${report.id}/original`, member);
    await expect.poll(() => getZoomFactor(page)).toBe(1);
    await app.pressButton('Zoom in');
    await expect.poll(() => getZoomFactor(page)).toBe(2);
  });

  test('a magnified page can be dragged', async ({ page }) => {
    await page.mouse.move(370, 400);
    await page.mouse.down();
    await page.mouse.move(20, 400, { steps: 16 });

    await expect.poll(async () => (await getPageBox(page)).x).toBeLessThan(-250);
  });

  test('zooming out fits the page again', async ({ app, page }) => {
    await app.pressButton('Zoom out');

    await expect.poll(() => getZoomFactor(page)).toBe(1);
  });
});

test('a deleted report leaves the Locker and the file cache', async ({ app }) => {
  const member = await createMember();
  const report = await seedReport(member);
  await app.openScreen('/locker', member);
  await app.pressButton(/^Blood test, 12 Mar 2026/);
  await expect.poll(() => app.listCachedFiles()).toContain(report.id);

  await app.pressButton('Report options');
  await app.pressButton('Delete report');
  await app.pressButton('Delete');

  await expect(app.findText('Your Locker is empty')).toBeVisible();
  await expect.poll(() => app.listCachedFiles()).not.toContain(report.id);
});
