import type { ArchiveEntry } from '../../domain/services/archiver';
import { ArchiveError } from './archiveError';
import { DATA_FILE_NAME, IMAGE_DIRECTORY_NAME } from './archiveFormat';
import { assertDataSize, assertEntryCount } from './archiveLimits';

/** Matches an absolute path, or one with a `..` segment. */
const UNSAFE_PATH_PATTERN = /^[/\\]|(^|[/\\])\.\.([/\\]|$)/;

export interface ArchiveLayout {
  dataEntryPath: string;
  imageEntryPath: string;
  /** Paths relative to `imageEntryPath`. */
  imageNames: ReadonlySet<string>;
  /** Uncompressed size of the data file and the image directory. */
  byteCount: number;
}

/** The data file is below the root if the user has unzipped the archive and zipped its directory. */
function findDataEntry(entries: ArchiveEntry[]): ArchiveEntry {
  const [dataEntry, otherDataEntry] = entries.filter(({ path }) =>
    `/${path}`.endsWith(`/${DATA_FILE_NAME}`),
  );
  if (!dataEntry) {
    throw new ArchiveError('notBackup', `Archive has no ${DATA_FILE_NAME}`);
  }
  if (otherDataEntry) {
    throw new ArchiveError(
      'severalBackups',
      `Archive has both ${dataEntry.path} and ${otherDataEntry.path}`,
    );
  }
  return dataEntry;
}

function assertExtractable({ path, isEncrypted }: ArchiveEntry): void {
  if (UNSAFE_PATH_PATTERN.test(path)) {
    throw new ArchiveError('unsafeName', `Entry ${path} has an unsafe path`);
  }
  if (isEncrypted) {
    throw new ArchiveError('encrypted', `Entry ${path} is encrypted`);
  }
}

/** Locates the backup among `entries`. Other entries, such as those in `__MACOSX/`, are never extracted. */
export function getArchiveLayout(entries: ArchiveEntry[]): ArchiveLayout {
  assertEntryCount(entries.length);
  const dataEntry = findDataEntry(entries);
  assertDataSize(dataEntry.byteCount);
  entries.forEach(assertExtractable);

  const rootPrefix = dataEntry.path.slice(0, -DATA_FILE_NAME.length);
  const imageEntryPath = rootPrefix + IMAGE_DIRECTORY_NAME;
  const imagePrefix = `${imageEntryPath}/`;
  const imageEntries = entries.filter(({ path }) =>
    path.startsWith(imagePrefix),
  );
  return {
    dataEntryPath: dataEntry.path,
    imageEntryPath,
    imageNames: new Set(
      imageEntries.map(({ path }) => path.slice(imagePrefix.length)),
    ),
    byteCount: imageEntries.reduce(
      (total, entry) => total + entry.byteCount,
      dataEntry.byteCount,
    ),
  };
}
