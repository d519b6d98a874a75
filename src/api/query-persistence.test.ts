import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryKey } from '@tanstack/react-query';

import type { FakeDevice } from '@test/fake-device';
import { createTestEnvironment } from '@test/render-app';
import { listStoredEntries } from '@test/stored-data';

import { createResponseError } from './api-error';
import { invalidateHealthData } from './invalidation';
import { queryClient } from './query-client';
import { queryKeys } from './query-keys';
import { startQueryPersistence, stopQueryPersistence } from './query-persistence';

const ANDROID_ITEM_LIMIT_BYTES = 2_000_000;

let device: FakeDevice;

async function storeQuery(queryKey: QueryKey, data: unknown) {
  queryClient.setQueryData(queryKey, data);
  await jest.runAllTimersAsync();
}

async function restartPersistence() {
  await jest.runAllTimersAsync();
  stopQueryPersistence();
  queryClient.clear();
  await startQueryPersistence(device);
}

async function listItemValues() {
  const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return items.map(([, value]) => value ?? '');
}

beforeEach(async () => {
  ({ device } = await createTestEnvironment());
  await startQueryPersistence(device);
});

it.each([[queryKeys.reports], [queryKeys.report('first')]])('restores %j', async (queryKey) => {
  await storeQuery(queryKey, { title: '体检 5 µmol/L' });

  await restartPersistence();

  expect(queryClient.getQueryData(queryKey)).toEqual({ title: '体检 5 µmol/L' });
});

it('marks restored data for a refetch', async () => {
  await storeQuery(queryKeys.reports, []);

  await restartPersistence();

  expect(queryClient.getQueryState(queryKeys.reports)?.isInvalidated).toBe(true);
});

it('stores no value or biomarker code in the clear', async () => {
  await storeQuery(queryKeys.trends, [{ biomarkerCode: 'hiv_screen' }]);
  await storeQuery(queryKeys.trend('hiv_screen'), { displayValue: 'Non-reactive' });

  const decodedItems = (await listItemValues()).map((value) => Buffer.from(value, 'base64'));
  const storedText = [...(await listStoredEntries(device)), ...decodedItems].join();

  expect(decodedItems).toHaveLength(2);
  expect(storedText).not.toMatch(/hiv_screen|Non-reactive/);
});

it('keeps a list that exceeds the AsyncStorage item limit', async () => {
  await storeQuery(queryKeys.trends, 'x'.repeat(ANDROID_ITEM_LIMIT_BYTES));

  await restartPersistence();

  expect((await listItemValues()).join().length).toBeLessThan(ANDROID_ITEM_LIMIT_BYTES);
  expect(queryClient.getQueryData(queryKeys.trends)).toHaveLength(ANDROID_ITEM_LIMIT_BYTES);
});

it('drops only the entry that is damaged', async () => {
  await storeQuery(queryKeys.reports, ['intact']);
  await storeQuery(queryKeys.sparks, ['damaged']);
  device.files.cacheFiles.forEach((content) => content.fill(0, 20, 30));

  await restartPersistence();

  expect(queryClient.getQueriesData({})).toEqual([[queryKeys.reports, ['intact']]]);
});

it('carries on after a failed write', async () => {
  jest.spyOn(device.files, 'writeCacheFile').mockRejectedValueOnce(new Error('disk full'));
  await storeQuery(queryKeys.sparks, ['first']);
  await storeQuery(queryKeys.sparks, ['second']);

  await restartPersistence();

  expect(queryClient.getQueryData(queryKeys.sparks)).toEqual(['second']);
});

it('leaves out a query that is marked as not persisted', async () => {
  const meta = { isPersisted: false };
  await queryClient.fetchQuery({ queryKey: queryKeys.account, queryFn: () => 'member', meta });

  await restartPersistence();

  expect(queryClient.getQueryData(queryKeys.account)).toBeUndefined();
});

it('erases a record that the server no longer has', async () => {
  const queryKey = queryKeys.trend('ldl');
  await storeQuery(queryKey, { value: 125 });

  const queryFn = () => Promise.reject(createResponseError(404, ''));
  await queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0 });
  await restartPersistence();

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

describe('after a report changes', () => {
  const queryKey = queryKeys.trend('ldl');

  it('stores the corrected value of a query that is not on screen', async () => {
    const reading = { reportId: 'changed-report', value: 1250 };
    await queryClient.fetchQuery({ queryKey, queryFn: () => ({ ...reading }) });

    reading.value = 125;
    await invalidateHealthData('changed-report');
    await restartPersistence();

    expect(queryClient.getQueryData(queryKey)).toMatchObject({ value: 125 });
  });

  it('erases a restored query that cites it and keeps the others', async () => {
    await storeQuery(queryKey, { reportId: 'changed-report' });
    await storeQuery(queryKeys.family, []);
    await restartPersistence();

    await invalidateHealthData('changed-report');
    await restartPersistence();

    expect(queryClient.getQueriesData({})).toEqual([[queryKeys.family, []]]);
  });
});
