import { expect, test } from './harness/fixtures';
import { createMember, seedReport } from './harness/member';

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
