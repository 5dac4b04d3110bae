import { Linking, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, RESULTS, request } from 'react-native-permissions';
import { createTaskQueue } from '../../domain/common/taskQueue';
import type { ImagePicker, PickResult } from '../../domain/services/images';
import { fileStore } from '../fileStore';
import { convertUriToPath } from '../fileUris';

const UNLIMITED_SELECTION = 0;
const ANDROID_TEMPORARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** The library stores a single callback, so calls must not overlap. */
const enqueuePick = createTaskQueue();

function convertResponse({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): PickResult {
  switch (errorCode) {
    case undefined:
      return {
        files: assets.map(({ uri = '', type }) => ({
          path: convertUriToPath(uri),
          mimeType: type,
        })),
      };
    case 'permission':
      return { files: [], refusal: 'denied' };
    case 'camera_unavailable':
      return { files: [], refusal: 'unavailable' };
    case 'others':
      throw new Error(`Image picker failed with errorMessage ${errorMessage}`);
  }
}

async function pickFromLibrary(
  selectionLimit: number = UNLIMITED_SELECTION,
): Promise<PickResult> {
  return convertResponse(
    await launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
      selectionLimit,
    }),
  );
}

async function takePhoto(): Promise<PickResult> {
  // Without access, the iOS picker shows a black camera and reports nothing. Android needs no permission.
  if (Platform.OS === 'ios') {
    const status = await request(PERMISSIONS.IOS.CAMERA);
    if (status !== RESULTS.GRANTED) {
      const refusal = status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied';
      return { files: [], refusal };
    }
  }
  return convertResponse(
    await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }),
  );
}

/** Includes the second copy that the library makes of each picked file and never reports. */
async function listAndroidTemporaryPaths(): Promise<string[]> {
  const items = await RNFS.readDir(RNFS.CachesDirectoryPath);
  return items
    .filter(item => item.name.startsWith(ANDROID_TEMPORARY_FILE_PREFIX))
    .map(item => item.path);
}

export const imagePicker: ImagePicker = {
  pickImages: (source, selectionLimit) =>
    enqueuePick(() =>
      source === 'camera' ? takePhoto() : pickFromLibrary(selectionLimit),
    ),

  async deletePickedFiles(files) {
    const paths =
      Platform.OS === 'android'
        ? await listAndroidTemporaryPaths()
        : files.map(file => file.path);
    await Promise.all(paths.map(path => fileStore.deletePath(path)));
  },

  openPermissionSettings: () => Linking.openSettings(),
};
