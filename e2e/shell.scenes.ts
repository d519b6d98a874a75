import { createMember } from './harness/member';
import { defineScene } from './harness/scene';
import { apiUrl, appUrl } from './harness/settings';

defineScene('shell-app-lock', async ({ app }) => {
  const member = await createMember();
  await member.api.PATCH('/account', { body: { appLock: true } });
  await app.openScreen('/profile', member);
  await app.findText('Terang is locked').waitFor();
});

defineScene('shell-unreachable', async ({ app }) => {
  await app.blockRequests();
  await app.openScreen('/export', await createMember());
  await app.findText('Can’t reach Terang').waitFor();
});

defineScene('shell-not-found', async ({ app }) => {
  await app.openScreen('/no-such-page', await createMember());
  await app.findText('This page doesn’t exist').waitFor();
});

defineScene('shell-crash', async ({ app, page }) => {
  await page.route(`${apiUrl}/reports`, (route) =>
    route.fulfill({ json: { items: [null] }, headers: { 'Access-Control-Allow-Origin': appUrl } }),
  );
  await app.openScreen('/', await createMember());
  await app.findText('couldn’t show this screen').waitFor();
});
