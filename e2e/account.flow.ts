import { readFile } from 'node:fs/promises';

import JSZip from 'jszip';

import { expect, test } from './harness/fixtures';
import { createMember, seedReport } from './harness/member';
import { buildReportPdf } from './harness/report-pdf';

const ENTITY_FILE_NAMES = [
  'account',
  'chat',
  'connections',
  'family',
  'metrics',
  'reports',
  'result-rows',
  'shares',
  'sparks',
].map((entity) => `data/${entity}.json`);

test('an export holds every entity as JSON and both original files', async ({ app, page }) => {
  const member = await createMember();
  const { buffer: earlierPdf } = await buildReportPdf({ date: '2025-03-20' });
  const { buffer: laterPdf } = await buildReportPdf({ date: '2026-03-20' });
  await seedReport(member, { buffer: earlierPdf });
  await seedReport(member, { buffer: laterPdf });
  await app.openScreen('/profile', member);

  await app.pressButton(/^Export your data/);
  const download = page.waitForEvent('download');
  await app.pressButton('Export ZIP');

  const archive = await JSZip.loadAsync(await readFile(await (await download).path()));
  const pdfs = await Promise.all(archive.file(/\.pdf$/).map((entry) => entry.async('nodebuffer')));
  expect(Object.keys(archive.files)).toEqual(expect.arrayContaining(ENTITY_FILE_NAMES));
  expect(JSON.parse(await archive.file('data/reports.json')!.async('text'))).toHaveLength(2);
  expect(pdfs.sort(Buffer.compare)).toEqual([earlierPdf, laterPdf].sort(Buffer.compare));
});

test('deleting the account signs out, and signing in again starts empty', async ({ app, page }) => {
  const member = await createMember();
  await seedReport(member);
  await app.setDevSetting('identityEmail', member.email);
  await app.openScreen('/profile', member);

  await app.pressButton('Delete account');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await app.pressButton('Delete my account');
  await app.pressButton('Sign in with Apple');
  await app.completeOnboarding();

  await expect(app.findText('Upload your first report')).toBeVisible();
});

test('a revoked session returns to Welcome and leaves nothing stored', async ({ app, page }) => {
  const member = await createMember();
  await seedReport(member, { title: 'Yearly screening' });
  await app.openScreen('/', member);
  await app.findText('Yearly screening').waitFor();

  await member.api.POST('/auth/signout');
  await page.reload();

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toMatch(/secure|queries/);
});
