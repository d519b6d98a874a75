import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeSecureStore } from './secure-store';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

it('returns an item that this installation stored', async () => {
  await nativeSecureStore.setItem('session', 'token');

  expect(await nativeSecureStore.getItem('session')).toBe('token');
});

it('discards an item that outlived an uninstall', async () => {
  await nativeSecureStore.setItem('session', 'token');

  await AsyncStorage.clear();

  expect(await nativeSecureStore.getItem('session')).toBeNull();
});
