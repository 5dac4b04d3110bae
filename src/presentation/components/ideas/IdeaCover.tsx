import type { ReactNode } from 'react';

interface IdeaCoverProps {
  ideaId: string;
  size: number;
}

export const IdeaCover = (_props: IdeaCoverProps): ReactNode => null;
