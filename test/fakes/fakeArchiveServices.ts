export function createFakeArchiveServices(_fileStore) {
  return {};
}
