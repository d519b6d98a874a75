import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FakeDevice } from './fake-device';

/** Returns the name and content of every item and file that the app has stored for the member. */
export async function listStoredEntries({ files, secureStore }: FakeDevice) {
  const itemKeys = (await AsyncStorage.getAllKeys()).filter((key) => key !== 'appearance');
  const fileEntries = [...files.cacheFiles, ...files.temporaryFiles].map(([path, content]) => [
    path,
    Buffer.from(content).toString('latin1'),
  ]);
  return [...(await AsyncStorage.multiGet(itemKeys)), ...fileEntries, ...secureStore.items];
}
