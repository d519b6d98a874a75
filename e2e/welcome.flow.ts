import { expect, test } from './harness/fixtures';

test('swiping moves through the three demos and back to the first', async ({ app, page }) => {
  await app.openScreen('/');
  await page.getByRole('button', { name: 'Sign in with Apple' }).waitFor();
  const { x, y } = (await app.findText('Example').boundingBox())!;

  for (const name of ['Trends', 'Ask', 'Upload']) {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x - 220, y, { steps: 8 });
    await page.mouse.up();

    await expect(page.getByRole('radio', { name })).toBeChecked();
  }
});

test('a small phone shows every way to sign in without scrolling', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await app.openScreen('/');

  for (const name of ['Sign in with Apple', 'Sign in with Google', 'Continue with email']) {
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }
});
