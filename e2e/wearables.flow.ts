import { connectHealthStore } from './harness/connections-screen';
import { expect, test } from './harness/fixtures';

test('shows synced sleep and greys out the metric that the device lacks', async ({ app, page }) => {
  await connectHealthStore(app, 30);

  await app.pressButton('Sync now: Apple Health');

  await expect(app.findText('HRV · not provided by this device')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(/^Sleep, \d+ h/);
  await expect(page.getByRole('img', { name: /^Sleep by day/ })).toBeVisible();
});

test('stores the same days when a sync is repeated', async ({ app, page }) => {
  const { api } = await connectHealthStore(app, 90);
  const expectedMetrics = (await api.GET('/metrics')).data!;

  const response = page.waitForResponse('**/metrics');
  await app.pressButton('Sync now: Apple Health');

  expect((await (await response).json()).storedCount).toBeGreaterThan(0);
  expect((await api.GET('/metrics')).data).toEqual(expectedMetrics);
});

test('deletes the synced days when asked to on disconnecting', async ({ app, page }) => {
  const { api } = await connectHealthStore(app, 30);

  await app.pressButton('Disconnect: Apple Health');
  await page.getByRole('checkbox').click();
  await app.pressButton('Disconnect');

  await expect(
    page.getByRole('button', { name: 'Connect: Apple Health', exact: true }),
  ).toBeVisible();
  expect((await api.GET('/metrics')).data!.items).toEqual([]);
});

test('answers "Ask about this" on a metric with a citation of that metric', async ({
  app,
  page,
}) => {
  await connectHealthStore(app, 30);
  await app.openScreen('/metrics/sleep_minutes');

  await app.pressButton('Ask about this');
  await app.pressButton(/^Your data: Sleep/);

  await expect(page).toHaveURL('/metrics/sleep_minutes');
});
