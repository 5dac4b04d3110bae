import type { ReactNode } from 'react';
import type { ScreenOptions } from './stack';

export type ClientRoutes = { ClientDetail: { clientId: string } };

export function renderClientScreens(_options: ScreenOptions): ReactNode {
  return null;
}
