import Joi from 'joi';
import type { Backup } from '../../domain/backup/exportStatus';
import { repairLinks } from '../../domain/backup/repairLinks';
import type { TaskOptions } from '../../domain/common/longTasks';
import type { Instant } from '../../domain/entities/time';
import {
  CURRENT_FORMAT_VERSION,
  migrateData,
  type VersionedData,
} from '../storage/migrations';
import { ArchiveError } from './archiveError';
import { ARCHIVE_TYPE } from './archiveFormat';
import { INSTANT } from './fieldSchemas';
import { validateData, validateValue } from './validateData';

const FORMAT_VERSION_SCHEMA = Joi.number().integer().min(1);

export function serializeBackup({ data, exportedAt }: Backup): string {
  return JSON.stringify({
    type: ARCHIVE_TYPE,
    formatVersion: CURRENT_FORMAT_VERSION,
    exportedAt,
    ...data,
  });
}

function parseJson(text: string): VersionedData {
  try {
    // `trim` also removes a byte order mark.
    return Object(JSON.parse(text.trim()));
  } catch (error) {
    throw new ArchiveError('invalidData', `Data file is not JSON: ${error}`);
  }
}

/** Returns the backup in the current format version, or rejects with an `ArchiveError`. */
export async function parseBackup(
  text: string,
  options: TaskOptions,
): Promise<Backup> {
  const { type, formatVersion, exportedAt, ...data } = parseJson(text);
  if (type !== ARCHIVE_TYPE) {
    throw new ArchiveError('notBackup', `type is not ${ARCHIVE_TYPE}`);
  }
  const version = validateValue<number>(
    formatVersion,
    FORMAT_VERSION_SCHEMA.required().label('formatVersion'),
  );
  if (version > CURRENT_FORMAT_VERSION) {
    throw new ArchiveError(
      'newerFormat',
      `formatVersion is ${version}; expected at most ${CURRENT_FORMAT_VERSION}`,
    );
  }
  return {
    exportedAt: validateValue<Instant>(
      exportedAt,
      INSTANT.required().label('exportedAt'),
    ),
    data: repairLinks(await validateData(migrateData(data, version), options)),
  };
}
