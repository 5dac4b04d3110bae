import type { ReactNode } from 'react';

interface PieceCoverProps {
  pieceId: string;
  size: number;
}

export const PieceCover = (_props: PieceCoverProps): ReactNode => null;
