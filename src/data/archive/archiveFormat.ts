import type { Backup } from '../../domain/backup/exportStatus';
import type { Archiver } from '../../domain/services/archiver';
import type { Logger } from '../../domain/services/device';
import type { FileStore } from '../../domain/services/fileStore';

export const ARCHIVE_TYPE = 'stipple-backup';
export const ARCHIVE_MIME_TYPE = 'application/zip';
export const DATA_FILE_NAME = 'data.json';
export const IMAGE_DIRECTORY_NAME = 'images';

/** A zip file in the cache that holds a backup. */
export interface BackupArchive extends Backup {
  path: string;
  byteCount: number;
  /** The number of images in `data` whose full-size file is not in the archive. */
  missingImageCount: number;
}

export interface BackupServices {
  archiver: Archiver;
  fileStore: FileStore;
  logger: Logger;
}
