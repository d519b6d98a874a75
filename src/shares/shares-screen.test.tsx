import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Share as SystemShare } from 'react-native';

import type { Share } from '@/api/schema';
import { buildReport } from '@test/api/report-builders';
import { buildShare } from '@test/api/shares';
import { renderApp } from '@test/render-app';
import { disconnectNetwork, getButton, pressButton } from '@test/screen-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

async function renderShare(overrides: Partial<Share> = {}) {
  const report = buildReport();
  const share = buildShare({ reportIds: [report.id], ...overrides });
  const app = await renderApp({ url: '/shares', state: { reports: [report], shares: [share] } });
  return { ...app, share };
}

async function revokeShare() {
  await pressButton('Revoke');
  await pressButton('Revoke link');
}

it('shows when a link expires', async () => {
  await renderShare({ expiresAt: '2099-03-12T09:05:00' });

  expect(screen.getByText('Expires 12 Mar 2099, 9:05 am')).toBeOnTheScreen();
});

it('shows when a link was last opened', async () => {
  await renderShare({ lastOpenedAt: subHours(new Date(), 2).toISOString() });

  expect(screen.getByText('Last opened 2 hours ago')).toBeOnTheScreen();
});

it('says when a link’s reports were deleted', async () => {
  await renderShare({ reportIds: [] });

  expect(screen.getByText('Its reports were deleted')).toBeOnTheScreen();
});

it('copies the link', async () => {
  const { share } = await renderShare();

  await pressButton('Copy link');

  expect(setStringAsync).toHaveBeenCalledWith(share.url);
});

it('sends the link through the share sheet', async () => {
  const openShareSheet = jest
    .spyOn(SystemShare, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  const { share } = await renderShare();

  await pressButton('Send link');

  expect(openShareSheet).toHaveBeenCalledWith({ message: share.url });
});

it('previews the link in the browser', async () => {
  const { share } = await renderShare();

  await pressButton('Preview');

  expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining(share.url));
});

it('revokes a link after confirmation', async () => {
  const { share } = await renderShare();

  await revokeShare();

  expect(share.revoked).toBe(true);
  expect(screen.getByText('Revoked')).toBeOnTheScreen();
});

it('does not show a link as revoked when revoking fails', async () => {
  const { server } = await renderShare();
  server.failRoute('DELETE /shares/{id}');

  await revokeShare();

  expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(screen.queryByText('Revoked')).not.toBeOnTheScreen();
});

it('offers no action on an expired link', async () => {
  await renderShare({ status: 'expired' });

  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy link' })).not.toBeOnTheScreen();
});

it('disables revoking while offline', async () => {
  const { device } = await renderShare();

  await disconnectNetwork(device);

  expect(getButton('Revoke')).toBeDisabled();
});

it('leads from the empty state to a new link', async () => {
  await renderApp({ url: '/shares' });

  await pressButton('New link');

  expect(screen.getByRole('heading', { name: 'Make a link' })).toBeOnTheScreen();
});
