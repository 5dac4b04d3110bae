import type { ReactNode } from 'react';
import { ImageViewerScreen } from '../screens/gallery/ImageViewerScreen';
import { Stack, type ScreenOptions } from './stack';

export type GalleryRoutes = {
  PieceDetail: { pieceId: string };
  /** `imageIds` are ids of reference images or photos, in paging order. */
  ImageViewer: { imageIds: string[]; initialIndex: number };
};

export function renderGalleryScreens({ modal }: ScreenOptions): ReactNode {
  return (
    <Stack.Screen
      name="ImageViewer"
      component={ImageViewerScreen}
      options={{ ...modal, animation: 'fade' }}
    />
  );
}
