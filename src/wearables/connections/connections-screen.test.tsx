import { screen, userEvent } from '@testing-library/react-native';

import type { Connection } from '@/api/schema';
import { buildSyncedConnection } from '@test/api/wearables';
import type { FakeDevice } from '@test/fake-device';
import { buildInterval } from '@test/fake-health-store';
import { advanceTime, renderApp } from '@test/render-app';
import { disconnectNetwork, getButton, pressButton, pressControl } from '@test/screen-actions';

const now = new Date('2026-03-31T15:20');

async function renderConnections(
  fields?: Partial<Connection>,
  prepareStore?: (healthStore: FakeDevice['healthStore']) => void,
) {
  const connections = fields
    ? [buildSyncedConnection({ lastSyncAt: now.toISOString(), ...fields })]
    : [];
  const environment = await renderApp({
    url: '/connections',
    state: { now, connections },
    prepare({ device: { healthStore } }) {
      healthStore.samples = { sleep: [buildInterval('2026-03-29T23:00', '2026-03-30T06:30')] };
      prepareStore?.(healthStore);
    },
  });
  await advanceTime(1);
  return environment;
}

describe('Connections', () => {
  it('has a card for each of the five providers', async () => {
    await renderConnections();

    for (const name of ['Apple Health', 'Google Health', 'Oura', 'WHOOP', 'Fitbit']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  it("does not offer the other platform's store", async () => {
    await renderConnections();

    expect(screen.getByText('Only available on Android')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Connect: Google Health' })).toBeNull();
  });

  it.each([
    ['missing', 'Needs Health Connect, which this phone doesn’t have'],
    ['outdated', 'Install or update Health Connect to connect'],
  ] as const)('says that the store is %s', async (availability, expectedText) => {
    await renderConnections(undefined, (healthStore) => {
      healthStore.provider = 'google_health';
      healthStore.getAvailability.mockResolvedValue(availability);
    });

    expect(screen.getAllByText(expectedText)).toHaveLength(4);
  });

  it("says how to turn on a wearable app's sharing", async () => {
    await renderConnections();

    expect(
      screen.getByText(/Oura app’s settings, turn on sharing with Apple Health/),
    ).toBeOnTheScreen();
  });

  it('uploads the daily metrics on connecting', async () => {
    const { server } = await renderConnections();

    await pressButton('Connect: Oura');

    expect(server.state.dailyMetrics).toContainEqual({
      date: '2026-03-30',
      provider: 'oura',
      metric: 'sleep_minutes',
      value: 450,
    });
    expect(screen.getByText('Last synced just now')).toBeOnTheScreen();
  });

  it('notes each metric that the device lacks', async () => {
    await renderConnections({ availableMetrics: ['sleep_minutes'] });

    expect(screen.getByText('Sleep')).toBeOnTheScreen();
    expect(screen.getAllByText(/not provided by this device/)).toHaveLength(5);
  });

  it('links to Settings and connects nothing when permission is denied', async () => {
    const { server, device } = await renderConnections();
    device.healthStore.hasAccess.mockResolvedValue(false);

    await pressButton('Connect: Apple Health');
    await pressButton('Open Settings');

    expect(device.healthStore.openSettings).toHaveBeenCalled();
    expect(server.state.connections).toEqual([]);
  });

  it('links to Settings when the first sync finds nothing', async () => {
    const { device } = await renderConnections();
    device.healthStore.samples = {};

    await pressButton('Connect: Apple Health');

    expect(getButton('Open Settings')).toBeOnTheScreen();
  });

  it('shows a failure as a toast only when the card already explains one', async () => {
    const { device } = await renderConnections();
    device.healthStore.hasAccess.mockResolvedValue(false);
    await pressButton('Connect: Apple Health');
    expect(screen.queryByText(/Nothing came through/)).toBeNull();

    await pressButton('Connect: Apple Health');

    expect(screen.getByText(/Nothing came through/)).toBeOnTheScreen();
  });

  it('reconnects after access was lost', async () => {
    const { device } = await renderConnections({ status: 'expired' }, (healthStore) =>
      healthStore.hasAccess.mockResolvedValue(false),
    );
    device.healthStore.hasAccess.mockResolvedValue(true);

    await pressButton('Reconnect: Apple Health');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('syncs on demand', async () => {
    const { server } = await renderConnections({});

    await pressButton('Sync now: Apple Health');

    expect(server.listRequests('POST /metrics')).toHaveLength(1);
  });

  it('reports a sync that the server refuses', async () => {
    const { server } = await renderConnections({});
    server.failRoute('POST /metrics', 409, 'conflict');

    await pressButton('Sync now: Apple Health');

    expect(screen.getByText(/This has changed since you opened it/)).toBeOnTheScreen();
  });

  it('keeps the data on disconnecting by default', async () => {
    const { server } = await renderConnections({});

    await pressButton('Disconnect: Apple Health');
    await userEvent.press(screen.getByLabelText('Disconnect'));

    expect(server.state.connections).toMatchObject([
      { status: 'disconnected', availableMetrics: ['steps'] },
    ]);
  });

  it('deletes the data on disconnecting when asked to', async () => {
    const { server } = await renderConnections({});

    await pressButton('Disconnect: Apple Health');
    await pressControl('checkbox', /Also delete/);
    await userEvent.press(screen.getByLabelText('Disconnect'));

    expect(server.state.connections).toMatchObject([
      { status: 'disconnected', availableMetrics: [] },
    ]);
  });

  it('deletes the data of a provider that was disconnected earlier', async () => {
    const { server } = await renderConnections({ status: 'disconnected' });

    await pressButton('Delete synced data: Apple Health');
    await pressButton('Delete');

    expect(server.state.connections).toMatchObject([{ availableMetrics: [] }]);
  });

  it('disables connecting and syncing while offline', async () => {
    const { device } = await renderConnections({});

    await disconnectNetwork(device);

    expect(getButton('Sync now: Apple Health')).toBeDisabled();
    expect(getButton('Connect: Oura')).toBeDisabled();
  });
});
