import type { ReactNode } from 'react';
import type { ScreenOptions } from './stack';

export type BackupRoutes = { Privacy: undefined };

export function renderBackupScreens(_options: ScreenOptions): ReactNode {
  return null;
}
