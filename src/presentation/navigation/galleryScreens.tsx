import type { ReactNode } from 'react';
import { ImageViewerScreen } from '../screens/gallery/ImageViewerScreen';
import { PhotoEditorScreen } from '../screens/gallery/PhotoEditorScreen';
import { PieceDetailScreen } from '../screens/gallery/PieceDetailScreen';
import { PieceEditorScreen } from '../screens/gallery/PieceEditorScreen';
import { Stack, type ScreenOptions } from './stack';

export type GalleryRoutes = {
  PieceDetail: { pieceId: string };
  PieceEditor: { pieceId?: string };
  PhotoEditor: { photoId: string };
  /** `imageIds` are ids of reference images or photos, in paging order. */
  ImageViewer: { imageIds: string[]; initialIndex: number };
};

export function renderGalleryScreens({ modal }: ScreenOptions): ReactNode {
  return (
    <>
      {/* From iOS 26, a swipe anywhere goes back by default, which conflicts with the comparison slider. */}
      <Stack.Screen
        name="PieceDetail"
        component={PieceDetailScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Group screenOptions={modal}>
        <Stack.Screen name="PieceEditor" component={PieceEditorScreen} />
        <Stack.Screen name="PhotoEditor" component={PhotoEditorScreen} />
        <Stack.Screen
          name="ImageViewer"
          component={ImageViewerScreen}
          options={{ animation: 'fade' }}
        />
      </Stack.Group>
    </>
  );
}
