import RNFS from 'react-native-fs';
import { fileStore } from './fileStore';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/app/Documents',
  CachesDirectoryPath: '/app/Caches',
  LibraryDirectoryPath: '/app/Library',
  TemporaryDirectoryPath: '/app/tmp',
  exists: jest.fn(),
  unlink: jest.fn(),
  mkdir: jest.fn(),
  readDir: jest.fn(),
}));

test('excludes the images and the database from backup', async () => {
  await fileStore.prepareDirectories();

  expect(RNFS.mkdir.mock.calls).toEqual([
    ['/app/Documents/images', { NSURLIsExcludedFromBackupKey: true }],
    [
      '/app/Library/Application Support',
      { NSURLIsExcludedFromBackupKey: true },
    ],
  ]);
});

test('does not unlink a missing path', async () => {
  RNFS.exists.mockResolvedValue(false);

  await fileStore.deletePath('/app/missing.jpg');

  expect(RNFS.unlink).not.toHaveBeenCalled();
});

test('clears its cache directory and temporary files, but no system directory', async () => {
  RNFS.exists.mockResolvedValue(true);
  RNFS.readDir.mockImplementation(async directory => [
    { path: `${directory}/picked.jpg`, isFile: () => true },
    { path: `${directory}/system`, isFile: () => false },
  ]);

  await fileStore.clearCache();

  expect(RNFS.unlink.mock.calls.flat()).toEqual([
    '/app/Caches/stipple',
    '/app/Caches/picked.jpg',
    '/app/tmp/picked.jpg',
  ]);
});
