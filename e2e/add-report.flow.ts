import { runWhileProcessing } from './harness/database';
import { expect, test } from './harness/fixtures';
import {
  writeOversizedPdf,
  LOCKED_PDF_PASSWORD,
  readLockedPdf,
  renderPhoto,
} from './harness/printed-report';
import { buildReportPdf, type PrintedRow } from './harness/report-pdf';
import { findResult, pickReportFiles } from './harness/report-screens';
import { formatScreeningPages } from './harness/screening-reports';

const GLUCOSE_ROW: PrintedRow = ['Glucose, Fasting', '130', 'mg/dL', '70 - 99'];
const CREATININE_ROW: PrintedRow = ['Creatinine', '0.9', 'mg/dL', '0.6 - 1.2'];

test('an uploaded PDF passes through processing and flags a high glucose', async ({
  app,
  page,
}) => {
  const pdf = await buildReportPdf({ pages: [[GLUCOSE_ROW], [CREATININE_ROW]] });
  const member = await pickReportFiles({ app, page }, pdf);

  await runWhileProcessing(async () => {
    await app.pressButton('Upload report');
    await expect(app.findText('Reading your report')).toBeVisible();
  });

  await expect(findResult(page, 'Fasting glucose')).toHaveText(/130\s+mg\/dL.*High.*70 to 99/);
  await expect(findResult(page, 'Creatinine')).toHaveText(/0\.9\s+mg\/dL.*Normal/);
  expect((await member.api.GET('/reports')).data!.items).toMatchObject([
    { status: 'ready', pageCount: 2 },
  ]);
});

test('a 25 MB PDF is rejected with a size message and creates no report', async ({ app, page }) => {
  const member = await pickReportFiles({ app, page }, await writeOversizedPdf());

  await expect(page.getByRole('alert')).toContainText('That file is 25 MB, and the limit is 20 MB');
  await expect(page.getByRole('button', { name: 'Upload report' })).toBeHidden();
  expect((await member.api.GET('/reports')).data!.items).toEqual([]);
});

test('a locked PDF is read once its password is right', async ({ app, page }) => {
  await pickReportFiles({ app, page }, await readLockedPdf());
  await app.pressButton('Upload report');
  await page.getByLabel('PDF password').fill('wrong');
  await app.pressButton('Unlock');
  await expect(page.getByRole('alert')).toContainText('That password didn’t open the PDF');

  await page.getByLabel('PDF password').fill(LOCKED_PDF_PASSWORD);
  await app.pressButton('Unlock');

  await expect(findResult(page, 'Fasting glucose')).toContainText('130 mg/dL');
});

test('only the chosen pages of a long PDF are read', async ({ app, page }) => {
  const pages = [...Array.from({ length: 11 }, () => [CREATININE_ROW]), [GLUCOSE_ROW]];
  await pickReportFiles({ app, page }, await buildReportPdf({ pages }));
  await app.pressButton('Upload report');

  await page.getByRole('checkbox', { name: 'Page 12' }).click();
  await app.pressButton('Upload 1 page');

  await expect(findResult(page, 'Fasting glucose')).toContainText('130 mg/dL');
  await expect(findResult(page, 'Creatinine')).toBeHidden();
});

test('a photo of a report is read, and a result leads to its line on the page', async ({
  app,
  page,
}) => {
  const photo = await renderPhoto(page, formatScreeningPages(1)[0]);
  await pickReportFiles({ app, page }, photo, 'Take photos');

  await app.pressButton('Upload report');

  await expect(findResult(page, 'LDL cholesterol')).toHaveText(/3\.9\s+mmol\/L.*High/);
  await findResult(page, 'LDL cholesterol').click();
  await app.pressButton('On your report, page 1');
  await expect(
    page.getByRole('img', { name: /line for LDL cholesterol highlighted/ }),
  ).toBeVisible();
});

test('a failed upload keeps its draft and succeeds on retry', async ({ app, page }) => {
  const member = await pickReportFiles({ app, page }, await buildReportPdf());
  await app.failRequests('POST /reports/*/files');
  await app.pressButton('Upload report');
  await expect(page.getByRole('alert')).toContainText('went wrong');
  await app.restoreRequests();

  await app.pressButton('Try again');

  await expect(findResult(page, 'Fasting glucose')).toBeVisible();
  expect((await member.api.GET('/reports')).data!.items).toHaveLength(1);
});
