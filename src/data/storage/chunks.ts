/** One storage value of a collection. */
export interface Chunk {
  key: string;
  records: readonly object[];
}

interface ChunkUpdate {
  chunks: Chunk[];
  /** The values to write. A key that is no longer used gets an empty array. */
  entries: Record<string, string>;
}

export const EMPTY_CHUNK_VALUE = '[]';

/** A UTF-16 code unit takes at most 3 bytes of UTF-8, so a value stays under 500 KB. */
const MAX_VALUE_LENGTH = 160_000;

function serializeRecords(
  records: readonly object[],
): { records: readonly object[]; value: string }[] {
  const value = JSON.stringify(records);
  if (value.length <= MAX_VALUE_LENGTH || records.length === 1) {
    return [{ records, value }];
  }
  // The parts start at most half full, so that later edits rarely split them again.
  const partCount = Math.ceil((2 * value.length) / MAX_VALUE_LENGTH);
  const partLength = Math.ceil(records.length / partCount);
  const parts = [];
  for (let index = 0; index < records.length; index += partLength) {
    parts.push(...serializeRecords(records.slice(index, index + partLength)));
  }
  return parts;
}

function isChunkAt(
  chunk: Chunk,
  records: readonly object[],
  startIndex: number,
): boolean {
  return chunk.records.every(
    (record, index) => record === records[startIndex + index],
  );
}

/** Finds the unchanged chunks at both ends. At least one chunk stays between them to receive added records. */
function findUnchangedChunks(
  chunks: Chunk[],
  records: readonly object[],
): {
  leadingChunks: Chunk[];
  changedRecords: readonly object[];
  trailingChunks: Chunk[];
} {
  const leadingChunks: Chunk[] = [];
  let startIndex = 0;
  for (const chunk of chunks.slice(0, -1)) {
    if (!isChunkAt(chunk, records, startIndex)) {
      break;
    }
    leadingChunks.push(chunk);
    startIndex += chunk.records.length;
  }

  const trailingChunks: Chunk[] = [];
  let endIndex = records.length;
  for (const chunk of chunks.slice(leadingChunks.length + 1).reverse()) {
    if (!isChunkAt(chunk, records, endIndex - chunk.records.length)) {
      break;
    }
    trailingChunks.unshift(chunk);
    endIndex -= chunk.records.length;
  }
  return {
    leadingChunks,
    changedRecords: records.slice(startIndex, endIndex),
    trailingChunks,
  };
}

function findUnusedKey(collectionName: string, usedKeys: Set<string>): string {
  let key = collectionName;
  for (let suffix = 1; usedKeys.has(key); suffix += 1) {
    key = `${collectionName}.${suffix}`;
  }
  return key;
}

/** Distributes `records` over chunks in order, and serialises only the range that differs from `previousChunks`. */
export function updateChunks(
  collectionName: string,
  previousChunks: Chunk[],
  records: readonly object[],
): ChunkUpdate {
  const { leadingChunks, changedRecords, trailingChunks } = findUnchangedChunks(
    previousChunks,
    records,
  );
  const usedKeys = new Set(
    [...leadingChunks, ...trailingChunks].map(chunk => chunk.key),
  );

  const entries: Record<string, string> = {};
  for (const { key } of previousChunks.filter(
    chunk => !usedKeys.has(chunk.key),
  )) {
    entries[key] = EMPTY_CHUNK_VALUE;
  }

  const changedChunks: Chunk[] = [];
  const parts =
    changedRecords.length > 0 ? serializeRecords(changedRecords) : [];
  for (const part of parts) {
    const key = findUnusedKey(collectionName, usedKeys);
    usedKeys.add(key);
    entries[key] = part.value;
    changedChunks.push({ key, records: part.records });
  }
  return {
    chunks: [...leadingChunks, ...changedChunks, ...trailingChunks],
    entries,
  };
}
