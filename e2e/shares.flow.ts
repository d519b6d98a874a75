import { expect, test } from './harness/fixtures';
import { createMember, seedReport } from './harness/member';

const DAY_MS = 24 * 60 * 60 * 1000;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a one-day link shows the report until it is revoked', async ({ app, page, browser }) => {
  const member = await createMember();
  await seedReport(member, { title: 'Annual blood test' });
  await app.openScreen('/locker', member);
  await app.pressButton('Share');
  await page.getByRole('checkbox', { name: /^Annual blood test/ }).click();
  await app.pressButton('Share 1 report');
  await page.getByRole('radio', { name: '1 day' }).click();
  await app.pressButton('Create link');
  await app.pressButton('Copy link');
  await app.findText('Link copied').waitFor();
  const [share] = (await member.api.GET('/shares')).data!.items;
  expect(Date.parse(share.expiresAt) - Date.parse(share.createdAt)).toBe(DAY_MS);
  const copiedUrl = await page.evaluate(() => navigator.clipboard.readText());
  const recipientPage = await browser.newPage();
  await recipientPage.goto(copiedUrl);
  await expect(recipientPage.locator('body')).toContainText('Annual blood test');

  await app.pressButton('Revoke');
  await app.pressButton('Revoke link');

  await expect(app.findText(/^Revoked$/)).toBeVisible();
  await recipientPage.reload();
  await expect(recipientPage.locator('body')).toContainText('Link no longer available');
  await recipientPage.close();
});
