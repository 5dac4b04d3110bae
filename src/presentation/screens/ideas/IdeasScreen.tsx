import type { ReactNode } from 'react';

export const IdeasScreen = (): ReactNode => null;
