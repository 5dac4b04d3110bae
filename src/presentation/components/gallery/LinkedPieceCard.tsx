import type { ReactNode } from 'react';

interface LinkedPieceCardProps {
  pieceId: string;
}

export const LinkedPieceCard = (_props: LinkedPieceCardProps): ReactNode =>
  null;
