import { expect, test } from './harness/fixtures';
import { createMemberWithSeries, RISING_LDL } from './harness/yearly-reports';

test.beforeEach(async ({ app }) => {
  await app.openScreen('/', await createMemberWithSeries(RISING_LDL));
  await app.pressButton(/^Dismiss: .*LDL/);
  await app.findText('Spark dismissed').waitFor();
});

test('a dismissed Spark stays dismissed after a restart', async ({ app, page }) => {
  const response = page.waitForResponse('**/sparks');
  await page.reload();
  await response;

  await expect(app.findText('Nothing new for now')).toBeVisible();
});

test('undo restores a dismissed Spark', async ({ app, page }) => {
  await app.pressButton('Undo');

  await expect(page.getByRole('heading', { name: /LDL/ })).toBeVisible();
});
