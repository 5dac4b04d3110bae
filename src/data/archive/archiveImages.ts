import { createId } from '../../domain/common/createId';
import type { AppData } from '../../domain/entities/appData';
import type { StoredImage } from '../../domain/entities/image';

interface RenamedImages {
  data: AppData;
  /** The new names of each archived file; several if it is used more than once. */
  newNamesByArchivedName: Map<string, string[]>;
}

/** Counts the images whose full-size file is not in `fileNames`. */
export function countMissingImages(
  { referenceImages, photos }: AppData,
  fileNames: ReadonlySet<string>,
): number {
  return [...referenceImages, ...photos].filter(
    image => !fileNames.has(image.fileUri),
  ).length;
}

/**
 * Gives every image file a name that no stored file has.
 * If `archivedNames` has only one of an image's two files, that one serves as both.
 */
export function renameImages(
  data: AppData,
  archivedNames: ReadonlySet<string>,
): RenamedImages {
  const newNamesByArchivedName = new Map<string, string[]>();
  const namePrefix = createId();
  let fileCount = 0;

  function renameFile(name: string, substituteName: string): string {
    const archivedName = archivedNames.has(name) ? name : substituteName;
    const extension = archivedName.endsWith('.png') ? 'png' : 'jpg';
    fileCount += 1;
    const newName = `${namePrefix}-${fileCount}.${extension}`;
    if (archivedNames.has(archivedName)) {
      const newNames = newNamesByArchivedName.get(archivedName) ?? [];
      newNames.push(newName);
      newNamesByArchivedName.set(archivedName, newNames);
    }
    return newName;
  }

  function renameImage<Image extends StoredImage>(image: Image): Image {
    return {
      ...image,
      fileUri: renameFile(image.fileUri, image.thumbnailUri),
      thumbnailUri: renameFile(image.thumbnailUri, image.fileUri),
    };
  }

  return {
    data: {
      ...data,
      referenceImages: data.referenceImages.map(renameImage),
      photos: data.photos.map(renameImage),
    },
    newNamesByArchivedName,
  };
}
