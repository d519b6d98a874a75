import { enterWrongCodes, requestEmailCode } from './harness/email-sign-in';
import { expect, test } from './harness/fixtures';

test('a new member reaches an empty Home through an email code and Onboarding', async ({
  app,
  page,
}) => {
  const code = await requestEmailCode({ app, page });

  await page.getByLabel('6-digit code').fill(code);
  await app.pressButton('Continue');
  await page.getByRole('checkbox').click();
  await app.pressButton('Accept and continue');

  await expect(
    app.findText('Upload your first report to build your health picture.'),
  ).toBeVisible();
});

test('a wrong code shows an error and the right one still signs in', async ({ app, page }) => {
  const code = await requestEmailCode({ app, page });

  await enterWrongCodes(page, code, 1);
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await page.getByLabel('6-digit code').fill(code);

  await expect(app.findText('A little about you.')).toBeVisible();
});

test('five wrong codes lock the address for 15 minutes', async ({ app, page }) => {
  const code = await requestEmailCode({ app, page });

  await enterWrongCodes(page, code, 5);

  await expect(page.getByRole('alert')).toContainText('wait 15 minutes');
  await expect(page.getByRole('button', { name: 'Resend code' })).toBeDisabled();
});
