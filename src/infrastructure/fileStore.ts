import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { FileStore } from '../domain/services/fileStore';
import { convertPathToUri } from './fileUris';

const imageDirectory = `${RNFS.DocumentDirectoryPath}/images`;
const cacheDirectory = `${RNFS.CachesDirectoryPath}/stipple`;

async function deletePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

export const fileStore: FileStore = {
  imageDirectory,
  cacheDirectory,

  async prepareDirectories() {
    // File operations can reset this flag, so it is applied again to existing directories.
    const options = { NSURLIsExcludedFromBackupKey: true };
    await RNFS.mkdir(imageDirectory, options);
    if (Platform.OS === 'ios') {
      // AsyncStorage keeps its database below this directory.
      await RNFS.mkdir(
        `${RNFS.LibraryDirectoryPath}/Application Support`,
        options,
      );
    }
  },

  async clearCache() {
    await deletePath(cacheDirectory);
    // The image picker and the resizer write here directly. Subdirectories belong to the system.
    for (const directory of [
      RNFS.CachesDirectoryPath,
      RNFS.TemporaryDirectoryPath,
    ]) {
      const items = await RNFS.readDir(directory);
      for (const file of items.filter(item => item.isFile())) {
        await deletePath(file.path);
      }
    }
  },

  getDisplayUri: convertPathToUri,
  createDirectory: path => RNFS.mkdir(path),
  listFileNames: directory => RNFS.readdir(directory),
  copyFile: (sourcePath, destinationPath) =>
    RNFS.copyFile(sourcePath, destinationPath),
  moveFile: (sourcePath, destinationPath) =>
    RNFS.moveFile(sourcePath, destinationPath),
  deletePath,
  readText: path => RNFS.readFile(path, 'utf8'),
  writeText: (path, text) => RNFS.writeFile(path, text, 'utf8'),
  getByteCount: async path => (await RNFS.stat(path)).size,
  getFreeByteCount: async () => (await RNFS.getFSInfo()).freeSpace,
};
