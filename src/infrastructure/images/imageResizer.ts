import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import type { ImageResizer } from '../../domain/services/images';
import { convertPathToUri } from '../fileUris';

/** The library applies the EXIF orientation by itself. */
const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
/** Metadata includes the GPS position. */
const SHOULD_KEEP_METADATA = false;

const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp', 'image/gif'];

export const imageResizer: ImageResizer = {
  async resizeImage(file, { maxEdgePx, jpegQuality }) {
    // Android's JPEG encoder turns transparency black, which erases line art.
    const isPng =
      Platform.OS === 'android' &&
      TRANSPARENT_MIME_TYPES.includes(file.mimeType ?? '');
    const { path, width, height } = await NativeImageResizer.createResizedImage(
      convertPathToUri(file.path),
      maxEdgePx,
      maxEdgePx,
      isPng ? 'PNG' : 'JPEG',
      jpegQuality,
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      SHOULD_KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    const mimeType = isPng ? 'image/png' : 'image/jpeg';
    return { path, mimeType, width, height };
  },
};
