import { expect, test } from './harness/fixtures';
import { createMember, seedReport } from './harness/member';
import { findResult } from './harness/report-screens';

test('in airplane mode the Locker shows cached reports and Ask is disabled', async ({
  app,
  page,
}) => {
  const member = await createMember();
  await seedReport(member, { title: 'Annual blood test' });
  await app.openScreen('/', member);
  await app.findText('Annual blood test').waitFor();

  await app.setOffline(true);

  await app.openTab('Locker');
  await expect(page.getByRole('button', { name: /^Annual blood test/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add report' })).toBeDisabled();
  await app.openTab('Ask');
  await expect(app.findText('You’re offline')).toBeVisible();
  await expect(page.getByRole('textbox')).not.toBeEditable();
});

test('a report and page opened before are readable after a cold start without the server', async ({
  app,
  page,
}) => {
  const member = await createMember();
  const report = await seedReport(member);
  await app.openScreen(`/reports/${report.id}`, member);
  await app.pressButton('Page 1');
  await page.getByRole('img', { name: 'Page 1' }).waitFor();
  await app.pressButton('Back');
  await findResult(page, 'Fasting glucose').waitFor();
  await app.blockRequests();

  await page.reload();

  await expect(findResult(page, 'Fasting glucose')).toContainText('130 mg/dL');
  await app.pressButton('Page 1');
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
});
