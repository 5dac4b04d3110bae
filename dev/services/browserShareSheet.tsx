import type { FileStore } from '../../src/domain/services/fileStore';
import type { ShareSheet } from '../../src/domain/services/sharing';
import { showSystemPanel } from './systemPanel';

export interface RecordedShareRequest {
  message?: string;
  fileNames: string[];
}

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function createBrowserShareSheet(
  fileStore: FileStore,
  shareRequests: RecordedShareRequest[],
): ShareSheet {
  return {
    async openShareSheet({ message, filePaths = [] }) {
      shareRequests.push({ message, fileNames: filePaths.map(getFileName) });
      const content = (
        <>
          {message}
          {filePaths.map(path => (
            <a
              key={path}
              href={fileStore.getDisplayUri(path)}
              download={getFileName(path)}
            >
              {getFileName(path)}
            </a>
          ))}
        </>
      );
      showSystemPanel({ title: 'Share sheet', content });
    },
  };
}
