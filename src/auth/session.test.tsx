import { act, screen, userEvent } from '@testing-library/react-native';

import { buildUser } from '@test/api/account';
import { buildReport } from '@test/api/report-builders';
import { advanceTime, launchApp, renderApp } from '@test/render-app';
import { listStoredEntries } from '@test/stored-data';

async function signOutFromProfile() {
  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await advanceTime(1);
}

describe('route guards', () => {
  it('sends a signed-out deep link to Welcome', async () => {
    await renderApp({ url: '/export', isSignedIn: false });

    expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  });

  it('keeps a member who has not accepted the disclaimer in Onboarding', async () => {
    const user = buildUser({ acceptedDisclaimerVersion: null });
    await renderApp({ url: '/export', state: { user } });

    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  it('opens Welcome when the secure store cannot be read', async () => {
    await renderApp({
      prepare: ({ device }) =>
        jest.spyOn(device.secureStore, 'getItem').mockRejectedValue(new Error('keystore reset')),
    });

    expect(screen.getByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('revokes the session and returns to Welcome', async () => {
    const { server, getPathname } = await renderApp();

    await signOutFromProfile();

    expect(server.state.sessionToken).toBeNull();
    expect(getPathname()).toBe('/welcome');
  });

  it.each([true, false])('erases all local data when isConnected is %s', async (isConnected) => {
    const { device } = await renderApp({ state: { reports: [buildReport()] } });
    await device.files.writeTemporaryFile('picked.pdf', new Uint8Array(1));
    act(() => device.networkMonitor.setConnected(isConnected));

    await signOutFromProfile();

    expect(await listStoredEntries(device)).toEqual([]);
  });
});

describe('a 401', () => {
  async function launchWithRevokedSession() {
    const app = await renderApp({ state: { reports: [buildReport()] } });
    app.server.state.sessionToken = null;
    return launchApp(app);
  }

  it('returns to Welcome and says why', async () => {
    const { getPathname } = await launchWithRevokedSession();

    expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
    expect(getPathname()).toBe('/welcome');
  });

  it('erases all local data', async () => {
    const { device } = await launchWithRevokedSession();

    expect(await listStoredEntries(device)).toEqual([]);
  });
});

it('deletes temporary files left by an interrupted upload at launch', async () => {
  const app = await renderApp();
  await app.device.files.writeTemporaryFile('picked.pdf', new Uint8Array(1));

  await launchApp(app);

  expect(app.device.files.temporaryFiles.size).toBe(0);
});
