import { createMember, seedReport, signInDemoMember } from './harness/member';
import { defineQueryScenes } from './harness/query-scenes';
import { defineScene } from './harness/scene';
import { createMemberWithSeries, RISING_LDL } from './harness/yearly-reports';

const LDL_PATH = '/biomarkers/ldl_cholesterol';

defineScene('trends', async ({ app }) => {
  await app.openScreen('/trends', await signInDemoMember());
  await app.findText('LDL cholesterol').waitFor();
});

defineScene('trends-first-report', async ({ app }) => {
  const member = await createMember();
  await seedReport(member);
  await app.openScreen('/trends', member);
  await app.findText('Need 3 reports').waitFor();
});

defineScene('trends-offline', async ({ app }) => {
  await app.openScreen(
    '/trends',
    await createMemberWithSeries({ ...RISING_LDL, values: ['112', '142'] }),
  );
  await app.findText('Need 3 reports').waitFor();
  await app.setOffline(true);
  await app.findText('You’re offline').waitFor();
});

defineScene('trends-no-matches', async ({ app, page }) => {
  await app.openScreen('/trends', await signInDemoMember());
  await page.getByLabel('Search biomarkers').fill('selenium');
  await app.findText('No matching biomarkers').waitFor();
});

defineScene('trends-empty', async ({ app }) => {
  await app.openScreen('/trends', await createMember());
  await app.findText('No trends yet').waitFor();
});

defineQueryScenes('trends', '/trends', 'GET /trends');
defineQueryScenes('biomarker', LDL_PATH, 'GET /trends/*');

defineScene('biomarker', async ({ app }) => {
  await app.openScreen(LDL_PATH, await signInDemoMember());
  await app.findText('About this test').waitFor();
});

defineScene('biomarker-excluded-reading', async ({ app }) => {
  const member = await createMemberWithSeries({ ...RISING_LDL, values: ['142'] });
  await seedReport(member, { date: null });
  await app.openScreen(LDL_PATH, member);
  await app.findText('Left out of this trend').waitFor();
});

defineScene('biomarker-offline', async ({ app }) => {
  await app.openScreen('/trends', await createMemberWithSeries(RISING_LDL));
  await app.findText('LDL cholesterol').waitFor();
  await app.setOffline(true);
  await app.pressButton(/^LDL cholesterol,/);
  await app.findText('Not available offline').waitFor();
});
