import { createMember, seedReport, signInDemoMember } from './harness/member';
import { defineQueryScenes } from './harness/query-scenes';
import { defineScene } from './harness/scene';
import { createMemberWithSeries, RISING_LDL } from './harness/yearly-reports';

defineScene('home', async ({ app }) => {
  await app.openScreen('/', await signInDemoMember());
  await app.findText('See evidence').waitFor();
});

defineScene('home-empty', async ({ app }) => {
  await app.openScreen('/', await createMember());
  await app.findText('Upload your first report').waitFor();
});

defineScene('home-failed-report', async ({ app }) => {
  const member = await createMember();
  await seedReport(member, { date: null, pages: [[]] });
  await app.openScreen('/', member);
  await app.findText('couldn’t read this report').waitFor();
});

defineQueryScenes('home', '/', 'GET /reports');

defineScene('home-offline', async ({ app }) => {
  await app.openScreen('/', await signInDemoMember());
  await app.findText('See evidence').waitFor();
  await app.setOffline(true);
  await app.findText('You’re offline').waitFor();
});

defineScene('spark-evidence', async ({ app, page }) => {
  await app.openScreen('/', await signInDemoMember());
  await page
    .getByRole('button', { name: /^See evidence/ })
    .first()
    .click();
  await page.getByRole('dialog').waitFor();
});

defineScene('spark-pattern', async ({ app }) => {
  await app.openScreen('/', await signInDemoMember());
  await app.pressButton(/^See evidence: .*bedtime/);
  await app.findText('From your records').waitFor();
});

defineScene('spark-dismissed', async ({ app, page }) => {
  await app.openScreen('/', await createMemberWithSeries(RISING_LDL));
  // Drops the toast's long timer, so that the toast is in every screenshot.
  await page.evaluate(() => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        delayMs > 5_000 ? 0 : setTimeout(callback, delayMs),
    });
  });
  await app.pressButton(/^Dismiss/);
  await app.findText('Undo').waitFor();
});
