import illustrations from '../../src/assets/illustrations.json';
import type { FileBytes } from '../services/memoryFileStore';
import {
  BACKGROUNDS,
  SAMPLE_IMAGE_SIZE,
  type Background,
  type Motif,
} from './sampleImages';

const INK_COLOR = '#1E1713';
const THUMBNAIL_SIZE = 600;

const drawingCache = new Map<string, FileBytes>();

async function drawMotif(
  motif: Motif,
  background: Background,
  size: number,
): Promise<FileBytes> {
  const drawing = new Image();
  drawing.src = `data:image/svg+xml,${encodeURIComponent(
    illustrations[motif].replaceAll('currentColor', INK_COLOR),
  )}`;
  await drawing.decode();

  const canvas = Object.assign(document.createElement('canvas'), {
    width: size,
    height: size,
  });
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  const gradient = context.createRadialGradient(
    size * 0.42,
    size * 0.38,
    0,
    size / 2,
    size / 2,
    size * 0.75,
  );
  BACKGROUNDS[background].forEach((color, index) =>
    gradient.addColorStop(index, color),
  );
  context.fillStyle = gradient;
  context.fillRect(0, 0, size, size);
  const margin = size * (background === 'paper' ? 0.1 : 0.17);
  context.drawImage(
    drawing,
    margin,
    margin,
    size - 2 * margin,
    size - 2 * margin,
  );

  const response = await fetch(canvas.toDataURL('image/jpeg', 0.8));
  return new Uint8Array(await response.arrayBuffer());
}

/** Returns the JPEG for a file name from `createSampleImage`. Equal drawings share their bytes. */
export async function drawSampleImage(fileName: string): Promise<FileBytes> {
  const [motif, background] = fileName.split('_') as [Motif, Background];
  const size = fileName.includes('thumbnail')
    ? THUMBNAIL_SIZE
    : SAMPLE_IMAGE_SIZE;
  const cacheKey = [motif, background, size].join();
  const bytes =
    drawingCache.get(cacheKey) ?? (await drawMotif(motif, background, size));
  drawingCache.set(cacheKey, bytes);
  return bytes;
}
