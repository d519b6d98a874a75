import type { Locator } from '@playwright/test';

import { expect, test } from './harness/fixtures';
import { createMember } from './harness/member';
import { createMemberWithSeries, RISING_LDL } from './harness/yearly-reports';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

/** Playwright counts a transparent element as visible, so this checks every ancestor's opacity. */
async function expectOpaque(locator: Locator) {
  const getMinOpacity = () =>
    locator
      .locator('xpath=ancestor-or-self::*')
      .evaluateAll((elements) =>
        Math.min(...elements.map((element) => Number(getComputedStyle(element).opacity))),
      );
  await expect(locator).toBeInViewport();
  await expect.poll(getMinOpacity).toBe(1);
}

test('the upload demo plays to its last result', async ({ app }) => {
  await app.openScreen('/');

  await expectOpaque(app.findText('Haemoglobin'));
});

test('the trends demo uncovers its whole chart', async ({ app, page }) => {
  await app.openScreen('/');

  await page.getByRole('radio', { name: 'Trends' }).click();

  const mask = page.getByRole('img', { name: /^Example/ }).locator('xpath=following-sibling::*');
  await expect(mask).toHaveCSS('width', '0px');
});

test('the ask demo plays to its citations', async ({ app, page }) => {
  await app.openScreen('/');

  await page.getByRole('radio', { name: 'Ask' }).click();

  await expectOpaque(app.findText('MedlinePlus'));
});

test('the first Spark fades in on the first screen of Home', async ({ app, page }) => {
  await app.openScreen('/', await createMemberWithSeries(RISING_LDL));

  await expectOpaque(page.getByRole('heading', { name: /LDL/ }));
});

test('a dialog fades in over a sheet', async ({ app, page }) => {
  await app.openScreen('/family', await createMember());
  await app.pressButton('Add relative');
  await page.getByLabel('Age at onset').fill('52');

  await app.pressButton('Close');

  await expectOpaque(app.findText('Discard your changes?'));
});
