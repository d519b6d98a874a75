import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

// Keeps the session token and the cache key from being restored onto another phone.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// The iOS keychain outlives an uninstall and AsyncStorage does not, so an item without its marker
// belongs to an earlier installation.
function getMarkerKey(key: string): string {
  return `secureItems/${key}`;
}

export const nativeSecureStore: SecureStore = {
  async getItem(key) {
    if (await AsyncStorage.getItem(getMarkerKey(key))) return getItemAsync(key, OPTIONS);
    await deleteItemAsync(key, OPTIONS);
    return null;
  },

  async setItem(key, value) {
    await setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },

  removeItem: (key) => deleteItemAsync(key, OPTIONS),
};
