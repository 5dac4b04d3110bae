import {
  COLLECTION_NAMES,
  EMPTY_APP_DATA,
  type AppData,
} from '../../domain/entities/appData';
import type { KeyValueStore } from '../../domain/services/keyValueStore';
import { EMPTY_CHUNK_VALUE, updateChunks } from './chunks';
import { CURRENT_FORMAT_VERSION } from './migrations';
import {
  MANIFEST_KEY,
  SETTINGS_KEY,
  parseStore,
  type ChunksByCollection,
  type Manifest,
  type StoreEntries,
} from './parseStore';

/** Each write is one transaction. The caller must not overlap calls. */
export interface Repository {
  /** Rejects if the stored data is unreadable. */
  loadData(): Promise<AppData>;
  /** Writes the keys in which `data` differs from the stored data. Rejects unless that data was readable. */
  saveChanges(data: AppData): Promise<void>;
  /** Overwrites every key, also when the stored data is unreadable. */
  replaceData(data: AppData): Promise<void>;
  readRawEntries(): Promise<StoreEntries>;
}

/** What the key-value store holds; `data` is undefined before the first write. */
interface Snapshot {
  data?: AppData;
  chunksByCollection: ChunksByCollection;
}

const EMPTY_SNAPSHOT: Snapshot = { chunksByCollection: {} };

function createManifest(chunksByCollection: ChunksByCollection): Manifest {
  const chunkKeys = Object.entries(chunksByCollection).map(([name, chunks]) => [
    name,
    chunks.map(chunk => chunk.key),
  ]);
  return {
    formatVersion: CURRENT_FORMAT_VERSION,
    chunkKeys: Object.fromEntries(chunkKeys),
  };
}

function prepareWrite(
  previous: Snapshot,
  data: AppData,
): { next: Snapshot; entries: Record<string, string> } {
  const entries: Record<string, string> = {};
  const chunksByCollection = { ...previous.chunksByCollection };
  for (const name of COLLECTION_NAMES) {
    if (data[name] !== previous.data?.[name]) {
      const update = updateChunks(
        name,
        chunksByCollection[name] ?? [],
        data[name],
      );
      chunksByCollection[name] = update.chunks;
      Object.assign(entries, update.entries);
    }
  }
  if (data.settings !== previous.data?.settings) {
    entries[SETTINGS_KEY] = JSON.stringify(data.settings);
  }
  entries[MANIFEST_KEY] = JSON.stringify(createManifest(chunksByCollection));
  return { next: { data, chunksByCollection }, entries };
}

export function createRepository(keyValueStore: KeyValueStore): Repository {
  let snapshot: Snapshot | undefined;

  async function readRawEntries(): Promise<StoreEntries> {
    return keyValueStore.getMany(await keyValueStore.getAllKeys());
  }

  async function saveChanges(data: AppData): Promise<void> {
    if (!snapshot) {
      throw new Error(
        'saveChanges requires a successful loadData or replaceData',
      );
    }
    const { next, entries } = prepareWrite(snapshot, data);
    await keyValueStore.setMany(entries);
    snapshot = next;
  }

  async function replaceData(data: AppData): Promise<void> {
    // A removal cannot share a transaction with a write, so existing keys are emptied instead.
    const existingKeys = await keyValueStore.getAllKeys();
    const emptyEntries = Object.fromEntries(
      existingKeys.map(key => [key, EMPTY_CHUNK_VALUE]),
    );
    const { next, entries } = prepareWrite(EMPTY_SNAPSHOT, data);
    await keyValueStore.setMany({ ...emptyEntries, ...entries });
    snapshot = next;
  }

  async function loadData(): Promise<AppData> {
    const entries = await readRawEntries();
    if (Object.keys(entries).length === 0) {
      snapshot = EMPTY_SNAPSHOT;
      return EMPTY_APP_DATA;
    }
    const { formatVersion, data, chunksByCollection } = parseStore(entries);
    if (formatVersion < CURRENT_FORMAT_VERSION) {
      await replaceData(data);
    } else {
      snapshot = { data, chunksByCollection };
    }
    return data;
  }

  return { loadData, saveChanges, replaceData, readRawEntries };
}
