import { createId } from '../../domain/common/createId';
import type { FileStore } from '../../domain/services/fileStore';

/** Returns an unused file path in the cache directory, which it creates if necessary. */
export async function createCachePath(fileStore: FileStore): Promise<string> {
  await fileStore.createDirectory(fileStore.cacheDirectory);
  return `${fileStore.cacheDirectory}/${createId()}`;
}
