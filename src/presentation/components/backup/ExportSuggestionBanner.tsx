import type { ReactNode } from 'react';

export const ExportSuggestionBanner = (): ReactNode => null;
