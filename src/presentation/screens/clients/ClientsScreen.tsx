import type { ReactNode } from 'react';

export const ClientsScreen = (): ReactNode => null;
