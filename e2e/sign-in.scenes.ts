import { enterWrongCodes, requestEmailCode } from './harness/email-sign-in';
import { signInMember } from './harness/member';
import { defineScene } from './harness/scene';

for (const name of ['Upload', 'Trends', 'Ask']) {
  defineScene(`welcome-${name.toLowerCase()}`, async ({ app, page }) => {
    await app.openScreen('/');
    await app.findText('Sign in with Apple').waitFor();
    await page.getByRole('radio', { name }).click();
  });
}

defineScene('welcome-unreachable', async ({ app }) => {
  await app.blockRequests();
  await app.openScreen('/');
  await app.findText('Can’t reach Terang').waitFor();
});

defineScene('email-address', async ({ app, page }) => {
  await app.openScreen('/email-code');
  await page.getByLabel('Email address').waitFor();
});

defineScene('email-code', async ({ app, page }) => {
  await requestEmailCode({ app, page });
  await page.getByLabel('6-digit code').fill('4821');
});

defineScene('email-code-wrong', async ({ app, page }) => {
  await enterWrongCodes(page, await requestEmailCode({ app, page }), 1);
});

defineScene('email-code-locked', async ({ app, page }) => {
  await enterWrongCodes(page, await requestEmailCode({ app, page }), 5);
});

defineScene('onboarding-details', async ({ app, page }) => {
  const member = await signInMember();
  await member.api.PATCH('/account', { body: { dob: '1982-06-15' } });
  await app.openScreen('/', member);
  await page.getByRole('radio', { name: 'Female' }).click();
});

defineScene('onboarding-consent', async ({ app, page }) => {
  await app.openScreen('/', await signInMember());
  await app.pressButton('Continue');
  await page.getByRole('checkbox').click();
});

defineScene('legal-privacy', async ({ app }) => {
  await app.openScreen('/privacy');
  await app.findText('Data protection officer').waitFor();
});

defineScene('legal-disclaimer', async ({ app }) => {
  await app.openScreen('/disclaimer');
  await app.findText('In an emergency').waitFor();
});
