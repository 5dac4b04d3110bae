import { ARCHIVE_MIME_TYPE } from '../../data/archive/archiveFormat';
import {
  openArchive,
  type OpenedArchive,
} from '../../data/archive/openArchive';
import { restoreArchive } from '../../data/archive/restoreArchive';
import {
  writeArchive,
  type WrittenArchive,
} from '../../data/archive/writeArchive';
import { markExported, type Backup } from '../../domain/backup/exportStatus';
import { deleteAllData } from '../../domain/backup/userRecords';
import type { TaskOptions } from '../../domain/common/longTasks';
import type { AppStore } from './appStore';
import { createImageActions } from './imageActions';

interface BackupActions {
  /** Writes an archive to the cache. It counts as an export only after `markExported`. */
  writeArchive(options?: TaskOptions): Promise<WrittenArchive>;
  /** Resolves with false if the user cancels. */
  saveArchive(archive: WrittenArchive): Promise<boolean>;
  shareArchive(archive: WrittenArchive): Promise<void>;
  markExported(backup: Backup): Promise<void>;
  openArchive(path: string, options?: TaskOptions): Promise<OpenedArchive>;
  /** Replaces all data. If it rejects, nothing has changed and it can be called again. */
  restoreArchive(archive: OpenedArchive, options?: TaskOptions): Promise<void>;
  /** Never rejects: the next launch clears the cache. */
  deleteCachedCopy(path: string): Promise<void>;
  /** Rejects if anything may remain, also after the records are deleted. It can be called again. */
  deleteAllData(): Promise<void>;
}

export function createBackupActions(store: AppStore): BackupActions {
  const { state, services, commitUpdate, replaceData } = store;
  const { clock, documentPicker, fileStore, logger, shareSheet } = services;
  const { deleteOrphanedFiles } = createImageActions(store);

  return {
    writeArchive: (options = {}) =>
      writeArchive(
        services,
        { data: state.getState().data, exportedAt: clock.getNow() },
        options,
      ),
    saveArchive: ({ path }) =>
      documentPicker.saveDocument(path, ARCHIVE_MIME_TYPE),
    shareArchive: ({ path }) =>
      shareSheet.openShareSheet({
        filePaths: [path],
        mimeType: ARCHIVE_MIME_TYPE,
      }),
    markExported: backup => commitUpdate(data => markExported(data, backup)),
    openArchive: (path, options = {}) => openArchive(services, path, options),
    restoreArchive: (archive, options = {}) =>
      restoreArchive(services, archive, replaceData, options),
    deleteCachedCopy: path => fileStore.deletePath(path).catch(logger.logError),

    async deleteAllData() {
      await replaceData(deleteAllData(state.getState().data));
      await Promise.all([
        deleteOrphanedFiles(),
        fileStore.clearCache(),
        services.incomingFiles.deleteUnreadFiles(),
        services.notificationCenter.clearDeliveredNotifications(),
      ]);
    },
  };
}
