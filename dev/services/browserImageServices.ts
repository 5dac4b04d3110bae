import type { AppServices } from '../../src/appServices';
import { createTemporaryDirectory } from '../../src/data/files/cacheFiles';
import type { ResizeOptions } from '../../src/domain/services/images';
import type { BrowserFileStore } from './browserFileStore';
import { chooseFiles } from './chooseFiles';
import { grantPermission, isPermissionDenied } from './previewConditions';
import { showSystemPanel } from './systemPanel';

const PERMISSION_NAMES = { library: 'photos', camera: 'camera' } as const;

async function drawScaledImage(
  blob: Blob,
  { maxEdgePx }: ResizeOptions,
): Promise<OffscreenCanvas> {
  const bitmap = await createImageBitmap(blob);
  const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(bitmap.width * scale)),
    Math.max(1, Math.round(bitmap.height * scale)),
  );
  canvas.getContext('2d')!.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas;
}

/** The file chooser stands in for the library and the camera. A PNG stays PNG, as on Android. */
export function createBrowserImageServices(
  fileStore: BrowserFileStore,
): Pick<AppServices, 'imagePicker' | 'imageResizer'> {
  async function writeTemporaryFile(blob: Blob): Promise<string> {
    const path = `${await createTemporaryDirectory(fileStore)}/image`;
    fileStore.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
    return path;
  }

  return {
    imagePicker: {
      async pickImages(source) {
        if (isPermissionDenied(PERMISSION_NAMES[source])) {
          return { files: [], refusal: 'denied' };
        }
        const chosenFiles = await chooseFiles({
          accept: 'image/*',
          multiple: source === 'library',
        });
        const files = await Promise.all(
          chosenFiles.map(async file => ({
            path: await writeTemporaryFile(file),
            mimeType: file.type,
          })),
        );
        return { files };
      },

      async deletePickedFiles(files) {
        await Promise.all(files.map(file => fileStore.deletePath(file.path)));
      },

      async openPermissionSettings() {
        showSystemPanel({
          title: 'System settings',
          action: {
            label: 'Allow photos and camera',
            onClick: () =>
              Object.values(PERMISSION_NAMES).forEach(grantPermission),
          },
        });
      },
    },

    imageResizer: {
      async resizeImage(file, options) {
        const canvas = await drawScaledImage(
          new Blob([fileStore.readBytes(file.path)]),
          options,
        );
        const mimeType =
          file.mimeType === 'image/png' ? 'image/png' : 'image/jpeg';
        const path = await writeTemporaryFile(
          await canvas.convertToBlob({
            type: mimeType,
            quality: options.jpegQuality / 100,
          }),
        );
        return { path, mimeType, width: canvas.width, height: canvas.height };
      },
    },
  };
}
