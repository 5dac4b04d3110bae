import type { StoredImage } from '../../src/domain/entities/image';

export const MOTIFS = ['fern', 'mandala', 'moon', 'mountain'] as const;
export type Motif = (typeof MOTIFS)[number];

/** The centre and edge colours of a radial gradient. */
export const BACKGROUNDS = {
  paper: ['#EDE4D3', '#EDE4D3'],
  light: ['#F0D3BD', '#D3A283'],
  medium: ['#E6BC9C', '#BE8962'],
  tan: ['#D2A176', '#9E6C45'],
  dark: ['#B9855E', '#7C5236'],
  reddened: ['#E59E8B', '#CB9873'],
} as const;
export type Background = keyof typeof BACKGROUNDS;

export const SAMPLE_IMAGE_SIZE = 900;

/** The file names start with `<motif>_<background>_`, from which `drawSampleImage` draws them. */
export function createSampleImage(
  id: string,
  motif: Motif,
  background: Background,
): StoredImage {
  const baseName = `${motif}_${background}_${id}`;
  return {
    fileUri: `${baseName}.jpg`,
    thumbnailUri: `${baseName}-thumbnail.jpg`,
    width: SAMPLE_IMAGE_SIZE,
    height: SAMPLE_IMAGE_SIZE,
  };
}
