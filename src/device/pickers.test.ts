import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { nativePickers } from './pickers';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn(() => ({ move: jest.fn(), delete: jest.fn() })),
}));

function stubCamera(permission: { granted: boolean }, result?: object) {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue(permission);
  (launchCameraAsync as jest.Mock).mockResolvedValue(result);
}

it.each([
  { width: 4032, height: 3024, expectedWidth: 2400 },
  { width: 3024, height: 4032, expectedWidth: 1800 },
  { width: 1200, height: 1600, expectedWidth: 1200 },
])('saves a $width × $height photo $expectedWidth wide', async ({ expectedWidth, ...size }) => {
  stubCamera({ granted: true }, { assets: [{ uri: 'file:///photo.heic' }] });
  const image = { ...size, release: jest.fn(), saveAsync: async () => ({ uri: 'file:///a.jpg' }) };
  const resize = jest.fn().mockReturnThis();
  const context = { resize, release: jest.fn(), renderAsync: async () => image };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);

  await nativePickers.takePhoto();

  expect(resize).toHaveBeenCalledWith({ width: expectedWidth });
});

it('reports a refused camera permission', async () => {
  stubCamera({ granted: false });

  expect(await nativePickers.takePhoto()).toEqual({ status: 'denied' });
});

it('reports a cancelled photo', async () => {
  stubCamera({ granted: true }, { canceled: true });

  expect(await nativePickers.takePhoto()).toEqual({ status: 'cancelled' });
});
