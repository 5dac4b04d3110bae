import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { fileStore } from '../fileStore';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
  isErrorWithCode: error => 'code' in error,
  types: { allFiles: '*/*' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('../fileStore', () => ({
  fileStore: require('../../../test/fakes/fakeFileStore').createFakeFileStore(),
}));

const SOURCE_URI = 'content://downloads/7';

beforeEach(() => {
  fileStore.files.clear();
  pick.mockResolvedValue([{ uri: SOURCE_URI, size: 2 }]);
});

describe('pickDocument', () => {
  test('moves the library’s copy into the cache directory', async () => {
    fileStore.files.set('/My Caches/1/document', Buffer.from('{}'));
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///My%20Caches/1/document' },
    ]);

    const path = await documentPicker.pickDocument();

    expect(path).toMatch(/^\/app\/cache\//);
    expect([...fileStore.files.keys()]).toEqual([path]);
  });

  test('copies an empty file without keepLocalCopy', async () => {
    fileStore.files.set(SOURCE_URI, Buffer.from(''));
    pick.mockResolvedValue([{ uri: SOURCE_URI, size: 0 }]);

    const path = await documentPicker.pickDocument();

    expect(await fileStore.readText(path)).toBe('');
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'resolves with undefined on %s',
    async code => {
      pick.mockRejectedValue({ code });

      expect(await documentPicker.pickDocument()).toBeUndefined();
    },
  );

  test('rejects if the copy has an error status', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(documentPicker.pickDocument()).rejects.toThrow('ENOSPC');
  });
});

describe('saveDocument', () => {
  function saveArchive() {
    return documentPicker.saveDocument(
      '/My Caches/backup.zip',
      'application/zip',
    );
  }

  test('saves a copy under the name of the file', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    expect(await saveArchive()).toBe(true);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///My%20Caches/backup.zip'],
      fileName: 'backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  test('resolves with false if the user cancels', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await saveArchive()).toBe(false);
  });

  test('rejects if the result has an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);

    await expect(saveArchive()).rejects.toThrow('No output stream');
  });
});
