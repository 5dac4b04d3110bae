import type { ReactNode } from 'react';

export const StudioSummaryCard = (): ReactNode => null;
