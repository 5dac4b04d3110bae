import type { ReactNode } from 'react';

export const CurrencyRow = (): ReactNode => null;
