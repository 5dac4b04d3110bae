import type { ReactNode } from 'react';

export const GalleryScreen = (): ReactNode => null;
