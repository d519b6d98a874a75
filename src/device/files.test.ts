import { Platform } from 'react-native';

import { allocateTemporaryFile, nativeFiles } from './files';

const mockDeletedPaths: string[] = [];

jest.mock('expo-sharing', () => ({}));
jest.mock('expo-file-system', () => {
  const createEntry = jest.fn((...segments) => {
    const uri = segments.map((segment) => segment.uri ?? segment).join('/');
    return { uri, exists: true, create: jest.fn(), delete: () => mockDeletedPaths.push(uri) };
  });
  return { Paths: { cache: 'cache' }, Directory: createEntry, File: createEntry };
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  mockDeletedPaths.length = 0;
});

it('keeps a shared file for the receiving app on Android only', async () => {
  await nativeFiles.deleteSharedFile('export.zip');

  expect(mockDeletedPaths).toEqual(Platform.OS === 'android' ? [] : ['export.zip']);
});

it('deletes a shared file within ten minutes', async () => {
  await nativeFiles.deleteSharedFile('export.zip');

  jest.advanceTimersByTime(10 * 60_000);

  expect(mockDeletedPaths).toEqual(['export.zip']);
});

it('gives two files of the same name different locations', () => {
  expect(allocateTemporaryFile('export.zip').uri).not.toBe(allocateTemporaryFile('export.zip').uri);
});

it.each(['temporary', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'uploads'])(
  'counts the %s directory as temporary',
  async (name) => {
    await nativeFiles.deleteAllTemporaryFiles();

    expect(mockDeletedPaths).toContain(`cache/${name}`);
  },
);
