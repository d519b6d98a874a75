import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import { fromByteArray, toByteArray } from 'base64-js';

import type { EncryptedCache } from './encrypted-cache';
import { queryKeys } from './query-keys';

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

// Increase when a change to the API makes stored responses unsafe to render.
const FORMAT_VERSION = 1;
const ITEM_PREFIX = 'queries/';

// Each query has one AsyncStorage item. Android allows 2 MB for an item and 6 MB in total, so only
// the Locker and Trends lists are stored inline. Any other item points to an encrypted file.
const INLINE_QUERY_HASHES = [hashKey(queryKeys.reports), hashKey(queryKeys.trends)];
const MAX_INLINE_BYTES = 1_000_000;
const FILE_POINTER = 'file';

async function getItemKey(cache: EncryptedCache, queryKey: QueryKey): Promise<string> {
  return `${ITEM_PREFIX}${await cache.hashName(hashKey(queryKey))}`;
}

function getFilePath(itemKey: string): string {
  return `${itemKey}/data`;
}

async function listItemKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ITEM_PREFIX));
}

async function deleteItem(cache: EncryptedCache, itemKey: string): Promise<void> {
  await AsyncStorage.removeItem(itemKey);
  await cache.deleteDirectory(itemKey);
}

async function readItem(cache: EncryptedCache, itemKey: string): Promise<StoredQuery | null> {
  const value = (await AsyncStorage.getItem(itemKey)) ?? FILE_POINTER;
  const plaintext =
    value === FILE_POINTER
      ? await cache.readFile(getFilePath(itemKey))
      : await cache.decrypt(toByteArray(value));
  if (!plaintext) return null;
  const { version, query } = JSON.parse(new TextDecoder().decode(plaintext));
  return version === FORMAT_VERSION ? query : null;
}

/** Returns every readable query and deletes the rest. */
export async function readStoredQueries(cache: EncryptedCache): Promise<StoredQuery[]> {
  const queries = await Promise.all(
    (await listItemKeys()).map(async (itemKey) => {
      const query = await readItem(cache, itemKey).catch(() => null);
      if (!query) await deleteItem(cache, itemKey);
      return query;
    }),
  );
  return queries.filter((query) => query !== null);
}

export async function writeStoredQuery(cache: EncryptedCache, query: StoredQuery): Promise<void> {
  const itemKey = await getItemKey(cache, query.queryKey);
  const plaintext = new TextEncoder().encode(JSON.stringify({ version: FORMAT_VERSION, query }));
  const isInline =
    INLINE_QUERY_HASHES.includes(hashKey(query.queryKey)) && plaintext.length <= MAX_INLINE_BYTES;

  if (isInline) {
    await AsyncStorage.setItem(itemKey, fromByteArray(await cache.encrypt(plaintext)));
    await cache.deleteDirectory(itemKey);
  } else {
    await cache.writeFile(getFilePath(itemKey), plaintext);
    await AsyncStorage.setItem(itemKey, FILE_POINTER);
  }
}

export async function deleteStoredQuery(cache: EncryptedCache, queryKey: QueryKey): Promise<void> {
  await deleteItem(cache, await getItemKey(cache, queryKey));
}

/** Deletes the AsyncStorage items. `eraseEncryptedCache` deletes the files that they point to. */
export async function eraseStoredQueries(): Promise<void> {
  await Promise.all((await listItemKeys()).map((itemKey) => AsyncStorage.removeItem(itemKey)));
}
