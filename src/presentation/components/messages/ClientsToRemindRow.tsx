import type { ReactNode } from 'react';

export const ClientsToRemindRow = (): ReactNode => null;
