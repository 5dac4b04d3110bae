import type { ReactNode } from 'react';
import type { ScreenOptions } from './stack';

export type StudioRoutes = {};

export function renderStudioScreens(_options: ScreenOptions): ReactNode {
  return null;
}
