import {
  ArchiveError,
  type ArchiveProblem,
  type DataSection,
} from '../../data/archive/archiveError';
import {
  MAX_DATA_BYTE_COUNT,
  MAX_ENTRY_COUNT,
} from '../../data/archive/archiveLimits';
import { formatFileSize } from './backupMessages';
import { formatCount } from './textFormats';

const ENTRY_LIMIT = formatCount(MAX_ENTRY_COUNT, 'file');
const DATA_LIMIT = formatFileSize(MAX_DATA_BYTE_COUNT);

const PROBLEM_MESSAGES: Record<ArchiveProblem, string> = {
  notZip: 'It isn’t a zip file, or it wasn’t fully downloaded.',
  notBackup: 'This zip file doesn’t contain a Stipple backup.',
  severalBackups:
    'This zip file contains more than one backup. Zip just the one you want.',
  encrypted:
    'This zip file has a password. Unzip it, then zip it again without one.',
  newerFormat:
    'It was made by a newer version of Stipple. Update the app, then try again.',
  unsafeName: 'A file name in it contains a path, which isn’t safe to open.',
  invalidData: 'The data in it is damaged.',
  tooManyEntries: `A backup can hold at most ${ENTRY_LIMIT}, and each image takes two.`,
  dataTooLarge: `A backup can hold at most ${DATA_LIMIT} of text.`,
  diskFull:
    'This phone doesn’t have enough free space. Free some up, then try again.',
  extractionFailed:
    'It couldn’t be unpacked. The file is damaged, or this phone is full.',
};

const SECTION_NAMES: Record<DataSection, string> = {
  settings: 'settings',
  clients: 'clients',
  appointments: 'sessions',
  ideas: 'ideas',
  referenceImages: 'reference images',
  pieces: 'tattoos',
  photos: 'photos',
  plans: 'aftercare plans',
  stepLogs: 'aftercare steps',
};

/** Names the cause of a failed export or restore. */
export function formatArchiveError(error: unknown): string {
  if (!(error instanceof ArchiveError)) {
    return 'Check that your phone has free space, then try again.';
  }
  return error.section
    ? `Its record of your ${SECTION_NAMES[error.section]} is damaged.`
    : PROBLEM_MESSAGES[error.problem];
}
