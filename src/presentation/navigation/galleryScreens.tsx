import type { ReactNode } from 'react';
import type { ScreenOptions } from './stack';

export type GalleryRoutes = { PieceDetail: { pieceId: string } };

export function renderGalleryScreens(_options: ScreenOptions): ReactNode {
  return null;
}
