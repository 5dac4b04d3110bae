import { Linking, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { createEventQueue } from '../../domain/common/eventQueue';
import type {
  IncomingFile,
  IncomingFiles,
} from '../../domain/services/documents';
import { consoleLogger } from '../consoleLogger';
import { fileStore } from '../fileStore';
import { convertUriToPath } from '../fileUris';
import { createCachePath } from './createCachePath';

async function copyToCache(url: string): Promise<string> {
  const path = await createCachePath(fileStore);
  // iOS passes a copy in the app's Inbox directory. Android passes the sender's original.
  if (Platform.OS === 'ios') {
    await fileStore.moveFile(convertUriToPath(url), path);
  } else {
    await fileStore.copyFile(convertUriToPath(url), path);
  }
  return path;
}

export function createIncomingFiles(): IncomingFiles {
  const files = createEventQueue<IncomingFile>();

  function handleUrl(url?: string | null): void {
    if (url) {
      files.emitEvent({ copyToCache: () => copyToCache(url) });
    }
  }

  Linking.addEventListener('url', event => handleUrl(event.url));

  return {
    subscribeToFiles(listener) {
      // The initial URL belongs to the Android activity, and one process can outlive several.
      Linking.getInitialURL().then(handleUrl).catch(consoleLogger.logError);
      return files.subscribe(listener);
    },

    deleteUnreadFiles: () =>
      fileStore.deletePath(`${RNFS.DocumentDirectoryPath}/Inbox`),
  };
}
