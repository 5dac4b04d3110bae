import { createEventQueue } from '../../src/domain/common/eventQueue';
import { createCachePath } from '../../src/infrastructure/documents/createCachePath';

/** Each `content` is a string or a `Uint8Array`. */
export function createFakeDocumentServices(fileStore) {
  const queuedContents = [];
  const savedDocuments = [];
  const openedFiles = createEventQueue();

  async function writeToCache(content) {
    const path = await createCachePath(fileStore);
    fileStore.writeBytes(
      path,
      typeof content === 'string' ? new TextEncoder().encode(content) : content,
    );
    return path;
  }

  return {
    documentPicker: {
      /** Sets the file of the next pick. A pick without one is cancelled. */
      queueDocument: content => queuedContents.push(content),
      savedDocuments,
      pickDocument: jest.fn(async () =>
        queuedContents.length > 0
          ? writeToCache(queuedContents.shift())
          : undefined,
      ),
      saveDocument: jest.fn(async (path, mimeType) => {
        savedDocuments.push({
          fileName: path.split('/').at(-1),
          mimeType,
          bytes: fileStore.readBytes(path),
        });
        return true;
      }),
    },
    incomingFiles: {
      openFile: content =>
        openedFiles.emitEvent({ copyToCache: () => writeToCache(content) }),
      subscribeToFiles: openedFiles.subscribe,
      deleteUnreadFiles: jest.fn().mockResolvedValue(undefined),
    },
  };
}
