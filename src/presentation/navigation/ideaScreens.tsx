import type { ReactNode } from 'react';
import type { ScreenOptions } from './stack';

export type IdeaRoutes = { IdeaDetail: { ideaId: string } };

export function renderIdeaScreens(_options: ScreenOptions): ReactNode {
  return null;
}
