import type { ReactNode } from 'react';

export const AftercareScreen = (): ReactNode => null;
