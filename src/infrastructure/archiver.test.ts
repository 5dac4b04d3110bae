import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { archiver } from './archiver';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const { signal } = new AbortController();
const subscription = { remove: jest.fn() };

beforeEach(() => {
  subscribe.mockReturnValue(subscription);
});

test('zips a directory at the fastest compression level', async () => {
  await archiver.createArchive('/staging', '/backup.zip', { signal });

  expect(zip).toHaveBeenCalledWith('/staging', '/backup.zip', {
    compressionLevel: 1,
    signal,
  });
});

test('lists entries with their uncompressed size', async () => {
  listContents.mockResolvedValue([
    {
      path: 'data.json',
      size: 900,
      compressedSize: 200,
      isDirectory: false,
      isEncrypted: true,
    },
  ]);

  expect(await archiver.listEntries('/backup.zip')).toEqual([
    { path: 'data.json', byteCount: 900, isEncrypted: true },
  ]);
});

test('extracts only the given entry', async () => {
  await archiver.extractEntry('/backup.zip', 'images', '/staging', { signal });

  expect(unzip).toHaveBeenCalledWith('/backup.zip', '/staging', {
    entries: ['images'],
    signal,
  });
});

test('reports progress events that have no filePath', async () => {
  const onProgress = jest.fn();
  zip.mockImplementationOnce(async () =>
    subscribe.mock.lastCall[0]({ progress: 0.5, filePath: '' }),
  );

  await archiver.createArchive('/staging', '/backup.zip', { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('unsubscribes after a failure', async () => {
  unzip.mockRejectedValueOnce(new Error('ERR_CORRUPT_ARCHIVE'));

  await expect(
    archiver.extractEntry('/backup.zip', 'images', '/staging', {}),
  ).rejects.toThrow('ERR_CORRUPT_ARCHIVE');

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
