import { compareTimes } from '../common/dates';
import { memoizeByReference } from '../common/memoizeByReference';
import { createGroupLookup } from '../common/records';
import type { GalleryPhoto } from '../entities/gallery';

const getUnsortedPhotos = createGroupLookup<GalleryPhoto>(
  photo => photo.pieceId,
);

const sortLatestFirst = memoizeByReference((photos: readonly GalleryPhoto[]) =>
  photos
    .slice()
    .sort((first, second) => compareTimes(first.takenAt, second.takenAt))
    .reverse(),
);

/** Returns a piece's photos, latest first. Of two with the same date, the one added last is the later. */
export function getPiecePhotos(
  photos: readonly GalleryPhoto[],
  pieceId: string,
): readonly GalleryPhoto[] {
  return sortLatestFirst(getUnsortedPhotos(photos, pieceId));
}

export function getCoverPhoto(
  photos: readonly GalleryPhoto[],
  pieceId: string,
): GalleryPhoto | undefined {
  return getPiecePhotos(photos, pieceId)[0];
}
