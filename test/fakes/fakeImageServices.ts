export function createFakeImageServices(_fileStore) {
  return {};
}
