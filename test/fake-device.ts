import type { Device } from '@/device/device';
import type { PickedFile, PickResult } from '@/device/pickers';

import type { InMemoryApi } from './api/in-memory-api';
import { fakeCipher } from './fake-cipher';
import { FakeDatePicker } from './fake-date-picker';
import { buildPickedFile, createFakeFileTransfer, FakeFiles } from './fake-files';
import { createFakeHealthStore } from './fake-health-store';

const PHOTO = { name: 'photo.jpg', mimeType: 'image/jpeg' };

function createFakeSecureStore() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

function createFakeNetworkMonitor(server: InMemoryApi) {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isCurrentlyConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isCurrentlyConnected);
      return () => void listeners.delete(listener);
    },
    setConnected(isConnected: boolean) {
      isCurrentlyConnected = isConnected;
      server.isReachable = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}

function createFakeIdentity(idToken: string) {
  return {
    isAvailable: jest.fn(async () => true),
    requestIdToken: jest.fn(async (_nonceDigest: string): Promise<string | null> => idToken),
  };
}

function createFakePicker(file: Partial<PickedFile> = {}) {
  return jest.fn(async (): Promise<PickResult> => ({
    status: 'picked',
    files: [buildPickedFile(file)],
  }));
}

/** Every adapter succeeds. A test changes that through the Jest mock of the method. */
export function createFakeDevice(server: InMemoryApi) {
  const files = new FakeFiles();
  return {
    biometrics: { isEnrolled: jest.fn(async () => true), authenticate: jest.fn(async () => true) },
    cipher: fakeCipher,
    DatePicker: FakeDatePicker,
    files,
    fileTransfer: createFakeFileTransfer(server, files),
    healthStore: createFakeHealthStore(),
    identityProviders: {
      apple: createFakeIdentity('apple-id-token'),
      google: createFakeIdentity('google-id-token'),
    },
    networkMonitor: createFakeNetworkMonitor(server),
    pickers: {
      pickDocument: createFakePicker(),
      pickPhotos: createFakePicker(PHOTO),
      takePhoto: createFakePicker(PHOTO),
    },
    screenPrivacy: {
      hideAppPreview: jest.fn(),
      showAppPreview: jest.fn(),
      closeBrowser: jest.fn(),
    },
    secureStore: createFakeSecureStore(),
  } satisfies Device;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
