import { renderApp } from '@test/render-app';
import { pressButton } from '@test/screen-actions';

it.each(['/privacy', '/disclaimer'])('returns to Welcome from a deep link to %s', async (url) => {
  const { getPathname } = await renderApp({ url, isSignedIn: false });

  await pressButton('Back');

  expect(getPathname()).toBe('/welcome');
});
