import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { AppDriver } from './app-driver';
import { expect, test } from './fixtures';
import { rootDirectory } from './settings';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const COLOR_SCHEMES = ['light', 'dark'] as const;
const MAX_FULL_HEIGHT_PIXELS = 4000;
// Layout callbacks and overlay timers run in JavaScript, where Playwright cannot await them.
const LAYOUT_DELAY_MS = 300;

export function getScreenshotPath(fileName: string) {
  return path.join(rootDirectory, 'screenshots', fileName);
}

async function saveScreenshot(page: Page, fileName: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: getScreenshotPath(`${fileName}.png`) });
}

/** The app scrolls inside a view, which Playwright's `fullPage` option does not expand. */
async function saveFullHeightScreenshot(page: Page, name: string) {
  const overflowHeights = await page
    .locator('html, div:visible:not([aria-hidden="true"] *)')
    .evaluateAll((elements) =>
      elements
        .filter((element) => getComputedStyle(element).overflowY !== 'hidden')
        .map((element) => element.scrollHeight - element.clientHeight),
    );
  const fullHeight = LARGE_PHONE.height + Math.max(...overflowHeights);
  if (fullHeight <= LARGE_PHONE.height) return;
  const height = Math.min(fullHeight, MAX_FULL_HEIGHT_PIXELS);
  await page.setViewportSize({ ...LARGE_PHONE, height });
  await saveScreenshot(page, `${name}-full`);
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/**
 * Declares a screenshot scene. `arrange` brings the app into a state and waits for it. The state is
 * saved as `screenshots/<name>-<scheme>-<width>.png`, and axe checks it in both colour schemes.
 */
export function defineScene(
  name: string,
  arrange: (fixtures: { app: AppDriver; page: Page }) => Promise<void>,
) {
  test(name, async ({ app, page }) => {
    await arrange({ app, page });

    for (const viewport of [SMALL_PHONE, LARGE_PHONE]) {
      await page.setViewportSize(viewport);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(page, `${name}-${colorScheme}-${viewport.width}`);
      }
    }
    const darkViolations = await listSeriousViolations(page);

    await page.emulateMedia({ colorScheme: 'light' });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await saveFullHeightScreenshot(page, name);
    const lightViolations = await listSeriousViolations(page);

    expect([...new Set([...lightViolations, ...darkViolations])]).toEqual([]);
  });
}
