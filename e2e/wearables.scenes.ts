import type { AppDriver } from './harness/app-driver';
import { connectHealthStore } from './harness/connections-screen';
import { createMember, signInDemoMember } from './harness/member';
import { defineQueryScenes } from './harness/query-scenes';
import { defineScene } from './harness/scene';

async function openMetric(app: AppDriver, metric: string) {
  await app.openScreen(`/metrics/${metric}`, await signInDemoMember());
  await app.findText('30-day average').waitFor();
}

async function syncWithStoreSetting(app: AppDriver, setting: string) {
  await connectHealthStore(app, 90);
  await app.setDevSetting('healthStore', setting);
  await app.openScreen('/connections');
  await app.pressButton('Sync now: Apple Health');
}

defineScene('connections-empty', async ({ app }) => {
  await app.openScreen('/connections', await createMember());
  await app.findText('Oura').waitFor();
});

defineScene('connections-connected', async ({ app }) => {
  await connectHealthStore(app, 12);
});

defineScene('connections-no-data', async ({ app }) => {
  await connectHealthStore(app, 0);
});

defineScene('connections-denied', async ({ app }) => {
  await app.setDevSetting('healthStore', 'denied');
  await app.openScreen('/connections', await createMember());
  await app.pressButton('Connect: Apple Health');
  await app.findText('Open Settings').waitFor();
});

defineScene('connections-expired', async ({ app }) => {
  await syncWithStoreSetting(app, 'denied');
  await app.findText('Access lost').waitFor();
});

defineScene('connections-sync-failed', async ({ app }) => {
  await syncWithStoreSetting(app, 'failing');
  await app.findText('Sync failed').waitFor();
});

defineScene('connections-missing-store', async ({ app }) => {
  await app.setDevSetting('healthStore', 'missing');
  await app.openScreen('/connections', await createMember());
  await app.findText('Oura').waitFor();
});

defineScene('connections-disconnect', async ({ app }) => {
  await connectHealthStore(app, 90);
  await app.pressButton('Disconnect: Apple Health');
});

defineScene('connections-offline', async ({ app }) => {
  await connectHealthStore(app, 90);
  await app.setOffline(true);
  await app.findText('You’re offline').waitFor();
});

for (const [name, metric, period] of [
  ['metric-sleep', 'sleep_minutes', '30 days'],
  ['metric-bedtime', 'sleep_onset_time', '30 days'],
  ['metric-heart-rate', 'resting_hr', '90 days'],
  ['metric-activity', 'active_minutes', '90 days'],
] as const) {
  defineScene(name, async ({ app, page }) => {
    await openMetric(app, metric);
    await page.getByRole('radio', { name: period }).click();
  });
}

defineScene('metric-selected-day', async ({ app, page }) => {
  await openMetric(app, 'steps');
  await page.getByRole('radio', { name: '7 days' }).click();
  await page.getByRole('img', { name: /^Steps by day/ }).click({ position: { x: 180, y: 160 } });
  await app.findText('Show average').waitFor();
});

defineScene('metric-report-context', async ({ app }) => {
  const member = await signInDemoMember();
  const [trend] = (await member.api.GET('/trends')).data!.items;
  await app.openScreen(`/biomarkers/${trend!.biomarkerCode}`, member);
  await app.findText('The 30 days before').evaluate((title) => title.scrollIntoView());
});

defineScene('metric-rows', async ({ app, page }) => {
  await app.openScreen('/trends', await signInDemoMember());
  await page.getByRole('radio', { name: 'Wearables' }).click();
  await app.findText('30-day average').waitFor();
});

defineScene('metric-empty', async ({ app }) => {
  await app.openScreen('/metrics/hrv_ms', await createMember());
  await app.findText('Open Connections').waitFor();
});

defineQueryScenes('connections', '/connections', 'GET /connections');
defineQueryScenes('metric', '/metrics/steps', 'GET /metrics/overview');
