import { act } from '@testing-library/react-native';

import type { Connection } from '@/api/schema';
import { buildSyncedConnection } from '@test/api/wearables';
import { setAppState } from '@test/app-state';
import { advanceTime, renderApp } from '@test/render-app';
import { disconnectNetwork } from '@test/screen-actions';

const now = new Date('2026-03-31T15:20');

async function launchWithConnection(fields: Partial<Connection> = {}) {
  const { server, device } = await renderApp({
    component: () => null,
    state: { now, connections: [buildSyncedConnection(fields)] },
    prepare({ device: { healthStore } }) {
      healthStore.samples = { steps: [{ date: '2026-03-30', value: 8200 }] };
    },
  });
  await advanceTime(1);
  return { device, getSyncCount: () => server.listRequests('POST /metrics').length };
}

async function returnToForeground(backgroundDurationMs: number) {
  await setAppState('background');
  await advanceTime(backgroundDurationMs);
  await setAppState('active');
  await advanceTime(1);
}

describe('useForegroundSync', () => {
  it('syncs at launch without a permission prompt', async () => {
    const { device, getSyncCount } = await launchWithConnection();

    expect(getSyncCount()).toBe(1);
    expect(device.healthStore.requestAccess).not.toHaveBeenCalled();
  });

  it('syncs on a return to the foreground', async () => {
    const { getSyncCount } = await launchWithConnection();

    await returnToForeground(60_000);

    expect(getSyncCount()).toBe(2);
  });

  it('does not repeat a sync within a minute', async () => {
    const { getSyncCount } = await launchWithConnection();

    await returnToForeground(50_000);

    expect(getSyncCount()).toBe(1);
  });

  it('does not read the store while offline', async () => {
    const { device } = await launchWithConnection();
    await disconnectNetwork(device);

    await returnToForeground(60_000);

    expect(device.healthStore.readSamples).toHaveBeenCalledTimes(1);
  });

  it('syncs when the network comes back', async () => {
    const { device, getSyncCount } = await launchWithConnection();
    await disconnectNetwork(device);
    await advanceTime(60_000);

    act(() => device.networkMonitor.setConnected(true));
    await advanceTime(1);

    expect(getSyncCount()).toBe(2);
  });

  it.each<Partial<Connection>>([{ status: 'disconnected' }, { provider: 'google_health' }])(
    'skips a connection with %j',
    async (fields) => {
      const { device } = await launchWithConnection(fields);

      expect(device.healthStore.readSamples).not.toHaveBeenCalled();
    },
  );
});
