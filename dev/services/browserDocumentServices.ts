import type { AppServices } from '../../src/appServices';
import { createEventQueue } from '../../src/domain/common/eventQueue';
import type { IncomingFile } from '../../src/domain/services/documents';
import { createCachePath } from '../../src/infrastructure/documents/createCachePath';
import type { BrowserFileStore } from './browserFileStore';
import { chooseFiles } from './chooseFiles';

/** Saving downloads the file. Dropping a file on the page stands in for opening it from another app. */
export function createBrowserDocumentServices(
  fileStore: BrowserFileStore,
): Pick<AppServices, 'documentPicker' | 'incomingFiles'> {
  async function copyToCache(file: File): Promise<string> {
    const path = await createCachePath(fileStore);
    fileStore.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
    return path;
  }

  const droppedFiles = createEventQueue<IncomingFile>();
  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', event => {
    const file = event.dataTransfer?.files[0];
    if (file) {
      event.preventDefault();
      droppedFiles.emitEvent({ copyToCache: () => copyToCache(file) });
    }
  });

  return {
    documentPicker: {
      async pickDocument() {
        const [file] = await chooseFiles({ accept: '*/*', multiple: false });
        return file && copyToCache(file);
      },

      async saveDocument(path) {
        Object.assign(document.createElement('a'), {
          href: fileStore.getDisplayUri(path),
          download: path.slice(path.lastIndexOf('/') + 1),
        }).click();
        return true;
      },
    },
    incomingFiles: {
      subscribeToFiles: droppedFiles.subscribe,
      // A browser makes no copy of a dropped file.
      deleteUnreadFiles: () => Promise.resolve(),
    },
  };
}
