import { act, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { pressButton } from './interactions';
import { flushPromises } from './launchStore';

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

/** Images are hidden from screen readers, so they have no role to query. */
export function getImageUris(queries = screen) {
  return queries
    .UNSAFE_getAllByType(Image)
    .map(image => image.props.source.uri);
}

/** Blocks the next call of the resizer until the returned function is called. */
export function pauseNextResize({ imageResizer: { resizeImage } }) {
  const resizeImmediately = resizeImage.getMockImplementation();
  let resolveResumed;
  const resumed = new Promise(resolve => {
    resolveResumed = resolve;
  });
  resizeImage.mockImplementationOnce(async (file, options) => {
    await resumed;
    return resizeImmediately(file, options);
  });
  return () =>
    act(() => {
      resolveResumed();
      return flushPromises();
    });
}

export function closeSheet({ backButton }) {
  return act(async () => backButton.pressBack());
}
