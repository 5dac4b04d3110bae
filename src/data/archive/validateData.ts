import Joi from 'joi';
import {
  USER_COLLECTION_NAMES,
  type UserCollectionName,
} from '../../domain/backup/userRecords';
import {
  getSubtaskOptions,
  processItems,
  type TaskOptions,
} from '../../domain/common/longTasks';
import { findById, type Identified } from '../../domain/common/records';
import { EMPTY_APP_DATA, type AppData } from '../../domain/entities/appData';
import { TEMPLATES } from '../content/templates';
import { getReferencedFileNames } from '../files/imageFiles';
import type { VersionedData } from '../storage/migrations';
import { ArchiveError, type DataSection } from './archiveError';
import { RECORD_SCHEMAS, SETTINGS_SCHEMA } from './recordSchemas';

const VALIDATION_OPTIONS = { convert: false, stripUnknown: true };
const PATH_PATTERN = /[/\\]|^\.\.?$/;

/** Validation takes three times as long with `empty(null)` on every field. */
function removeNullFields(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).filter(([, field]) => field !== null),
  );
}

/** Returns `value` without unknown keys and null fields, or throws an `ArchiveError`. */
export function validateValue<Value>(
  value: unknown,
  schema: Joi.Schema<Value>,
  section?: DataSection,
): Value {
  const result = schema.validate(removeNullFields(value), VALIDATION_OPTIONS);
  if (result.error) {
    throw new ArchiveError('invalidData', result.error.message, section);
  }
  return result.value;
}

async function validateCollection(
  data: VersionedData,
  name: UserCollectionName,
  options: TaskOptions,
): Promise<Identified[]> {
  const values = validateValue<unknown[]>(
    data[name],
    Joi.array().required().label(name),
    name,
  );
  const recordsById = new Map<string, Identified>();
  await processItems(values, options, value => {
    const record = validateValue<Identified>(value, RECORD_SCHEMAS[name], name);
    if (recordsById.has(record.id)) {
      throw new ArchiveError('invalidData', `Duplicate id ${record.id}`, name);
    }
    recordsById.set(record.id, record);
  });
  return [...recordsById.values()];
}

function assertSafeImageNames(data: AppData): void {
  const path = getReferencedFileNames(data).find(name =>
    PATH_PATTERN.test(name),
  );
  if (path) {
    throw new ArchiveError('unsafeName', `Image name ${path} is a path`);
  }
}

/** A release can add a template without changing the format version. */
function assertKnownTemplates({ plans }: AppData): void {
  const plan = plans.find(({ templateId }) => !findById(TEMPLATES, templateId));
  if (plan) {
    throw new ArchiveError(
      'newerFormat',
      `Unknown templateId ${plan.templateId}`,
    );
  }
}

/** Checks every field of every record. The result has no reminders, because those are rebuilt. */
export async function validateData(
  versionedData: VersionedData,
  options: TaskOptions,
): Promise<AppData> {
  let data: AppData = {
    ...EMPTY_APP_DATA,
    settings: validateValue(
      versionedData.settings,
      SETTINGS_SCHEMA,
      'settings',
    ),
  };
  const collectionCount = USER_COLLECTION_NAMES.length;
  for (const [index, name] of USER_COLLECTION_NAMES.entries()) {
    const records = await validateCollection(
      versionedData,
      name,
      getSubtaskOptions(
        options,
        index / collectionCount,
        (index + 1) / collectionCount,
      ),
    );
    data = { ...data, [name]: records };
  }
  assertSafeImageNames(data);
  assertKnownTemplates(data);
  return data;
}
