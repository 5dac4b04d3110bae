import { createMemoryArchiver } from '../../dev/services/memoryArchiver';

export function createFakeArchiveServices(fileStore) {
  return { archiver: createMemoryArchiver(fileStore) };
}
