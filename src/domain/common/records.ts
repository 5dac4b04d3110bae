import { memoizeByReference } from './memoizeByReference';

export interface Identified {
  id: string;
}

const getIdIndex = memoizeByReference((records: readonly Identified[]) => {
  const indexById = new Map<string, number>();
  records.forEach((record, index) => indexById.set(record.id, index));
  return indexById;
});

/** Takes constant time after the first lookup in `records`. */
export function findById<T extends Identified>(
  records: readonly T[],
  id: string | undefined,
): T | undefined {
  const index = id === undefined ? undefined : getIdIndex(records).get(id);
  return index === undefined ? undefined : records[index];
}

export function getById<T extends Identified>(
  records: readonly T[],
  id: string,
): T {
  const record = findById(records, id);
  if (!record) {
    throw new Error(`No record has id ${id}`);
  }
  return record;
}

/** Replaces the record that has `record.id`, or appends `record`. */
export function upsertRecord<T extends Identified>(
  records: readonly T[],
  record: T,
): readonly T[] {
  const result = records.slice();
  result[getIdIndex(records).get(record.id) ?? records.length] = record;
  return result;
}

/** Returns `records` itself when nothing matches, so that the collection is not written again. */
export function removeRecords<T>(
  records: readonly T[],
  isMatch: (record: T) => boolean,
): readonly T[] {
  return records.some(isMatch)
    ? records.filter(record => !isMatch(record))
    : records;
}

/** Returns `records` itself when nothing matches, so that the collection is not written again. */
export function updateRecords<T>(
  records: readonly T[],
  isMatch: (record: T) => boolean,
  changes: Partial<T>,
): readonly T[] {
  return records.some(isMatch)
    ? records.map(record =>
        isMatch(record) ? { ...record, ...changes } : record,
      )
    : records;
}

/** Creates a cached lookup of the records for which `getKey` returns a given key. */
export function createGroupLookup<T>(
  getKey: (record: T) => string | undefined,
): (records: readonly T[], key: string) => readonly T[] {
  const emptyGroup: readonly T[] = [];
  const getGroups = memoizeByReference((records: readonly T[]) => {
    const groups = new Map<string, T[]>();
    records.forEach(record => {
      const key = getKey(record);
      if (key === undefined) {
        return;
      }
      const group = groups.get(key);
      if (group) {
        group.push(record);
      } else {
        groups.set(key, [record]);
      }
    });
    return groups;
  });
  return (records, key) => getGroups(records).get(key) ?? emptyGroup;
}

/** Returns the fields of `next` whose values differ from those of `previous`. */
export function getChangedFields<T extends object>(
  previous: T,
  next: T,
): Partial<T> {
  return Object.fromEntries(
    Object.entries(next).filter(
      ([name, value]) => value !== previous[name as keyof T],
    ),
  ) as Partial<T>;
}
