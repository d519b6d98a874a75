import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { runSystemDialog } from '@/device/system-dialog';
import { buildUser } from '@test/api/account';
import { setAppState } from '@test/app-state';
import { renderApp } from '@test/render-app';

import { SYSTEM_DIALOG_TIMEOUT_MS } from './use-app-lock';

const EMAIL = 'member@terang.example';

function renderLockedApp() {
  return renderApp({
    url: '/profile',
    state: { user: buildUser({ email: EMAIL, appLock: true }) },
    prepare: ({ device }) => device.biometrics.authenticate.mockResolvedValue(false),
  });
}

/** Every prompt after the one that unlocks the app is refused. */
async function renderUnlockedApp() {
  const app = await renderLockedApp();
  app.device.biometrics.authenticate.mockResolvedValueOnce(true);
  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  await screen.findByText(EMAIL);
  app.device.biometrics.authenticate.mockClear();
  return app;
}

async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

it('hides the content at launch', async () => {
  await renderLockedApp();

  expect(screen.getByText('Terang is locked')).toBeOnTheScreen();
  expect(screen.queryByText(EMAIL)).toBeNull();
});

it('prompts at launch without a press', async () => {
  const { device } = await renderLockedApp();

  expect(device.biometrics.authenticate).toHaveBeenCalledTimes(1);
});

it('keeps the screen of a deep link hidden', async () => {
  await renderLockedApp();

  act(() => router.navigate('/export'));

  expect(screen.getByText('Original reports', { includeHiddenElements: true })).not.toBeVisible();
});

it('locks on return from the background', async () => {
  await renderUnlockedApp();

  await leaveAndReturn();

  expect(screen.queryByText(EMAIL)).toBeNull();
});

it('does not prompt again when a refused prompt closes', async () => {
  const { device } = await renderUnlockedApp();
  await leaveAndReturn();

  await setAppState('inactive');
  await setAppState('active');

  expect(device.biometrics.authenticate).toHaveBeenCalledTimes(1);
});

it('covers the content only while in the app switcher', async () => {
  await renderUnlockedApp();

  await setAppState('inactive');
  expect(screen.queryByText(EMAIL)).toBeNull();

  await setAppState('active');
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

it('asks the system to hide its preview of the app', async () => {
  const { device } = await renderUnlockedApp();

  expect(device.screenPrivacy.hideAppPreview).toHaveBeenCalled();
});

it('hides a sheet that was open', async () => {
  await renderUnlockedApp();
  await userEvent.press(screen.getByRole('button', { name: /Appearance/ }));

  await leaveAndReturn();

  expect(screen.queryByRole('radio')).toBeNull();
});

it('closes the in-app browser on leaving', async () => {
  const { device } = await renderUnlockedApp();
  device.screenPrivacy.closeBrowser.mockClear();

  await setAppState('background');

  expect(device.screenPrivacy.closeBrowser).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  it('leaves the app on Android back', async () => {
    await renderUnlockedApp();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await leaveAndReturn();

    addListener.mock.lastCall?.[1]();

    expect(exitApp).toHaveBeenCalled();
  });
}

it('is not triggered by a picker or share sheet', async () => {
  await renderUnlockedApp();

  await runSystemDialog(() => setAppState(Platform.OS === 'android' ? 'background' : 'inactive'));
  await setAppState('active');

  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

it('locks when the member leaves the app from a picker for a long time', async () => {
  await renderUnlockedApp();

  await runSystemDialog(() => setAppState('background'));
  jest.setSystemTime(Date.now() + SYSTEM_DIALOG_TIMEOUT_MS);
  await setAppState('active');

  expect(screen.queryByText(EMAIL)).toBeNull();
});

it('stays locked and explains when the phone has no screen lock', async () => {
  const { device } = await renderLockedApp();
  device.biometrics.isEnrolled.mockResolvedValue(false);

  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(await screen.findByText(/This phone has no screen lock/)).toBeOnTheScreen();
});

it('lets a member who cannot unlock sign out', async () => {
  await renderLockedApp();

  await userEvent.press(screen.getByRole('button', { name: 'Sign out instead' }));

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

it('does nothing while the setting is off', async () => {
  await renderApp({ url: '/profile', state: { user: buildUser({ email: EMAIL }) } });

  await leaveAndReturn();

  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});
