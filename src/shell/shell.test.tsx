import { act, screen, userEvent } from '@testing-library/react-native';
import { create } from 'zustand';

import { buildUser } from '@test/api/account';
import { buildReport } from '@test/api/report-builders';
import { buildTrend } from '@test/api/trends';
import { advanceTime, launchApp, renderApp } from '@test/render-app';
import { pressButton } from '@test/screen-actions';

describe('offline', () => {
  it.each([
    ['/locker', 'Yearly screening'],
    ['/trends', 'LDL cholesterol'],
  ])('shows %s from a cold start, though it was never opened', async (url, expectedText) => {
    const reports = [buildReport({ title: 'Yearly screening' })];
    const app = await renderApp({ url: '/profile', state: { reports, trends: [buildTrend()] } });
    act(() => app.device.networkMonitor.setConnected(false));

    await launchApp(app, { url });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: /You’re offline/ })).toBeOnTheScreen();
  });

  it('loads what it missed when the connection returns', async () => {
    const { device } = await renderApp({
      state: { reports: [buildReport({ title: 'Yearly screening' })] },
      prepare: ({ device }) => device.networkMonitor.setConnected(false),
    });

    act(() => device.networkMonitor.setConnected(true));

    expect(await screen.findByText('Yearly screening')).toBeOnTheScreen();
  });

  it('removes the banner by itself when an unreachable server returns', async () => {
    const { server } = await renderApp({
      url: '/profile',
      prepare: ({ server }) => (server.isReachable = false),
    });
    expect(screen.getByRole('alert', { name: /Can’t reach Terang/ })).toBeOnTheScreen();

    server.isReachable = true;
    await advanceTime(3_000);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('draws cached data without waiting for a slow server', async () => {
  const app = await renderApp({ state: { reports: [buildReport({ title: 'Yearly screening' })] } });
  app.server.stallRoute('GET /account');
  app.server.stallRoute('GET /reports');

  await launchApp(app);

  expect(screen.getByText('Yearly screening')).toBeOnTheScreen();
});

it.each([
  [true, '/'],
  [false, '/welcome'],
])('leads from an unknown link, with isSignedIn %s, to %s', async (isSignedIn, expectedPath) => {
  const { getPathname } = await renderApp({ url: '/no-such-page', isSignedIn });

  await userEvent.press(screen.getByRole('button', { name: 'Back to Terang' }));

  expect(getPathname()).toBe(expectedPath);
});

describe('a screen that throws', () => {
  async function crashAndRetry(appLock: boolean) {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const useFault = create(() => false);
    function FaultyScreen() {
      if (useFault()) throw new Error('render failed');
      return null;
    }
    const state = { user: buildUser({ appLock }) };
    const { device } = await renderApp({ component: FaultyScreen, state });
    device.biometrics.authenticate.mockResolvedValue(false);
    act(() => useFault.setState(true));

    useFault.setState(false);
    await pressButton('Try again');
    consoleError.mockRestore();
  }

  it('recovers on Try again', async () => {
    await crashAndRetry(false);

    expect(screen.queryByText('Something went wrong')).toBeNull();
  });

  it('recovers behind the app lock', async () => {
    await crashAndRetry(true);

    expect(screen.getByText('Terang is locked')).toBeOnTheScreen();
  });
});
