import { clamp } from 'react-native-reanimated';
import type { StoredImage } from '../../../domain/entities/image';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 5 / 3;

/** Follows the image's own shape, within limits that keep a tall image on one screen. */
export function getFrameAspectRatio({ width, height }: StoredImage): number {
  return clamp(width / height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
}
