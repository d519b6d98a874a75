import { expect, test } from './harness/fixtures';
import { createMember, seedReport } from './harness/member';

test('an opened report is readable after a cold start without the server', async ({
  app,
  page,
}) => {
  const member = await createMember();
  const report = await seedReport(member);
  await app.openScreen(`/reports/${report.id}`, member);
  await app.findText('LDL cholesterol').waitFor();
  // The cache writes in order, so the report is stored before its thumbnail.
  await expect.poll(() => app.listCachedFiles()).toContain(`${report.id}/pages`);

  await app.blockRequests();
  await page.reload();

  await expect(app.findText('Can’t reach Terang')).toBeVisible();
  await expect(app.findText('LDL cholesterol')).toBeVisible();
  await expect(page.locator('img[src^="data:image/jpeg"]').first()).toBeVisible();
});

test('the app recovers by itself when the server returns', async ({ app }) => {
  await app.blockRequests();
  await app.openScreen('/', await createMember());
  await app.findText('Can’t reach Terang').waitFor();

  await app.restoreRequests();

  await expect(app.findText('Upload your first report')).toBeVisible();
  await expect(app.findText('Can’t reach Terang')).toBeHidden();
});

test('a report added on another phone appears without a refresh', async ({ app, page }) => {
  const member = await createMember();
  const subscription = new Promise((resolve) =>
    page.on('websocket', (socket) => socket.on('framesent', resolve)),
  );
  await app.openScreen('/', member);
  await subscription;
  await app.findText('Upload your first report').waitFor();

  await seedReport(member, { title: 'Yearly screening' });

  await expect(app.findText('Yearly screening')).toBeVisible();
});
