import { expect, test } from './harness/fixtures';
import { createMember, generateEmail, seedReport } from './harness/member';

test('a new member who signs in with Apple starts with an empty Home', async ({ app, page }) => {
  await app.setDevSetting('identityEmail', generateEmail());
  await app.openScreen('/');

  await app.pressButton('Sign in with Apple');
  await app.completeOnboarding();

  await expect(
    app.findText('Upload your first report to build your health picture.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add report' })).toBeEnabled();
  await expect(page.getByRole('heading', { name: 'Sparks' })).toBeHidden();
});

test('Google opens the account that has the same email address', async ({ app }) => {
  const member = await createMember();
  await seedReport(member, { title: 'Yearly screening' });
  await app.setDevSetting('identityEmail', member.email);
  await app.openScreen('/');

  await app.pressButton('Sign in with Google');

  await expect(app.findText('Yearly screening')).toBeVisible();
});
