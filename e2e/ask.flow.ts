import { askQuestion } from './harness/ask-screen';
import { expect, test } from './harness/fixtures';
import { createMember } from './harness/member';
import { createMemberWithSeries, RISING_LDL } from './harness/yearly-reports';

test('answers a cholesterol question with a citation that opens the LDL row', async ({
  app,
  page,
}) => {
  const member = await createMemberWithSeries(RISING_LDL);
  const [ldlTrend] = (await member.api.GET('/trends')).data!.items;
  const ldlRowIds = ldlTrend!.points.map((point) => point.rowId);
  await app.openScreen('/ask', member);

  await askQuestion({ app, page }, 'Is my cholesterol changing?');
  await app.pressButton(/^Your data: LDL/);

  await expect(page).toHaveURL(new RegExp(`/reports/.*rowId=(${ldlRowIds.join('|')})`));
  await expect(page.getByRole('button', { name: /^LDL/ }).first()).toBeInViewport();
});

test('shows a long answer from its start', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openScreen('/ask', await createMemberWithSeries(RISING_LDL));

  await askQuestion({ app, page }, 'Is my cholesterol changing?');

  await expect(app.findText(/^Your LDL cholesterol/)).toBeInViewport();
  await expect(app.findText('Is my cholesterol changing?')).toBeInViewport({ ratio: 1 });
});

test('answers an emergency symptom with a button that calls 995', async ({ app, page }) => {
  await app.openScreen('/ask', await createMember());

  await askQuestion({ app, page }, 'I have crushing chest pain and cannot breathe');

  await expect(page.getByRole('button', { name: /^Call 995/ })).toBeInViewport();
});

test('sends the question of "Ask about this" once', async ({ app, page }) => {
  const member = await createMemberWithSeries(RISING_LDL);
  await app.openScreen('/trends', member);

  await app.pressButton(/^LDL/);
  await app.pressButton('Ask about this');

  await expect(page.getByRole('button', { name: /^Your data: LDL/ }).first()).toBeVisible();
  await expect(page).toHaveURL('/ask');
  expect((await member.api.GET('/chat')).data!.items).toHaveLength(2);
});

test('loads earlier messages when the conversation is scrolled up', async ({ app, page }) => {
  const member = await createMember();
  for (let index = 0; index < 18; index++) {
    await member.api.POST('/chat', { body: { text: `Who won match ${index}?` } });
  }
  await app.openScreen('/ask', member);
  await app.findText('Who won match 17?').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(app.findText('Who won match 0?')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
});

test('disables the question field under a banner while offline', async ({ app, page }) => {
  await app.openScreen('/ask', await createMember());
  await app.findText('Upload a report first').waitFor();

  await app.setOffline(true);

  await expect(app.findText('You’re offline')).toBeVisible();
  await expect(page.getByLabel('Your question')).toBeDisabled();
});
