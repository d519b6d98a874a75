import type { Connection } from '@/api/schema';
import { startSession } from '@/auth/session';
import { createSession } from '@test/api/account';
import { buildConnection, buildSyncedConnection } from '@test/api/wearables';
import { buildHealthSamples } from '@test/fake-health-store';
import { createTestEnvironment } from '@test/render-app';

import { syncConnection } from './sync-connection';

const now = new Date('2026-03-31T15:20');
const steps = [{ date: '2026-03-30', value: 8200 }];

async function createSyncEnvironment(connection: Connection) {
  const { server, device } = await createTestEnvironment({ now, connections: [{ ...connection }] });
  await startSession(device, createSession(server));
  const { healthStore } = device;
  healthStore.samples = { steps };
  const getStatus = () => server.state.connections[0]?.status;
  return {
    server,
    device,
    healthStore,
    getStatus,
    runSync: () => syncConnection(healthStore, connection),
  };
}

describe('syncConnection', () => {
  it.each([
    ['90 days on the first sync', buildConnection(), '2025-12-31T00:00'],
    [
      '90 days until a sync has found data',
      buildSyncedConnection({ availableMetrics: [] }),
      '2025-12-31T00:00',
    ],
    ['30 days on later syncs', buildSyncedConnection(), '2026-03-01T00:00'],
  ])('reads %s', async (_name, connection, expectedStartTime) => {
    const { healthStore, runSync } = await createSyncEnvironment(connection);

    await runSync();

    expect(healthStore.readSamples.mock.lastCall?.[0].startTime).toEqual(
      new Date(expectedStartTime),
    );
  });

  it('expires the connection without reading when access is lost', async () => {
    const { healthStore, runSync, getStatus } =
      await createSyncEnvironment(buildSyncedConnection());
    healthStore.hasAccess.mockResolvedValue(false);

    await runSync();

    expect(getStatus()).toBe('expired');
    expect(healthStore.readSamples).not.toHaveBeenCalled();
  });

  it.each([
    [false, 'expired'],
    [true, 'connected'],
  ])(
    'treats data that stops as lost access only if the store hides refusals (reportsDeniedAccess: %s)',
    async (reportsDeniedAccess, expectedStatus) => {
      const { healthStore, runSync, getStatus } =
        await createSyncEnvironment(buildSyncedConnection());
      Object.assign(healthStore, { reportsDeniedAccess, samples: {} });

      await runSync();

      expect(getStatus()).toBe(expectedStatus);
    },
  );

  it('records a failed read as an error', async () => {
    const { healthStore, runSync, getStatus } =
      await createSyncEnvironment(buildSyncedConnection());
    healthStore.readSamples.mockRejectedValue(new Error('store is locked'));

    await runSync();

    expect(getStatus()).toBe('error');
  });

  it('restores an expired connection once it can be read', async () => {
    const { runSync, getStatus } = await createSyncEnvironment(
      buildSyncedConnection({ status: 'expired' }),
    );

    await runSync();

    expect(getStatus()).toBe('connected');
  });

  it('uploads nothing when the session changes during the read', async () => {
    const { server, device, healthStore, runSync } = await createSyncEnvironment(buildConnection());
    healthStore.readSamples.mockImplementation(async () => {
      await startSession(device, createSession(server));
      return buildHealthSamples({ steps });
    });

    await expect(runSync()).rejects.toMatchObject({ code: 'cancelled' });
    expect(server.listRequests('POST /metrics')).toEqual([]);
  });
});
