import { createTemporaryDirectory } from '../../src/data/files/cacheFiles';

/** The content of a file that the fake resizer rejects. */
export const UNREADABLE_IMAGE = 'unreadable';

/** A fake image is a text file, and resizing keeps the text, so a test can follow an image by its content. */
export function createFakeImageServices(fileStore) {
  let selectedContents = [];
  const refusals = {};

  async function writeTemporaryFile(content) {
    const path = `${await createTemporaryDirectory(fileStore)}/image`;
    await fileStore.writeText(path, content);
    return { path, mimeType: 'image/jpeg' };
  }

  return {
    imagePicker: {
      /** Sets what the user chooses in the next picker, as in `['fern', 'moon']`. Without it, the user cancels. */
      selectImages(contents) {
        selectedContents = [...contents];
      },
      refuseSource(source, refusal = 'denied') {
        refusals[source] = refusal;
      },
      // Like some Android pickers, it ignores the selection limit.
      pickImages: jest.fn(async source => {
        if (refusals[source]) {
          return { files: [], refusal: refusals[source] };
        }
        const contents = selectedContents.splice(0);
        return { files: await Promise.all(contents.map(writeTemporaryFile)) };
      }),
      deletePickedFiles: jest.fn(files =>
        Promise.all(files.map(file => fileStore.deletePath(file.path))),
      ),
      openPermissionSettings: jest.fn().mockResolvedValue(undefined),
    },

    imageResizer: {
      resizeImage: jest.fn(async (file, { maxEdgePx }) => {
        const content = await fileStore.readText(file.path);
        if (content === UNREADABLE_IMAGE) {
          throw new Error(`Cannot decode ${file.path}`);
        }
        return {
          ...(await writeTemporaryFile(content)),
          width: maxEdgePx * 0.75,
          height: maxEdgePx,
        };
      }),
    },
  };
}
