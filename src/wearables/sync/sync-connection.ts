import { ApiError } from '@/api/api-error';
import { api, unwrapResponse } from '@/api/client';
import { getCredentials } from '@/api/credentials';
import type { Connection, DailyMetric, Provider } from '@/api/schema';
import { readDailyMetrics } from '@/device/health-store/daily-metrics';
import type { HealthStore } from '@/device/health-store/health-store';
import { runSystemDialog } from '@/device/system-dialog';

const FIRST_SYNC_DAY_COUNT = 90;
const LATER_SYNC_DAY_COUNT = 30;

export type SyncOutcome = 'synced' | 'empty' | 'denied' | 'expired' | 'error';

type ReadResult = { items: DailyMetric[] } | { failure: 'expired' | 'error' };

async function readConnection(
  healthStore: HealthStore,
  connection: Connection,
): Promise<ReadResult> {
  const { provider, lastSyncAt, availableMetrics } = connection;
  const hasStoredData = availableMetrics.length > 0;
  // A first sync that found nothing, as before permission is granted, must not cost the history.
  const dayCount = lastSyncAt && hasStoredData ? LATER_SYNC_DAY_COUNT : FIRST_SYNC_DAY_COUNT;
  try {
    if (!(await healthStore.hasAccess())) return { failure: 'expired' };
    const items = await readDailyMetrics(healthStore, provider, dayCount);
    const isAccessLost = !healthStore.reportsDeniedAccess && hasStoredData && items.length === 0;
    return isAccessLost ? { failure: 'expired' } : { items };
  } catch {
    return { failure: 'error' };
  }
}

/** Uploads the connection's recent days, or records in its status why they could not be read. */
export async function syncConnection(
  healthStore: HealthStore,
  connection: Connection,
): Promise<SyncOutcome> {
  const { id, provider } = connection;
  const credentials = getCredentials();
  const result = await readConnection(healthStore, connection);
  // The samples must not reach the account of a member who signed in during the read.
  if (credentials !== getCredentials()) {
    throw new ApiError({
      code: 'cancelled',
      message: 'session ended during the health store read',
    });
  }

  const status = 'failure' in result ? result.failure : 'connected';
  if (status !== connection.status) {
    await api.PATCH('/connections/{id}', { params: { path: { id } }, body: { status } });
  }
  if ('failure' in result) return result.failure;
  await api.POST('/metrics', { body: { provider, items: result.items } });
  return result.items.length > 0 ? 'synced' : 'empty';
}

/** Asks for permission, then connects or reconnects `provider` and runs its first sync. */
export async function connectProvider(
  healthStore: HealthStore,
  provider: Provider,
): Promise<SyncOutcome> {
  await runSystemDialog(() => healthStore.requestAccess());
  if (!(await healthStore.hasAccess())) return 'denied';
  const connection = await unwrapResponse(api.POST('/connections', { body: { provider } }));
  return syncConnection(healthStore, connection);
}
