import type { ReactNode } from 'react';

export const RestoreBackupButton = (): ReactNode => null;
