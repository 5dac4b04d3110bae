import type { ReactNode } from 'react';

export const BackupRows = (): ReactNode => null;
