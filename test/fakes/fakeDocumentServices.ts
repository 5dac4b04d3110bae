export function createFakeDocumentServices(_fileStore) {
  return {};
}
