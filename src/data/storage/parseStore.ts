import { COLLECTION_NAMES, type AppData } from '../../domain/entities/appData';
import { DEFAULT_SETTINGS } from '../../domain/entities/settings';
import type { Chunk } from './chunks';
import { migrateData, type VersionedData } from './migrations';

export const MANIFEST_KEY = 'manifest';
export const SETTINGS_KEY = 'settings';

export type StoreEntries = Record<string, string | null>;
export type ChunksByCollection = Record<string, Chunk[]>;

export interface Manifest {
  formatVersion: number;
  /** The keys of each collection, in record order. */
  chunkKeys: Record<string, string[]>;
}

interface ParsedStore {
  formatVersion: number;
  data: AppData;
  chunksByCollection: ChunksByCollection;
}

function getValue(entries: StoreEntries, key: string): string {
  const value = entries[key];
  if (!value) {
    throw new Error(`Storage key ${key} has no value`);
  }
  return value;
}

function parseChunk(entries: StoreEntries, key: string): Chunk {
  const records: unknown = JSON.parse(getValue(entries, key));
  if (
    !Array.isArray(records) ||
    !records.every(record => typeof record?.id === 'string')
  ) {
    throw new Error(`Storage key ${key} is not an array of records`);
  }
  return { key, records };
}

/** Checks the shape only: validating every field with joi would take 30 times as long as parsing. */
function assertAppData(
  data: VersionedData,
): asserts data is VersionedData & AppData {
  const missingName = COLLECTION_NAMES.find(name => !Array.isArray(data[name]));
  if (missingName) {
    throw new Error(`Collection ${missingName} is missing from the manifest`);
  }
  const settings: Record<string, unknown> = Object(data.settings);
  for (const [field, defaultValue] of Object.entries(DEFAULT_SETTINGS)) {
    if (typeof settings[field] !== typeof defaultValue) {
      throw new Error(
        `settings.${field} is not of type ${typeof defaultValue}`,
      );
    }
  }
}

export function parseStore(entries: StoreEntries): ParsedStore {
  const { formatVersion, chunkKeys }: Manifest = JSON.parse(
    getValue(entries, MANIFEST_KEY),
  );
  const storedData: VersionedData = {
    settings: JSON.parse(getValue(entries, SETTINGS_KEY)),
  };
  const chunksByCollection: ChunksByCollection = {};
  for (const [name, keys] of Object.entries(chunkKeys)) {
    const chunks = keys.map(key => parseChunk(entries, key));
    chunksByCollection[name] = chunks;
    storedData[name] = chunks.flatMap(chunk => chunk.records);
  }

  const data = migrateData(storedData, formatVersion);
  assertAppData(data);
  return { formatVersion, data, chunksByCollection };
}
