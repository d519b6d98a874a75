import { createMember } from './harness/member';
import { defineScene } from './harness/scene';

async function createMemberWithDetails() {
  const member = await createMember();
  await member.api.PATCH('/account', {
    body: { dob: '1981-04-17', sexAtBirth: 'female', heightCm: 162 },
  });
  return member;
}

defineScene('profile', async ({ app }) => {
  await app.openScreen('/profile', await createMemberWithDetails());
  await app.findText('162 cm').waitFor();
});

defineScene('profile-offline', async ({ app }) => {
  await app.openScreen('/profile', await createMember());
  await app.findText('Member since').waitFor();
  await app.setOffline(true);
  await app.findText('You’re offline').waitFor();
});

defineScene('profile-appearance', async ({ app }) => {
  await app.openScreen('/profile', await createMember());
  await app.pressButton(/^Appearance/);
});

defineScene('profile-sign-out', async ({ app }) => {
  await app.openScreen('/profile', await createMember());
  await app.pressButton('Sign out');
});

defineScene('profile-export', async ({ app }) => {
  await app.openScreen('/export', await createMember());
  await app.findText('Original reports').waitFor();
});

defineScene('profile-export-loading', async ({ app }) => {
  await app.stallRequests('GET /export');
  await app.openScreen('/export', await createMember());
  await app.pressButton('Export ZIP');
});

defineScene('profile-export-error', async ({ app }) => {
  await app.failRequests('GET /export');
  await app.openScreen('/export', await createMember());
  await app.pressButton('Export ZIP');
  await app.findText('went wrong').waitFor();
});

defineScene('profile-delete-account', async ({ app, page }) => {
  await app.openScreen('/delete-account', await createMember());
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
});

defineScene('profile-personal-details', async ({ app }) => {
  await app.openScreen('/personal-details', await createMemberWithDetails());
  await app.findText('17 Apr 1981').waitFor();
});
