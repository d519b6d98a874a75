import { createMember } from './member';
import { defineScene } from './scene';

/** Declares the loading and error scenes of the screen at `path`, whose data `request` fetches. */
export function defineQueryScenes(name: string, path: string, request: string) {
  defineScene(`${name}-loading`, async ({ app, page }) => {
    await app.stallRequests(request);
    await app.openScreen(path, await createMember());
    await page.getByRole('progressbar').last().waitFor();
  });

  defineScene(`${name}-error`, async ({ app }) => {
    await app.failRequests(request);
    await app.openScreen(path, await createMember());
    await app.findText('This didn’t load').waitFor();
  });
}
