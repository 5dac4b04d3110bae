/** Settings and collections by name, in the shape of any format version. */
export type VersionedData = Record<string, unknown>;

/** The migration at index N converts format version N + 1 to N + 2. The store and archives both use them. */
const MIGRATIONS: ((data: VersionedData) => VersionedData)[] = [];

export const CURRENT_FORMAT_VERSION = MIGRATIONS.length + 1;

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(
      `Unsupported formatVersion ${formatVersion}; expected at most ${CURRENT_FORMAT_VERSION}`,
    );
  }
}

export function migrateData(
  data: VersionedData,
  formatVersion: number,
): VersionedData {
  if (!Number.isInteger(formatVersion) || formatVersion < 1) {
    throw new Error(
      `Invalid formatVersion ${formatVersion}; expected a positive integer`,
    );
  }
  if (formatVersion > CURRENT_FORMAT_VERSION) {
    throw new NewerFormatError(formatVersion);
  }
  return MIGRATIONS.slice(formatVersion - 1).reduce(
    (result, migrate) => migrate(result),
    data,
  );
}
