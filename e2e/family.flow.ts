import { expect, test } from './harness/fixtures';
import { createMember } from './harness/member';

test('adds a relative from Profile with a suggested condition', async ({ app, page }) => {
  const member = await createMember();
  await app.openScreen('/profile', member);

  await app.pressButton(/^Family history/);
  await app.pressButton('Add relative');
  await page.getByRole('radio', { name: 'Parent', exact: true }).click();
  await page.getByRole('textbox', { name: 'Condition' }).fill('diab');
  await app.pressButton('Diabetes');
  await page.getByLabel('Age at onset').fill('52');
  await app.pressButton('Save');

  await expect(app.findText('Began at age 52')).toBeVisible();
  expect((await member.api.GET('/family')).data!.items).toMatchObject([
    { relation: 'parent', condition: 'Diabetes', onsetAge: 52 },
  ]);
});
