import { pressButton } from './interactions';

/** In the open source sheet, picks one library image for each text in `contents`. */
export function chooseLibraryImages(services, contents) {
  services.imagePicker.selectImages(contents);
  return pressButton('Choose from library');
}

export function listImageFiles({ fileStore }) {
  return fileStore.listFileNames(fileStore.imageDirectory);
}

/** Returns the contents of the files of the last share request, in order. */
export function readSharedFiles({ fileStore, shareSheet }) {
  return Promise.all(
    shareSheet.requests.at(-1).filePaths.map(fileStore.readText),
  );
}
