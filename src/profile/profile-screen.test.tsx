import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { useAppearanceStore } from '@/ui/appearance-store';
import { buildUser } from '@test/api/account';
import { advanceTime, renderApp } from '@test/render-app';

const url = '/profile';

async function toggleAppLock(isEnabled: boolean) {
  fireEvent(screen.getByLabelText('App lock'), 'valueChange', isEnabled);
  await advanceTime(1);
}

// The host components of iOS and Android name these props differently.
function getSwitchProps() {
  return screen.UNSAFE_getByType(Switch).props;
}

describe('Profile', () => {
  it('shows the personal details', async () => {
    const now = new Date('2026-06-14T12:00:00+08:00');
    const user = buildUser({ dob: '1980-06-15', sexAtBirth: 'female', heightCm: 162.5 });
    await renderApp({ url, state: { user, now } });

    expect(screen.getByText('45')).toBeOnTheScreen();
    expect(screen.getByText('Female')).toBeOnTheScreen();
    expect(screen.getByText('162.5 cm')).toBeOnTheScreen();
  });

  it('names an account that has no email address', async () => {
    await renderApp({ url, state: { user: buildUser({ email: null }) } });

    expect(screen.getByText('Your account')).toBeOnTheScreen();
  });

  it('stores the chosen appearance', async () => {
    await renderApp({ url });

    await userEvent.press(screen.getByRole('button', { name: /Appearance/ }));
    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(await screen.findByRole('button', { name: 'Appearance, Dark' })).toBeOnTheScreen();
    expect(useAppearanceStore.getState().preference).toBe('dark');
  });
});

describe('app lock switch', () => {
  it('turns the lock on after the member authenticates', async () => {
    const { server } = await renderApp({ url });

    await toggleAppLock(true);

    expect(server.state.user.appLock).toBe(true);
  });

  it('keeps the lock on when authentication fails', async () => {
    const { server, device } = await renderApp({
      url,
      state: { user: buildUser({ appLock: true }) },
    });
    device.biometrics.authenticate.mockResolvedValue(false);

    await toggleAppLock(false);

    expect(server.state.user.appLock).toBe(true);
  });

  it('asks for a screen lock on a phone that has none', async () => {
    const { server, device } = await renderApp({ url });
    device.biometrics.isEnrolled.mockResolvedValue(false);

    await toggleAppLock(true);

    expect(screen.getByText('Set up a screen lock first')).toBeOnTheScreen();
    expect(server.state.user.appLock).toBe(false);
  });

  it('switches back and says why when the change is not saved', async () => {
    const { server } = await renderApp({ url });
    server.failRoute('PATCH /account');

    await toggleAppLock(true);

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(getSwitchProps()).toMatchObject({ value: false });
  });

  it('is disabled while offline', async () => {
    const { device } = await renderApp({ url });

    act(() => device.networkMonitor.setConnected(false));

    expect(getSwitchProps()).toMatchObject({ disabled: true });
  });
});
